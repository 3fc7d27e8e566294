import { formatVehicleName } from '@mizalla/rules/formatting';
import Button from '../../components/base/Button/Button';
import Dialog from '../../components/feedback/Dialog';
import ButtonRow from '../../components/layout/ButtonRow';
import Footer from '../../components/layout/Footer';
import PendingScreen from '../../components/layout/PendingScreen';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import ImageViewer from '../../components/media/ImageViewer';
import { getText } from '../../content';
import { useIsOffline } from '../../hooks/useStoreValues';
import { usePhotoActions } from '../../hooks/vehicles/usePhotoActions';
import { useVehicle } from '../../hooks/vehicles/useVehicle';

const PhotoViewerScreen = ({ navigation, route }) => {
  const { vehicleId, photoId } = route.params;
  const { vehicle, ...loadState } = useVehicle(vehicleId);
  const isOffline = useIsOffline();
  const { isSavingCover, chooseCover, deletion } = usePhotoActions(vehicleId, navigation.goBack);

  const photos = vehicle?.photos ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  if (index === -1) {
    return (
      <PendingScreen
        title={getText('photos.title')}
        onBack={navigation.goBack}
        {...loadState}
        {...(vehicle && { error: { code: 'not_found' } })}
      />
    );
  }

  const isCover = photoId === vehicle.coverPhotoId;
  return (
    <Screen
      isFullWidth
      header={<StackHeader title={formatVehicleName(vehicle)} onBack={navigation.goBack} />}
      footer={
        <Footer>
          <ButtonRow>
            <Button
              variant="secondary"
              icon={isCover ? 'check' : 'gallery'}
              label={getText(isCover ? 'photos.isCover' : 'photos.makeCover')}
              isBusy={isSavingCover}
              isDisabled={isCover || isOffline}
              onPress={() => chooseCover(photoId)}
            />
            <Button
              variant="dangerText"
              icon="trash"
              label={getText('photos.delete')}
              isDisabled={isOffline}
              onPress={() => deletion.askConfirmation(photoId)}
            />
          </ButtonRow>
        </Footer>
      }
    >
      <ImageViewer
        source={{ mediaId: photoId, size: 'preview' }}
        cachedSource={{ mediaId: photoId, size: 'thumb' }}
        label={getText('photos.position', { position: index + 1, total: photos.length })}
        index={index}
        count={photos.length}
        onIndexChange={(newIndex) => navigation.setParams({ photoId: photos[newIndex].id })}
      />
      <Dialog
        icon="trash"
        title={getText('photos.deleteTitle')}
        message={getText('photos.deleteMessage')}
        confirmLabel={getText('photos.deleteConfirm')}
        {...deletion.dialog}
      />
    </Screen>
  );
};

export default PhotoViewerScreen;
