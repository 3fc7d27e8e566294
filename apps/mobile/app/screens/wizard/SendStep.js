import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { formatMoney, formatVehicleName } from '@mizalla/rules/formatting';
import { parseVehicleValue } from '@mizalla/rules/money-fields';
import WarningList from '../../components/applications/WarningList';
import Button from '../../components/base/Button/Button';
import Card from '../../components/base/Card/Card';
import FactRow from '../../components/cards/FactRow';
import ListCard from '../../components/cards/ListCard';
import Banner from '../../components/feedback/Banner';
import ConsentCheckbox from '../../components/forms/ConsentCheckbox';
import Footer from '../../components/layout/Footer';
import ScrollBody from '../../components/layout/ScrollBody';
import VehicleSummary from '../../components/vehicles/VehicleSummary';
import StepHeading from '../../components/wizard/StepHeading';
import { getErrorText, getText } from '../../content';
import { useSubmission } from '../../hooks/wizard/useSubmission';
import { ROUTES } from '../../navigation/routes';
import { getVehicleValueText, needsVehicleValue } from '../../utils/draftBlockers';
import { findDraftWarnings } from '../../utils/draftDocuments';
import { formatTerm } from '../../utils/timestamps';

const buildSentState = (applicationId) => ({
  routes: [
    { name: ROUTES.home, state: { routes: [{ name: ROUTES.applications }] } },
    { name: ROUTES.applicationSent, params: { applicationId } },
  ],
});

const SendStep = ({ wizard, navigation }) => {
  const { draft, vehicle, profile, documents, requestedStart } = wizard;
  const { blocker, hasConsent, setHasConsent, isSubmitting, error, submitDraft } = useSubmission(
    wizard,
    ({ id }) => navigation.getParent().reset(buildSentState(id)),
  );
  const existingApplicationId = error?.details?.applicationId ?? error?.details?.id;
  const { value: valueSar } = parseVehicleValue(getVehicleValueText(wizard));
  const editVehicle = () => navigation.navigate(ROUTES.vehicleForm, { vehicleId: vehicle.id });
  const editTerms = () => navigation.navigate('type');

  return (
    <>
      <ScrollBody>
        <StepHeading title={getText('wizard.sendTitle')} rejectionReason={draft.rejectionReason} />
        {blocker?.step && (
          <Banner
            tone="warning"
            text={getText('wizard.completeStep', { step: getText(`wizard.steps.${blocker.step}`) })}
            onPress={() => navigation.navigate(blocker.step)}
          />
        )}
        {existingApplicationId && (
          <Banner
            text={getText('wizard.openExisting')}
            onPress={() =>
              navigation.navigate(ROUTES.applicationDetail, {
                applicationId: existingApplicationId,
              })
            }
          />
        )}
        <WarningList
          title={getText('wizard.warningsTitle')}
          warnings={findDraftWarnings(wizard)}
          note={getText('wizard.warningsNote')}
        />
        <Card
          aria-label={`${getText('vehicles.edit')}، ${formatVehicleName(vehicle)}`}
          onPress={editVehicle}
        >
          <VehicleSummary vehicle={vehicle} photoId={vehicle.coverPhotoId} />
        </Card>
        <ListCard>
          {draft.type && (
            <FactRow
              label={getText('fields.type')}
              value={getText(`insuranceTypes.${draft.type}`)}
              onEdit={editTerms}
            />
          )}
          {draft.type === 'comprehensive' && valueSar && (
            <FactRow
              label={getText('fields.valueSar')}
              value={formatMoney(valueSar)}
              onEdit={needsVehicleValue(wizard) ? editTerms : editVehicle}
            />
          )}
          <FactRow
            label={getText('wizard.term')}
            value={formatTerm(requestedStart)}
            onEdit={editTerms}
          />
          <FactRow
            label={getText('documents.title')}
            value={getText('viewer.position', {
              position: documents.length,
              total: DOCUMENT_KINDS.length,
            })}
            onEdit={() => navigation.navigate('documents')}
          />
          <FactRow
            label={getText('wizard.applicant')}
            value={profile.fullName}
            onEdit={() => navigation.navigate(ROUTES.profileDetails)}
          />
        </ListCard>
        <ConsentCheckbox
          label={getText('wizard.sharingConsent')}
          isChecked={hasConsent}
          onChange={setHasConsent}
        />
      </ScrollBody>
      <Footer
        error={error && error.code !== 'network_error' && getErrorText(error)}
        warning={blocker?.text ?? (error && getErrorText(error))}
      >
        <Button
          label={getText('wizard.submit')}
          isBusy={isSubmitting}
          isDisabled={Boolean(blocker)}
          onPress={submitDraft}
        />
      </Footer>
    </>
  );
};

export default SendStep;
