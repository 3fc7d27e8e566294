import { getText } from '../../content';
import { api } from '../../store/api';
import { useConfirmation } from '../useConfirmation';
import { useToast } from '../useToast';

export function usePhotoActions(vehicleId, onDeleted) {
  const { showToast, showErrorToast } = useToast();
  const [saveCoverPhoto, { isLoading: isSavingCover }] = api.useSaveCoverPhotoMutation();
  const [deletePhoto] = api.useDeletePhotoMutation();
  return {
    isSavingCover,
    chooseCover: (mediaId) => saveCoverPhoto({ vehicleId, mediaId }).unwrap().catch(showErrorToast),
    deletion: useConfirmation(async (mediaId) => {
      await deletePhoto(mediaId).unwrap();
      showToast(getText('photos.deleted'));
      onDeleted();
    }),
  };
}
