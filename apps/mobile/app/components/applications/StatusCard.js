import { formatDate, localizeDigits } from '@mizalla/rules/formatting';
import { getText } from '../../content';
import { COLORS, TONES } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import Column from '../base/Column/Column';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import { STATUS_APPEARANCES } from './StatusTag';

const STATUS_ICONS = { under_review: 'hourglass', accepted: 'shield', rejected: 'closeCircle' };

const StatusCard = ({ application: { status, rejectionReason, requestedStart } }) => {
  const { tone } = STATUS_APPEARANCES[status];
  return (
    <Card tone={tone} role="status" aria-live="polite">
      <Row align="flex-start">
        <IconWell
          icon={STATUS_ICONS[status]}
          size={48}
          color={TONES[tone].color}
          backgroundColor={COLORS.paper}
        />
        <Column isFlexible>
          <AppText variant="section" color={TONES[tone].color}>
            {getText(`applications.statusTitles.${status}`)}
          </AppText>
          {rejectionReason && (
            <AppText variant="label">
              {getText('applications.reason', { reason: localizeDigits(rejectionReason) })}
            </AppText>
          )}
          <AppText variant="caption">
            {getText(`applications.nextSteps.${status}`, { date: formatDate(requestedStart) })}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
};

export default StatusCard;
