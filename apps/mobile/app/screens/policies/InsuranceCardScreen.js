import { localizeDigits } from '@mizalla/rules/formatting';
import { getPolicyState } from '@mizalla/rules/policy-dates';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/base/AppText/AppText';
import Card from '../../components/base/Card/Card';
import Column from '../../components/base/Column/Column';
import Icon from '../../components/base/Icon/Icon';
import Plate from '../../components/base/Plate/Plate';
import Row from '../../components/base/Row/Row';
import FactRow from '../../components/cards/FactRow';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import StackHeader from '../../components/layout/StackHeader';
import NotchedDivider from '../../components/policies/NotchedDivider';
import PolicyDates from '../../components/policies/PolicyDates';
import PolicyHeading from '../../components/policies/PolicyHeading';
import { getText } from '../../content';
import { COLORS, RADII, SPACING } from '../../design-system/tokens';
import { useToday } from '../../hooks/useStoreValues';
import { ROUTES } from '../../navigation/routes';
import { formatVehicleTitle } from '../../utils/labels';
import { withPolicy } from './withPolicy';

const STATE_APPEARANCES = {
  active: { tone: 'success', icon: 'shield' },
  upcoming: { tone: 'warning', icon: 'calendar' },
  expired: { tone: 'danger', icon: 'shieldOff' },
};

const InsuranceCardScreen = ({ policy, navigation }) => {
  const today = useToday();
  const state = getPolicyState(policy, today);
  const { tone, icon } = STATE_APPEARANCES[state];
  return (
    <Screen
      header={
        <StackHeader
          title={getText('policies.card')}
          onBack={() => navigation.popTo(ROUTES.policyDetail, { policyId: policy.id })}
        />
      }
    >
      <ScrollBody gap="xs">
        <Card style={styles.card}>
          <Row style={[styles.band, { backgroundColor: COLORS[tone] }]}>
            <Icon name={icon} color="paper" size={28} />
            <AppText variant="heading" color="paper">
              {getText(`policies.cardStates.${state}`)}
            </AppText>
          </Row>
          <PolicyHeading policy={policy} />
          <View accessible>
            <AppText variant="caption" color="muted" align="center">
              {getText('fields.policyNumber')}
            </AppText>
            <AppText selectable variant="title" direction="ltr" align="center">
              {policy.policyNumber}
            </AppText>
          </View>
          <Column isCentered gap="xs">
            <Plate size="display" vehicle={policy.vehicle} />
            <AppText
              variant="section"
              align="center"
            >{`${formatVehicleTitle(policy.vehicle)}، ${policy.vehicle.colour}`}</AppText>
          </Column>
          <NotchedDivider />
          <PolicyDates policy={policy} />
          <View>
            <FactRow label={getText('policies.holder')} value={policy.holderName} />
            <FactRow label={getText('fields.vin')} value={policy.vehicle.vin} />
            <FactRow
              label={getText('fields.sequenceNumber')}
              value={localizeDigits(policy.vehicle.sequenceNumber)}
            />
          </View>
        </Card>
        <AppText variant="caption" color="muted" align="center">
          {getText('policies.summaryNotice')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  band: { justifyContent: 'center', padding: SPACING.sm, borderRadius: RADII.field },
});

export default withPolicy(InsuranceCardScreen);
