import { localizeDigits } from '@mizalla/rules/formatting';
import { getText } from '../../content';
import { formatDateTime } from '../../utils/timestamps';
import { STATUS_APPEARANCES } from '../applications/StatusTag';
import Banner from '../feedback/Banner';

/** Shown in place of the decision form for a decided application, or the reviewer's own. */
const ClosedCaseNotice = ({ application: { status, decidedAt, rejectionReason } }) => {
  if (status === 'under_review')
    return <Banner icon="lock" text={getText('errors.own_application')} />;
  const lines = [getText(`review.decided.${status}`, { time: formatDateTime(decidedAt) })];
  if (rejectionReason)
    lines.push(getText('applications.reason', { reason: localizeDigits(rejectionReason) }));
  return <Banner {...STATUS_APPEARANCES[status]} text={lines.join('\n')} />;
};

export default ClosedCaseNotice;
