import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getText } from '../../content';
import { createRequestId } from '../../services/requestId';
import { api } from '../../store/api';
import { detachDocument, setDraft, updateDraft } from '../../store/draftSlice';
import {
  findDocumentsBlocker,
  findTermsBlocker,
  needsVehicleValue,
} from '../../utils/draftBlockers';
import { collectApplicantData } from '../../utils/draftDocuments';
import { useIsOffline } from '../useStoreValues';

const selectIsUploading = (state) =>
  state.uploads.items.some(({ target, error }) => target.scope === 'draft' && !error);

/** `wizard` is the result of useDraft. `blocker` says why Submit is disabled, and where to fix it. */
export function useSubmission(wizard, onSubmitted) {
  const { draft, vehicle, documents, requestedStart } = wizard;
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const isUploading = useSelector(selectIsUploading);
  const [saveVehicle] = api.useSaveVehicleMutation();
  const [sendApplication] = api.useSubmitApplicationMutation();
  const [hasConsent, setHasConsent] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState(null);

  function findBlocker() {
    if (isOffline) return { text: getText('wizard.submitOffline') };
    if (isUploading) return { text: getText('wizard.waitForUpload') };
    const blocker = findTermsBlocker(wizard) ?? findDocumentsBlocker(wizard);
    return blocker ?? (hasConsent ? null : { text: getText('errors.sharing_consent_required') });
  }

  function applySubmissionError({ status, code, fields = {} }) {
    if (status < 500) dispatch(updateDraft({ isAwaitingReply: false }));
    if (code === 'idempotency_conflict') dispatch(updateDraft({ requestId: createRequestId() }));
    // The server deletes uploads that stay unsubmitted for long, so they must be added again.
    documents
      .filter(({ kind }) => fields[`documents.${kind}`])
      .forEach(({ kind }) => dispatch(detachDocument(kind)));
  }

  async function postDraft() {
    if (needsVehicleValue(wizard) && draft.valueSar !== null) {
      await saveVehicle({
        vehicleId: vehicle.id,
        vehicle: { ...vehicle, valueSar: draft.valueSar },
      }).unwrap();
    }
    const application = {
      vehicleId: vehicle.id,
      type: draft.type,
      requestedStart,
      documents: Object.fromEntries(documents.map(({ kind, media }) => [kind, media.id])),
      applicantData: collectApplicantData(documents),
      consent: hasConsent,
    };
    dispatch(updateDraft({ isAwaitingReply: true }));
    return sendApplication({ application, requestId: draft.requestId }).unwrap();
  }

  async function submitDraft() {
    setError(null);
    setIsSubmitting(true);
    try {
      const application = await postDraft();
      dispatch(
        api.util.upsertQueryEntries([
          { endpointName: 'getApplication', arg: application.id, value: application },
        ]),
      );
      onSubmitted(application);
      dispatch(setDraft(null));
    } catch (requestError) {
      setError(requestError);
      applySubmissionError(requestError);
      setIsSubmitting(false);
    }
  }

  return {
    blocker: isSubmitting ? null : findBlocker(),
    hasConsent,
    setHasConsent,
    isSubmitting,
    error,
    submitDraft,
  };
}
