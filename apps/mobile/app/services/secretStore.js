import * as SecureStore from 'expo-secure-store';

// Keeps secrets out of backups, and so off a restored phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
