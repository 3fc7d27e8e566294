import { getText } from '../../content';
import Card from '../base/Card/Card';
import FactRow from '../cards/FactRow';
import VehicleSummary from '../vehicles/VehicleSummary';
import NotchedDivider from './NotchedDivider';
import PolicyDates from './PolicyDates';
import PolicyHeading from './PolicyHeading';
import { describeTerm } from './termPresentation';
import TermProgress from './TermProgress';

const PolicyTicket = ({ policy, photoId, today, onCopy }) => {
  const term = describeTerm(policy, today);
  return (
    <Card gap="xs">
      <PolicyHeading policy={policy} term={term} />
      <VehicleSummary vehicle={policy.vehicle} photoId={photoId} />
      <FactRow
        label={getText('fields.policyNumber')}
        value={policy.policyNumber}
        onCopy={() => onCopy(policy.policyNumber)}
      />
      <NotchedDivider />
      <PolicyDates policy={policy} />
      {term.daysText && <TermProgress term={term} showsDate={false} />}
    </Card>
  );
};

export default PolicyTicket;
