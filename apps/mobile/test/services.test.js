import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createEncryptedStorage } from '../app/services/encryptedStorage';
import { createPushService } from '../app/services/pushService';
import { prepareUpload } from '../app/services/uploadPreparation';
import { createStore } from '../app/store/createStore';
import { restoreSession } from '../app/store/sessionThunks';
import { createLocalPushService } from '../dev/localPushService';
import { files } from './support/fakeFileSystem';
import { secrets, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from './support/fakeSecureStore';

describe('storage', () => {
  test('the token is kept in the secure store, on this device only', async () => {
    await createEncryptedStorage().writeToken('session-token');
    expect([...secrets.values()]).toEqual([
      { value: 'session-token', keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY },
    ]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('an entry is readable after a restart', async () => {
    await createEncryptedStorage().writeEntry('draft', { name: 'ريم' });
    expect(await createEncryptedStorage().readEntry('draft')).toEqual({ name: 'ريم' });
  });

  test('an entry is unreadable without the key in the secure store', async () => {
    await createEncryptedStorage().writeEntry('draft', { name: 'ريم' });
    secrets.clear();
    expect(await createEncryptedStorage().readEntry('draft')).toBeNull();
  });

  test('an image that arrives after sign-out is not cached', async () => {
    const storage = createEncryptedStorage();
    await storage.readOrFetchBytes('photo', async () => {
      await storage.clearStorage();
      return new Uint8Array([1]);
    });
    await storage.waitForWrites();
    expect(files.size).toBe(0);
  });

  test('a token that survived a reinstall is discarded', async () => {
    const storage = createEncryptedStorage();
    await storage.writeToken('session-token');
    const store = createStore({ storage, clock: Date });
    await store.dispatch(restoreSession());

    expect(store.getState().session.status).toBe('signedOut');
    expect(await storage.readToken()).toBeNull();
  });
});

describe('PushService', () => {
  test('the local version has the same methods', () => {
    expect(Object.keys(createLocalPushService()).sort()).toEqual(
      Object.keys(createPushService()).sort(),
    );
  });

  test('a permission that can still be requested is undetermined', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({
      status: 'denied',
      canAskAgain: true,
    });
    expect(await createPushService().getPermission()).toBe('undetermined');
  });

  test('only Android gets a channel before the permission prompt', async () => {
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' };
    });
    await createPushService().requestPermission();
    expect(channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
  });

  test('a local notification shows at once and names its application', async () => {
    await createPushService().showNotification({
      id: 'notification-1',
      title: 'عنوان',
      body: 'نص',
      applicationId: 'application-1',
    });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'notification-1',
      content: { title: 'عنوان', body: 'نص', data: { applicationId: 'application-1' } },
      trigger: Platform.OS === 'android' ? { channelId: 'status' } : null,
    });
  });
});

test('a HEIC photo is resized and converted to JPEG', async () => {
  const image = {
    width: 4032,
    height: 3024,
    release() {},
    saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  files.set('file:///cache/photo', new Uint8Array(Buffer.from('\0\0\0\x18ftypheic')));

  const preparedFile = await prepareUpload({ uri: 'file:///cache/photo' }, 'license');

  expect(preparedFile).toEqual({ uri: 'file:///cache/converted.jpeg', mimeType: 'image/jpeg' });
  expect(context.resize).toHaveBeenCalledWith({ width: 2400 });
});
