import { formatDate, isolateLeftToRight, localizeDigits } from '@mizalla/rules/formatting';
import { getRenewalStartDate } from '@mizalla/rules/policy-dates';
import DraftReplacementDialog from '../../components/applications/DraftReplacementDialog';
import AppText from '../../components/base/AppText/AppText';
import Button from '../../components/base/Button/Button';
import Card from '../../components/base/Card/Card';
import FactRow from '../../components/cards/FactRow';
import ListCard from '../../components/cards/ListCard';
import MenuRow from '../../components/cards/MenuRow';
import Banner from '../../components/feedback/Banner';
import ButtonRow from '../../components/layout/ButtonRow';
import Footer from '../../components/layout/Footer';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import CoverageSection from '../../components/policies/CoverageSection';
import DeductibleExample from '../../components/policies/DeductibleExample';
import GeneralGuidance from '../../components/policies/GeneralGuidance';
import PolicyAmounts from '../../components/policies/PolicyAmounts';
import PolicyTicket from '../../components/policies/PolicyTicket';
import { getText } from '../../content';
import { useDraftLauncher } from '../../hooks/applications/useDraftLauncher';
import { useRenewalState } from '../../hooks/policies/useRenewalState';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useFileExport } from '../../hooks/useFileExport';
import { useToday } from '../../hooks/useStoreValues';
import { useCoverPhotoLookup } from '../../hooks/vehicles/useCoverPhotoLookup';
import { ROUTES } from '../../navigation/routes';
import { withPolicy } from './withPolicy';

const RenewalNotice = ({ policy, navigation }) => {
  const today = useToday();
  const { isRenewable, laterPolicy, openApplication } = useRenewalState(policy);
  const launcher = useDraftLauncher(() => navigation.navigate(ROUTES.wizard));

  if (laterPolicy) {
    return (
      <Banner
        tone="success"
        icon="shield"
        text={getText('policies.hasLaterPolicy')}
        onPress={() => navigation.push(ROUTES.policyDetail, { policyId: laterPolicy.id })}
      />
    );
  }
  if (openApplication) {
    return (
      <Banner
        tone="warning"
        icon="hourglass"
        text={getText('vehicles.coverSentences.under_review')}
        onPress={() =>
          navigation.navigate(ROUTES.applicationDetail, { applicationId: openApplication.id })
        }
      />
    );
  }
  if (!isRenewable) return null;
  return (
    <Card tone="info" gap="xs">
      <AppText variant="caption">
        {getText('policies.renewCaption', { date: formatDate(getRenewalStartDate(policy, today)) })}
      </AppText>
      <Button
        isSmall
        icon="renew"
        label={getText('policies.renew')}
        onPress={() => launcher.renewPolicy(policy)}
      />
      <DraftReplacementDialog {...launcher.replacementDialog} />
    </Card>
  );
};

const PolicyDetailScreen = ({ policy, navigation }) => {
  const { id: policyId, applicationId, insurer } = policy;
  const today = useToday();
  const findCoverPhotoId = useCoverPhotoLookup();
  const { isRenewable } = useRenewalState(policy);
  const { copyText, dialNumber, composeEmail } = useDeviceActions();
  const { isExporting, exportPolicySummary } = useFileExport();

  return (
    <Screen
      header={<StackHeader title={getText('policies.detailTitle')} onBack={navigation.goBack} />}
      footer={
        <Footer>
          <ButtonRow>
            <Button
              isSmall
              variant={isRenewable ? 'secondary' : 'primary'}
              icon="phone"
              label={getText('policies.callInsurer')}
              onPress={() => dialNumber(insurer.supportPhone)}
            />
            <Button
              isSmall
              variant="secondary"
              icon="mail"
              label={getText('policies.emailInsurer')}
              onPress={() =>
                composeEmail(
                  insurer.supportEmail,
                  getText('policies.emailSubject', { number: policy.policyNumber }),
                )
              }
            />
          </ButtonRow>
        </Footer>
      }
    >
      <ScrollBody>
        <PolicyTicket
          policy={policy}
          photoId={findCoverPhotoId(policy.vehicleId)}
          today={today}
          onCopy={copyText}
        />
        <RenewalNotice policy={policy} navigation={navigation} />
        <ButtonRow>
          <Button
            isSmall
            variant="secondary"
            icon="idCard"
            label={getText('policies.card')}
            onPress={() => navigation.navigate(ROUTES.insuranceCard, { policyId })}
          />
          <Button
            isSmall
            variant="secondary"
            icon="accident"
            label={getText('accident.title')}
            onPress={() => navigation.navigate(ROUTES.accidentSteps, { policyId })}
          />
        </ButtonRow>
        <PolicyAmounts policy={policy} />
        <CoverageSection policy={policy} />
        {policy.deductibleSar > 0 && <DeductibleExample deductibleSar={policy.deductibleSar} />}
        <Section title={getText('policies.insurerContact')}>
          <ListCard>
            <FactRow
              label={getText('policies.phone')}
              value={localizeDigits(insurer.supportPhone)}
              onCopy={() => copyText(insurer.supportPhone)}
            />
            <FactRow
              label={getText('fields.email')}
              value={insurer.supportEmail}
              onCopy={() => copyText(insurer.supportEmail)}
            />
          </ListCard>
        </Section>
        <ListCard>
          <MenuRow
            icon="download"
            title={getText('policies.summary')}
            caption={getText('policies.summaryCaption')}
            isBusy={isExporting}
            onPress={() => exportPolicySummary(policy)}
          />
          <MenuRow
            icon="application"
            title={getText('policies.application')}
            caption={isolateLeftToRight(policy.applicationReference)}
            onPress={() =>
              navigation.navigate(ROUTES.applicationDetail, { applicationId }, { pop: true })
            }
          />
        </ListCard>
        <GeneralGuidance policy={policy} />
      </ScrollBody>
    </Screen>
  );
};

export default withPolicy(PolicyDetailScreen);
