import { MAX_VEHICLE_PHOTO_COUNT } from '@mizalla/rules/constants';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, RADII, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import Icon from '../base/Icon/Icon';
import IconWell from '../base/IconWell/IconWell';
import RemoteImage from '../base/RemoteImage/RemoteImage';
import Row from '../base/Row/Row';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import Touchable from '../base/Touchable/Touchable';
import Section from '../layout/Section';
import SourceButtons from '../media/SourceButtons';
import UploadList from '../media/UploadList';

const PhotoGallery = ({ vehicle, uploader, onOpenPhoto }) => {
  const { photos, coverPhotoId } = vehicle;
  const isEmpty = photos.length === 0;
  return (
    <Section title={getText('photos.title')} note={getText('photos.limit')}>
      <Card isDashed={isEmpty}>
        {isEmpty ? (
          <Row>
            <IconWell icon="camera" />
            <TitleBlock
              title={getText('photos.emptyTitle')}
              caption={getText('photos.emptyCaption')}
            />
          </Row>
        ) : (
          <View style={styles.grid}>
            {photos.map(({ id }, index) => (
              <Touchable
                key={id}
                aria-label={getText('photos.position', {
                  position: index + 1,
                  total: photos.length,
                })}
                onPress={() => onOpenPhoto(id)}
                style={styles.cell}
              >
                <RemoteImage
                  isCached
                  source={{ mediaId: id, size: 'thumb' }}
                  placeholder={<Icon name="gallery" color="muted" />}
                  style={[styles.photo, id === coverPhotoId && styles.cover]}
                />
              </Touchable>
            ))}
          </View>
        )}
        <UploadList uploader={uploader} />
        {photos.length < MAX_VEHICLE_PHOTO_COUNT ? (
          <SourceButtons
            sources={['camera', 'gallery']}
            subject={getText('photos.subject')}
            uploader={uploader}
          />
        ) : (
          <AppText variant="caption" color="muted">
            {getText('photos.full')}
          </AppText>
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xxs },
  cell: { width: '25%', aspectRatio: 1, padding: SPACING.xxs },
  photo: { flex: 1, borderRadius: RADII.thumbnail, backgroundColor: COLORS.tonal },
  cover: { borderWidth: 2, borderColor: COLORS.accent },
});

export default PhotoGallery;
