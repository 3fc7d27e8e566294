import { formatVehicleName } from '@mizalla/rules/formatting';
import { getText } from '../../content';
import { DAY_MS, formatElapsedTime } from '../../utils/timestamps';
import StatusTag from '../applications/StatusTag';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import Row from '../base/Row/Row';
import Tag from '../base/Tag/Tag';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import IconLine from '../cards/IconLine';
import VehiclePicture from '../vehicles/VehiclePicture';

const QueueCard = ({ item, now, isOwn, isSelected, onPress }) => {
  const waitingMs = now - Date.parse(item.submittedAt);
  return (
    <Card gap="xs" aria-current={isSelected} isSelected={isSelected} onPress={onPress}>
      <Row gap="xs">
        <VehiclePicture colour={item.vehicle.colour} />
        <TitleBlock
          title={item.applicantName}
          caption={`${formatVehicleName(item.vehicle)}، ${getText(`review.shortTypes.${item.type}`)}`}
        />
      </Row>
      <Row isSpread gap="xxs">
        <AppText variant="label" color="muted" direction="ltr">
          {item.reference}
        </AppText>
        {item.status === 'under_review' ? (
          <Tag
            icon="clock"
            tone={waitingMs >= DAY_MS ? 'warning' : 'neutral'}
            label={formatElapsedTime(waitingMs)}
          />
        ) : (
          <StatusTag status={item.status} />
        )}
      </Row>
      {isOwn && <IconLine icon="lock" color="muted" text={getText('review.ownCase')} />}
    </Card>
  );
};

export default QueueCard;
