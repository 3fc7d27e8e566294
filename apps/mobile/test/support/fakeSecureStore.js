export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'whenUnlockedThisDeviceOnly';

export const secrets = new Map();

export const getItemAsync = async (key) => secrets.get(key)?.value ?? null;
export const deleteItemAsync = async (key) => secrets.delete(key);

export async function setItemAsync(key, value, options) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key=${key}`);
  secrets.set(key, { value, ...options });
}
