import { getText } from '../../content';
import Tag from '../base/Tag/Tag';

export const STATUS_APPEARANCES = {
  under_review: { tone: 'warning', icon: 'clock' },
  accepted: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
};

const StatusTag = ({ status }) => (
  <Tag label={getText(`applications.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
);

export default StatusTag;
