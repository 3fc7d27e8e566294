import Button from '../../components/base/Button/Button';
import FactRow from '../../components/cards/FactRow';
import ListCard from '../../components/cards/ListCard';
import EmptyState from '../../components/feedback/EmptyState';
import FadeIn from '../../components/layout/FadeIn';
import Footer from '../../components/layout/Footer';
import PendingScreen from '../../components/layout/PendingScreen';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import PushPermissionBanner from '../../components/notifications/PushPermissionBanner';
import { getText } from '../../content';
import { useApplication } from '../../hooks/applications/useApplication';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { ROUTES } from '../../navigation/routes';
import { formatVehicleTitle } from '../../utils/labels';

const ApplicationSentScreen = ({ navigation, route }) => {
  const { application, ...loadState } = useApplication(route.params.applicationId);
  const { copyText } = useDeviceActions();
  const pushPermission = usePushPermission();
  if (!application)
    return (
      <PendingScreen title={getText('wizard.title')} onBack={navigation.goBack} {...loadState} />
    );

  return (
    <FadeIn>
      <Screen
        footer={
          <Footer>
            <Button
              label={getText('wizard.track')}
              onPress={() => navigation.replace(ROUTES.applicationDetail, route.params)}
            />
            <Button
              isSmall
              variant="text"
              label={getText('wizard.backToApplications')}
              onPress={navigation.goBack}
            />
          </Footer>
        }
      >
        <ScrollBody>
          <EmptyState
            icon="checkCircle"
            tone="success"
            title={getText('wizard.sentTitle')}
            message={getText('wizard.sentMessage')}
          />
          <ListCard>
            <FactRow
              label={getText('applications.reference')}
              value={application.reference}
              onCopy={() => copyText(application.reference)}
            />
            <FactRow
              label={getText('vehicles.detailTitle')}
              value={formatVehicleTitle(application.vehicle)}
            />
            <FactRow
              label={getText('fields.type')}
              value={getText(`insuranceTypes.${application.type}`)}
            />
          </ListCard>
          <PushPermissionBanner {...pushPermission} />
        </ScrollBody>
      </Screen>
    </FadeIn>
  );
};

export default ApplicationSentScreen;
