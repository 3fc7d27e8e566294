import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 520;

/** True while the keyboard, or a short window, leaves no room for secondary content. */
export function useIsHeightCompact() {
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT || isKeyboardOpen;
}
