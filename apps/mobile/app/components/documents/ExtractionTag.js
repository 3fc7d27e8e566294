import { getText } from '../../content';
import Row from '../base/Row/Row';
import Spinner from '../base/Spinner/Spinner';
import Tag from '../base/Tag/Tag';

const APPEARANCES = {
  pending: { tone: 'info' },
  done: { tone: 'success', icon: 'check' },
  reused: { tone: 'success', icon: 'check' },
  unread: { tone: 'neutral', icon: 'edit' },
  failed: { tone: 'warning', icon: 'warning' },
};

const ExtractionTag = ({ status }) => (
  <Row gap="xxs">
    {status === 'pending' && <Spinner />}
    <Tag label={getText(`documents.statuses.${status}`)} {...APPEARANCES[status]} />
  </Row>
);

export default ExtractionTag;
