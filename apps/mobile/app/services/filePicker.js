import { MAX_VEHICLE_PHOTO_COUNT } from '@mizalla/rules/constants';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { ServiceError } from './serviceError';

function listPickedFiles(result) {
  return (result?.assets ?? []).map(({ uri, fileSize, size }) => ({
    uri,
    sizeBytes: fileSize ?? size,
  }));
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new ServiceError('camera_denied');
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
}

function pickFromGallery(isMultiple) {
  // In a browser expo-image-picker rejects an image that has no file extension.
  if (Platform.OS === 'web')
    return getDocumentAsync({ type: 'image/*', multiple: isMultiple, base64: false });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: isMultiple,
    selectionLimit: MAX_VEHICLE_PHOTO_COUNT,
  });
}

function pickDocument() {
  return getDocumentAsync({ type: ['application/pdf', 'image/jpeg', 'image/png'], base64: false });
}

const PICKERS = { camera: takePhoto, gallery: pickFromGallery, file: pickDocument };

/** Resolves to `{uri, sizeBytes}` for each picked file, and to no files on cancel. */
export async function pickFiles(source, { isMultiple = false } = {}) {
  return listPickedFiles(await PICKERS[source](isMultiple));
}

/** Recovers the picker's result after Android destroyed the app while the camera was open. */
export async function recoverPickedFiles() {
  return listPickedFiles(await ImagePicker.getPendingResultAsync());
}
