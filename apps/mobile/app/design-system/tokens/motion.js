import { Platform } from 'react-native';

export const MOTION = {
  pressedOpacity: 0.85,
  transitionMs: 300,
  useNativeDriver: Platform.OS !== 'web',
};
