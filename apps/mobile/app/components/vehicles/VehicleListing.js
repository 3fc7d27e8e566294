import { formatVehicleName } from '@mizalla/rules/formatting';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../design-system/tokens';
import { formatYearAndColour } from '../../utils/labels';
import Plate from '../base/Plate/Plate';
import Row from '../base/Row/Row';
import Tag from '../base/Tag/Tag';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import Touchable from '../base/Touchable/Touchable';
import { describeCover } from './coverPresentation';
import VehiclePicture from './VehiclePicture';

const VehicleListing = ({ vehicle, today, onPress }) => {
  const { label, tone, icon } = describeCover(vehicle, today);
  return (
    <Touchable onPress={onPress} style={styles.listing}>
      <VehiclePicture size="card" colour={vehicle.colour} photoId={vehicle.coverPhotoId} />
      <Row isWrapping>
        <TitleBlock
          variant="section"
          minWidth={120}
          title={formatVehicleName(vehicle)}
          caption={formatYearAndColour(vehicle)}
        />
        <Plate vehicle={vehicle} />
      </Row>
      <Row style={styles.coverTag}>
        <Tag isOnPicture label={label} tone={tone} icon={icon} />
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  listing: { rowGap: SPACING.xxs },
  coverTag: { position: 'absolute', top: SPACING.sm, start: SPACING.sm, end: SPACING.sm },
});

export default VehicleListing;
