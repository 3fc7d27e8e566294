import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { getText } from '../content';
import { useToast } from './useToast';

export function useDeviceActions() {
  const { showToast } = useToast();

  async function copyText(text, message = getText('common.copied')) {
    await setStringAsync(text);
    showToast(message);
  }

  // A tablet may have no dialler and a phone no mail app; the address is copied instead.
  const openOrCopy = (url, address) =>
    Linking.openURL(url).catch(() => copyText(address, getText('common.copiedInstead')));

  return {
    copyText,
    dialNumber: (phone) => openOrCopy(`tel:${phone}`, phone),
    composeEmail: (email, subject = '') =>
      openOrCopy(`mailto:${email}?subject=${encodeURIComponent(subject)}`, email),
  };
}
