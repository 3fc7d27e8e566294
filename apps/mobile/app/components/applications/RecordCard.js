import { getText } from '../../content';
import { formatFieldValue } from '../../utils/fieldValues';
import FactRow from '../cards/FactRow';
import ListCard from '../cards/ListCard';

/** The stored fields `keys` of `record`, one row each. Empty fields are left out. */
const RecordCard = ({ record, keys }) => (
  <ListCard>
    {keys
      .filter((key) => record[key])
      .map((key) => (
        <FactRow
          key={key}
          label={getText(`fields.${key}`)}
          value={formatFieldValue(key, record[key])}
        />
      ))}
  </ListCard>
);

export default RecordCard;
