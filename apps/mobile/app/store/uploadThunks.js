import { pickFiles, recoverPickedFiles } from '../services/filePicker';
import { deletePickedFile, deletePickedFiles } from '../services/localFiles';
import { uploadMedia } from '../services/mediaService';
import { createRequestId } from '../services/requestId';
import { serializeError } from '../services/serviceError';
import { prepareUpload } from '../services/uploadPreparation';
import { api } from './api';
import { attachDocument } from './draftSlice';
import { extractDraftDocuments } from './draftThunks';
import {
  addUpload,
  isSameTarget,
  removeUpload,
  setPickerTarget,
  setUploadProgress,
  updateUpload,
} from './uploadsSlice';

const findUpload = (state, id) => state.uploads.items.find((upload) => upload.id === id);

/** Aborts and removes the uploads that match `predicate`, and deletes their local files. */
export const discardUploads =
  (predicate) =>
  (dispatch, getState, { http }) => {
    for (const { id, file } of getState().uploads.items.filter(predicate)) {
      http.abortRequests(({ requestId }) => requestId === id);
      dispatch(removeUpload(id));
      deletePickedFile(file.uri);
    }
  };

const deliverMedia =
  ({ scope, kind, vehicleId }, media) =>
  (dispatch) => {
    if (scope === 'draft') {
      dispatch(attachDocument({ kind, media }));
      dispatch(extractDraftDocuments({ status: 'unread', kind }));
    }
    if (scope === 'vehicle') {
      // Patched before the refetch, so that the file does not vanish between upload and response.
      dispatch(
        api.util.updateQueryData('getVehicles', undefined, (vehicles) => {
          const vehicle = vehicles.find(({ id }) => id === vehicleId);
          if (!vehicle) return;
          if (kind === 'registration') vehicle.registration = media;
          else if (!vehicle.photos.some(({ id }) => id === media.id)) vehicle.photos.push(media);
        }),
      );
      dispatch(api.util.invalidateTags(['Vehicles']));
    }
  };

/** Resolves to the MediaFile, or to null if the upload failed or was discarded meanwhile. */
export const runUpload =
  (id) =>
  async (dispatch, getState, { http }) => {
    const { target, file: pickedFile } = findUpload(getState(), id);
    const isDiscarded = () => !findUpload(getState(), id);
    const onProgress = (progress) => dispatch(setUploadProgress({ id, progress }));
    dispatch(updateUpload({ id, error: null }));
    onProgress(0);

    try {
      // A retry must send the same bytes under its request id, so a file is prepared only once.
      const file = pickedFile.mimeType ? pickedFile : await prepareUpload(pickedFile, target.kind);
      dispatch(updateUpload({ id, file }));
      if (isDiscarded()) deletePickedFile(file.uri);
      const media = await uploadMedia(http, {
        ...target,
        file,
        requestId: id,
        onProgress,
        isDiscarded,
      });
      if (isDiscarded()) return null;

      dispatch(deliverMedia(target, media));
      dispatch(discardUploads((upload) => upload.id === id));
      return media;
    } catch (error) {
      dispatch(updateUpload({ id, error: serializeError(error) }));
      return null;
    }
  };

const startUploads = (files, target) => (dispatch) => {
  const isReplacingDocument = files.length > 0 && target.kind !== 'vehicle_photo';
  if (isReplacingDocument)
    dispatch(discardUploads((upload) => isSameTarget(upload.target, target)));
  return Promise.all(
    files.map((file) => {
      const id = createRequestId();
      dispatch(addUpload({ id, target, file, error: null }));
      return dispatch(runUpload(id));
    }),
  );
};

export const pickAndUpload =
  (source, target) =>
  async (dispatch, getState, { storage }) => {
    // Stored first, because the system may kill the app while the camera is open.
    dispatch(setPickerTarget(target));
    await storage.waitForWrites();
    const files = await pickFiles(source, { isMultiple: target.kind === 'vehicle_photo' }).finally(
      () => dispatch(setPickerTarget(null)),
    );
    return dispatch(startUploads(files, target));
  };

/** Continues the uploads, camera capture and readings that were in progress when the app was killed. */
export const resumeInterruptedWork = () => async (dispatch, getState) => {
  // An unsaved vehicle form does not survive a restart, so nothing would receive its file.
  const isResumable = (target) => target.scope !== 'vehicleForm';
  dispatch(discardUploads(({ target }) => !isResumable(target)));
  dispatch(extractDraftDocuments({ status: 'pending' }));

  const { items, pickerTarget } = getState().uploads;
  items.forEach(({ id }) => dispatch(runUpload(id)));
  dispatch(setPickerTarget(null));
  if (pickerTarget && isResumable(pickerTarget)) {
    dispatch(startUploads(await recoverPickedFiles(), pickerTarget));
  } else if (items.length === 0) {
    await deletePickedFiles();
  }
};
