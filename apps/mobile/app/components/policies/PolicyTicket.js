import { getText } from '../../content';
import Card from '../base/Card/Card';
import FactRow from '../cards/FactRow';
import VehicleSummary from '../vehicles/VehicleSummary';
import PolicyDates from './PolicyDates';
import PolicyHeading from './PolicyHeading';
import { describeTerm } from './termPresentation';
import TermProgress from './TermProgress';
import TicketTear from './TicketTear';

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
      <TicketTear />
      <PolicyDates policy={policy} />
      {term.daysText && <TermProgress term={term} showsDate={false} />}
    </Card>
  );
};

export default PolicyTicket;
