import { formatVehicleName, localizeDigits } from '@mizalla/rules/formatting';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getText } from '../../content';
import { SIZES, SPACING } from '../../design-system/tokens';
import { formatDay } from '../../utils/timestamps';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import Divider from '../base/Divider/Divider';
import Icon from '../base/Icon/Icon';
import Row from '../base/Row/Row';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import IconLine from '../cards/IconLine';
import VehiclePicture from '../vehicles/VehiclePicture';
import StatusTag from './StatusTag';

const ApplicationCard = ({ application, photoId, onPress }) => {
  const { vehicle, type, status, rejectionReason, reference, submittedAt } = application;
  const isNarrow = useWindowDimensions().width < SIZES.regularPhoneMinWidth;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row isWrapping gap="xs">
        <VehiclePicture
          size={isNarrow ? 'compact' : 'thumbnail'}
          colour={vehicle.colour}
          photoId={photoId}
        />
        <TitleBlock
          title={formatVehicleName(vehicle)}
          caption={getText(`insuranceTypes.${type}`)}
          minWidth={84}
        />
        <StatusTag status={status} />
      </Row>
      {rejectionReason && (
        <IconLine
          icon="info"
          color="danger"
          text={localizeDigits(rejectionReason)}
          numberOfLines={2}
        />
      )}
      <Divider />
      <Row isSpread gap="xxs">
        <AppText variant="label" direction="ltr">
          {reference}
        </AppText>
        <Row gap="xxs">
          <AppText variant="caption" color="muted">
            {getText('applications.submittedOn', { date: formatDay(submittedAt) })}
          </AppText>
          <Icon name="forward" color="muted" size={16} />
        </Row>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
});

export default ApplicationCard;
