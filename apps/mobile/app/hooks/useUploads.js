import { useState } from 'react';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isTransientError, serializeError } from '../services/serviceError';
import { isSameTarget } from '../store/uploadsSlice';
import { discardUploads, pickAndUpload, runUpload } from '../store/uploadThunks';
import { useIsOffline } from './useStoreValues';

/** The uploads of one target, with their actions. `onUploaded` receives each stored MediaFile. */
export function useUploads(target, onUploaded) {
  const dispatch = useDispatch();
  const { items, progressById } = useSelector((state) => state.uploads);
  const [pickerError, setPickerError] = useState(null);

  const reportMedia = (media) => media && onUploaded?.(media);

  return {
    uploads: items
      .filter((upload) => isSameTarget(upload.target, target))
      .map(({ id, error }) => ({
        id,
        error,
        progress: progressById[id] ?? 0,
        canRetry: Boolean(error) && isTransientError(error),
      })),
    isDisabled: useIsOffline(),
    pickerError,
    async pickFile(source) {
      setPickerError(null);
      try {
        (await dispatch(pickAndUpload(source, target))).forEach(reportMedia);
      } catch (error) {
        setPickerError(serializeError(error));
      }
    },
    retryUpload: async (id) => reportMedia(await dispatch(runUpload(id))),
    dismissUpload: (id) => dispatch(discardUploads((upload) => upload.id === id)),
    openSettings: () => Linking.openSettings(),
  };
}
