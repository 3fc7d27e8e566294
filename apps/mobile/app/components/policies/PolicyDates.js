import { formatDate } from '@mizalla/rules/formatting';
import { getText } from '../../content';
import FactGrid from '../cards/FactGrid';

const PolicyDates = ({ policy }) => (
  <FactGrid
    facts={[
      { label: getText('policies.startDate'), value: formatDate(policy.startDate) },
      { label: getText('policies.endDate'), value: formatDate(policy.endDate) },
    ]}
  />
);

export default PolicyDates;
