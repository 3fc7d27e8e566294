// In-memory stand-ins for the native halves of the Expo modules, reset before each test.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => require('./fakeSecureStore'));
jest.mock('expo-crypto', () => require('./fakeCrypto'));
jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-notifications', () => require('./fakeNotifications'));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

beforeEach(async () => {
  // Lets the previous test's app finish its writes before the device is reset.
  await jest.runOnlyPendingTimersAsync();
  jest.clearAllTimers();
  jest.clearAllMocks();
  require('./fakeSecureStore').secrets.clear();
  require('./fakeFileSystem').files.clear();
  await require('@react-native-async-storage/async-storage').clear();
});
