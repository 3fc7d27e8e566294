import { formatVehicleName } from '@mizalla/rules/formatting';
import { formatYearAndColour } from '../../utils/labels';
import Plate from '../base/Plate/Plate';
import Row from '../base/Row/Row';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import VehiclePicture from './VehiclePicture';

/** A thumbnail, name and plate in one row. The plate wraps below on a narrow screen. */
const VehicleSummary = ({ vehicle, photoId, caption = formatYearAndColour(vehicle) }) => (
  <Row isWrapping gap="xs">
    <VehiclePicture colour={vehicle.colour} photoId={photoId} />
    <TitleBlock title={formatVehicleName(vehicle)} caption={caption} minWidth={110} />
    <Plate vehicle={vehicle} />
  </Row>
);

export default VehicleSummary;
