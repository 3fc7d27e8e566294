import { formatVehicleName } from '@mizalla/rules/formatting';
import { useWindowDimensions } from 'react-native';
import { SIZES } from '../../design-system/tokens';
import { formatYearAndColour } from '../../utils/labels';
import Plate from '../base/Plate/Plate';
import Row from '../base/Row/Row';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import VehiclePicture from './VehiclePicture';

/** A thumbnail, name and plate in one row. A narrow phone has no room for the thumbnail. */
const VehicleSummary = ({ vehicle, photoId }) => {
  const isNarrow = useWindowDimensions().width < SIZES.regularPhoneMinWidth;
  return (
    <Row isWrapping gap="xs">
      {!isNarrow && <VehiclePicture colour={vehicle.colour} photoId={photoId} />}
      <TitleBlock
        title={formatVehicleName(vehicle)}
        caption={formatYearAndColour(vehicle)}
        minWidth={90}
      />
      <Plate vehicle={vehicle} />
    </Row>
  );
};

export default VehicleSummary;
