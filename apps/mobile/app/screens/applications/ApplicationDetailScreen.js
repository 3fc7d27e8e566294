import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { DOCUMENT_FIELDS } from '@mizalla/rules/document-fields';
import { formatDate, isolateLeftToRight } from '@mizalla/rules/formatting';
import { StyleSheet, View } from 'react-native';
import DraftReplacementDialog from '../../components/applications/DraftReplacementDialog';
import RecordCard from '../../components/applications/RecordCard';
import StatusCard from '../../components/applications/StatusCard';
import StatusTimeline from '../../components/applications/StatusTimeline';
import SubmittedFacts from '../../components/applications/SubmittedFacts';
import Button from '../../components/base/Button/Button';
import IconButton from '../../components/base/IconButton/IconButton';
import FactRow from '../../components/cards/FactRow';
import IconLine from '../../components/cards/IconLine';
import ListCard from '../../components/cards/ListCard';
import DocumentStrip from '../../components/documents/DocumentStrip';
import Footer from '../../components/layout/Footer';
import PendingScreen from '../../components/layout/PendingScreen';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import VehicleSummary from '../../components/vehicles/VehicleSummary';
import { getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import { useApplication } from '../../hooks/applications/useApplication';
import { useApplicationVehicle } from '../../hooks/applications/useApplicationVehicle';
import { useDraftLauncher } from '../../hooks/applications/useDraftLauncher';
import { useReadReceipt } from '../../hooks/notifications/useReadReceipt';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { getDocumentDestination } from '../../navigation/destinations';
import { ROUTES } from '../../navigation/routes';
import { formatDateTime } from '../../utils/timestamps';

const RejectedFooter = ({ application, vehicle, navigation }) => {
  const launcher = useDraftLauncher(() => navigation.navigate(ROUTES.wizard));
  if (!vehicle) {
    return (
      <Footer note={getText('applications.vehicleDeleted')}>
        <Button
          icon="add"
          label={getText('applications.addVehicleAgain')}
          onPress={() => navigation.navigate(ROUTES.vehicleForm, { applicationId: application.id })}
        />
      </Footer>
    );
  }
  return (
    <>
      <Footer>
        <Button
          label={getText('applications.applyAgain')}
          onPress={() => launcher.applyAgain(application, vehicle.id)}
        />
      </Footer>
      <DraftReplacementDialog {...launcher.replacementDialog} />
    </>
  );
};

const ApplicationDetail = ({ application, navigation }) => {
  const { reference, status, policyId } = application;
  const vehicle = useApplicationVehicle(application);
  const { copyText } = useDeviceActions();
  useReadReceipt(application.id);

  const footers = {
    accepted: (
      <Footer>
        <Button
          icon="shield"
          label={getText('applications.openPolicy')}
          onPress={() => navigation.navigate(ROUTES.policyDetail, { policyId }, { pop: true })}
        />
      </Footer>
    ),
    rejected: (
      <RejectedFooter application={application} vehicle={vehicle} navigation={navigation} />
    ),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={getText('applications.detailTitle', { reference: isolateLeftToRight(reference) })}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon="support"
              label={getText('applications.askSupport')}
              onPress={() => navigation.navigate(ROUTES.contactSupport, { reference })}
            />
          }
        />
      }
      footer={footers[status]}
    >
      <ScrollBody>
        <StatusCard application={application} />
        <Section title={getText('timeline.title')}>
          <StatusTimeline application={application} />
        </Section>
        <ListCard>
          <View style={styles.vehicle}>
            <VehicleSummary vehicle={application.vehicle} photoId={vehicle?.coverPhotoId} />
          </View>
          <FactRow
            label={getText('fields.type')}
            value={getText(`insuranceTypes.${application.type}`)}
          />
          <FactRow
            label={getText('applications.requestedStart')}
            value={formatDate(application.requestedStart)}
          />
          <FactRow
            label={getText('applications.reference')}
            value={reference}
            onCopy={() => copyText(reference)}
          />
        </ListCard>
        <Section title={getText('documents.title')}>
          <DocumentStrip
            mediaFiles={DOCUMENT_KINDS.map((kind) => application.documents[kind])}
            onOpen={(media) => navigation.navigate(...getDocumentDestination(media))}
          />
        </Section>
        <SubmittedFacts application={application} onCopy={copyText} />
        {DOCUMENT_KINDS.map((kind) => (
          <Section
            key={kind}
            title={getText('applications.documentData', {
              name: getText(`documents.kinds.${kind}`),
            })}
          >
            <RecordCard
              record={application.applicantData[kind]}
              keys={Object.keys(DOCUMENT_FIELDS[kind])}
            />
          </Section>
        ))}
        <IconLine
          icon="lock"
          color="muted"
          text={getText('applications.consentGiven', {
            time: formatDateTime(application.consentAt),
          })}
        />
      </ScrollBody>
    </Screen>
  );
};

const ApplicationDetailScreen = ({ navigation, route }) => {
  const { application, ...loadState } = useApplication(route.params.applicationId);
  if (!application)
    return (
      <PendingScreen title={getText('wizard.title')} onBack={navigation.goBack} {...loadState} />
    );
  return <ApplicationDetail application={application} navigation={navigation} />;
};

const styles = StyleSheet.create({
  vehicle: { paddingVertical: SPACING.sm },
});

export default ApplicationDetailScreen;
