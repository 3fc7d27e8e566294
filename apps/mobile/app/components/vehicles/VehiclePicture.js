import { findCatalogueEntry, VEHICLE_COLOURS } from '@mizalla/rules/vehicle-catalogue';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { RADII, SPACING, VEHICLE_PAINTS } from '../../design-system/tokens';
import CarShape from '../artwork/CarShape';
import Column from '../base/Column/Column';
import RemoteImage from '../base/RemoteImage/RemoteImage';

const FRAMES = {
  compact: { width: 48, height: 44, borderRadius: RADII.thumbnail },
  thumbnail: { width: 72, height: 52, borderRadius: RADII.thumbnail },
  card: { height: 160, borderRadius: RADII.card, paddingTop: SPACING.lg },
  hero: { flex: 1, paddingTop: SPACING.xxl },
};
const CAR_SIZES = {
  compact: { width: 44, height: 16 },
  thumbnail: { width: 64, height: 24 },
  card: { width: '84%', height: 98 },
  hero: { width: '86%', height: 112 },
};

const getPaint = (colour) =>
  VEHICLE_PAINTS[
    findCatalogueEntry(VEHICLE_COLOURS, colour.split(' ')[0])?.englishName ?? 'silver'
  ];

const DrawnCar = ({ color, size }) => (
  <Svg aria-hidden viewBox="0 8 320 108" {...CAR_SIZES[size]}>
    <CarShape color={color} />
  </Svg>
);

/** The vehicle's photo, over a drawn car in its colour that shows until, or unless, the photo loads. */
const VehiclePicture = ({ colour, photoId, size = 'thumbnail' }) => {
  const { body, wash } = getPaint(colour);
  return (
    <Column isCentered style={[styles.frame, FRAMES[size], { backgroundColor: wash }]}>
      <DrawnCar color={body} size={size} />
      {photoId && (
        <RemoteImage
          isCached
          source={{ mediaId: photoId, size: 'thumb' }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photoId && size === 'hero' && (
        <RemoteImage
          source={{ mediaId: photoId, size: 'preview' }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

export default memo(VehiclePicture);
