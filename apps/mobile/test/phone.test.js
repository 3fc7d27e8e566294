import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Linking, Modal, Platform, RefreshControl } from 'react-native';
import { files } from './support/fakeFileSystem';
import { secrets } from './support/fakeSecureStore';
import { launchApp, pressControl, storeSession } from './support/launchApp';
import { APPLICATION } from './support/records';

const PHOTO_URI = 'file:///cache/ImagePicker/photo.jpg';
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xda, 0x00, 0xff, 0xd9]);

async function openDocumentsStep() {
  await pressControl(/تويوتا كامري/);
  await pressControl('اطلب تأمينًا');
  await pressControl('تأمين شامل', 'radio');
  await pressControl('التالي');
}

async function openPolicy() {
  await pressControl('وثائقي', 'tab');
  await pressControl('سحابة للتأمين');
}

beforeEach(storeSession);

describe('the camera', () => {
  test('when refused, leaves the gallery and a Settings shortcut', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await launchApp();
    await openDocumentsStep();
    await pressControl('الكاميرا، رخصة القيادة');
    await pressControl(/لم تسمح باستخدام الكاميرا/);

    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'الصور، رخصة القيادة' })).toBeEnabled();
  });

  test('delivers its photo to the right slot after the app was killed', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await launchApp();
    await openDocumentsStep();
    await pressControl('الكاميرا، رخصة القيادة');
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
    screen.unmount();

    files.set(PHOTO_URI, JPEG_BYTES);
    ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: PHOTO_URI }] });
    await launchApp();
    await pressControl('طلباتي', 'tab');
    await pressControl('أكمل طلبك');

    expect(await screen.findByRole('button', { name: 'عرض رخصة القيادة' })).toBeOnTheScreen();
  });

  test('has its photo deleted once it is uploaded', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: PHOTO_URI }] });
    await launchApp();
    files.set(PHOTO_URI, JPEG_BYTES);
    await openDocumentsStep();
    await pressControl('الكاميرا، رخصة القيادة');
    await screen.findByRole('button', { name: 'عرض رخصة القيادة' });

    expect([...files.keys()]).toEqual([]);
  });
});

describe('notifications', () => {
  test("the device's token is stored with its platform", async () => {
    const requests = await launchApp();
    const findRegistration = () => requests.find(({ url }) => url === '/me/push-token');
    await waitFor(() =>
      expect(JSON.parse(findRegistration().data)).toEqual({
        token: 'device-token',
        platform: Platform.OS,
      }),
    );
  });

  test('a failed registration does not block the app', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No push credentials'));
    await launchApp();
    expect(await screen.findByText('تويوتا كامري')).toBeOnTheScreen();
  });

  test('a tap opens the application from a cold start', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data: { applicationId: APPLICATION.id } } } },
    });
    await launchApp();
    expect(await screen.findByText('قبلنا طلبك وصدرت وثيقتك')).toBeOnTheScreen();
  });

  test('a refused permission shows a banner that opens Settings', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({
      status: 'denied',
      canAskAgain: false,
    });
    await launchApp();
    await pressControl('طلباتي', 'tab');
    await pressControl(/الإشعارات متوقفة/);
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('pulling a list down fetches it again', async () => {
  const requests = await launchApp();
  await screen.findByText('تويوتا كامري');
  requests.length = 0;
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(requests.map(({ url }) => url)).toContain('/vehicles');
});

test('the policy summary opens in the share sheet', async () => {
  await launchApp();
  await openPolicy();
  await pressControl('ملخص الوثيقة');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/mizalla-SH-27-100214.pdf', {
      mimeType: 'application/pdf',
    }),
  );
});

test('an accident step dials its number', async () => {
  Linking.openURL.mockResolvedValue();
  await launchApp();
  await openPolicy();
  await pressControl('بعد الحادث');
  await pressControl(/^نجم/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:199033');
});

test('signing out removes secrets, files and the push registration', async () => {
  await launchApp();
  files.set(PHOTO_URI, JPEG_BYTES);
  await pressControl('حسابي', 'tab');
  await pressControl('تسجيل الخروج');
  await pressControl('سجّل الخروج');
  await screen.findByText('إنشاء حساب');

  await waitFor(() => expect([...secrets.keys(), ...files.keys()]).toEqual([]));
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const pressHardwareBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test("goes to the wizard's previous step", async () => {
      await launchApp();
      await openDocumentsStep();
      await pressHardwareBack();
      expect(await screen.findByText('أي تأمين يناسبك؟')).toBeOnTheScreen();
    });

    test('asks before discarding a changed form', async () => {
      await launchApp();
      await pressControl('إضافة مركبة');
      await pressControl('الحرف ر');
      await pressHardwareBack();
      expect(await screen.findByText('هل تريد الخروج دون حفظ؟')).toBeOnTheScreen();
    });

    test('closes a dialog', async () => {
      await launchApp();
      await pressControl('حسابي', 'tab');
      await pressControl('تسجيل الخروج');
      await screen.findByText('هل تريد تسجيل الخروج؟');
      await act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
      await waitFor(() =>
        expect(screen.queryByText('هل تريد تسجيل الخروج؟')).not.toBeOnTheScreen(),
      );
    });
  });
}
