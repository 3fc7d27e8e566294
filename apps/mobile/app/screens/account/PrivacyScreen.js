import { isolateLeftToRight } from '@mizalla/rules/formatting';
import AppText from '../../components/base/AppText/AppText';
import Card from '../../components/base/Card/Card';
import FactRow from '../../components/cards/FactRow';
import ListCard from '../../components/cards/ListCard';
import MenuRow from '../../components/cards/MenuRow';
import Banner from '../../components/feedback/Banner';
import Dialog from '../../components/feedback/Dialog';
import Skeleton from '../../components/feedback/Skeleton';
import ConsentCheckbox from '../../components/forms/ConsentCheckbox';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import { getErrorText, getText } from '../../content';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useReadingConsent, useSharingConsents } from '../../hooks/account/useConsents';
import { useUser } from '../../hooks/useStoreValues';
import { ROUTES } from '../../navigation/routes';
import { formatDateTime, formatDay } from '../../utils/timestamps';
import DataExportRow from './DataExportRow';

const SharingConsents = () => {
  const { consents, error, reload } = useSharingConsents();
  if (!consents && error)
    return (
      <Banner
        tone="neutral"
        text={getErrorText(error)}
        actionLabel={getText('common.retry')}
        onPress={reload}
      />
    );
  if (!consents)
    return (
      <Card>
        <Skeleton shape="lines" />
      </Card>
    );
  if (consents.length === 0)
    return (
      <Card>
        <AppText variant="caption" color="muted">
          {getText('privacy.noSharing')}
        </AppText>
      </Card>
    );
  return (
    <ListCard>
      {consents.map(({ reference, consentAt }) => (
        <FactRow
          key={reference}
          label={getText('applications.detailTitle', { reference: isolateLeftToRight(reference) })}
          value={formatDay(consentAt)}
        />
      ))}
    </ListCard>
  );
};

const PrivacyScreen = ({ navigation }) => {
  const { readingConsentAt } = useUser();
  const readingConsent = useReadingConsent();
  const { signOutEverywhereConfirmation } = useAccountActions();
  return (
    <Screen header={<StackHeader title={getText('privacy.title')} onBack={navigation.goBack} />}>
      <ScrollBody>
        <ListCard>
          <MenuRow
            icon="lock"
            title={getText('privacy.noticeTitle')}
            caption={getText('privacy.noticeCaption')}
            onPress={() => navigation.navigate(ROUTES.privacyNotice)}
          />
          <DataExportRow />
          <MenuRow
            icon="devices"
            title={getText('privacy.signOutAll')}
            caption={getText('privacy.signOutAllCaption')}
            onPress={signOutEverywhereConfirmation.askConfirmation}
          />
        </ListCard>
        <Section title={getText('privacy.readingConsent')}>
          <ConsentCheckbox label={getText('documents.readingConsent')} {...readingConsent} />
          <AppText variant="caption" color="muted">
            {readingConsentAt
              ? getText('privacy.readingGranted', { time: formatDateTime(readingConsentAt) })
              : getText('privacy.readingNotGranted')}
          </AppText>
        </Section>
        <Section title={getText('privacy.sharingConsents')}>
          <SharingConsents />
        </Section>
      </ScrollBody>
      <Dialog
        icon="devices"
        title={getText('privacy.signOutAllTitle')}
        message={getText('privacy.signOutAllMessage')}
        confirmLabel={getText('account.signOutConfirm')}
        {...signOutEverywhereConfirmation.dialog}
      />
    </Screen>
  );
};

export default PrivacyScreen;
