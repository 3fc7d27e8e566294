import Card from '../base/Card/Card';
import Divider from '../base/Divider/Divider';
import VehicleSummary from '../vehicles/VehicleSummary';
import PolicyHeading from './PolicyHeading';
import { describeTerm } from './termPresentation';
import TermProgress from './TermProgress';

const PolicyCard = ({ policy, photoId, today, onPress }) => {
  const term = describeTerm(policy, today);
  return (
    <Card onPress={onPress}>
      <PolicyHeading policy={policy} term={term} />
      <Divider />
      <VehicleSummary vehicle={policy.vehicle} photoId={photoId} />
      <TermProgress term={term} />
    </Card>
  );
};

export default PolicyCard;
