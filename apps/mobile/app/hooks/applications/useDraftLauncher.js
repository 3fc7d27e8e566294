import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { getRenewalStartDate } from '@mizalla/rules/policy-dates';
import { useDispatch, useSelector } from 'react-redux';
import { setDraft } from '../../store/draftSlice';
import { createDraft } from '../../store/draftThunks';
import { discardUploads } from '../../store/uploadThunks';
import { useConfirmation } from '../useConfirmation';
import { useToday } from '../useStoreValues';

// A rejection over the estimated value or the type of cover is fixed in the type step.
const TERMS_REASON_PATTERN = /القيمة|شامل/;

const isDraftUpload = ({ target }) => target.scope === 'draft';
const discardDraftUploads = () => discardUploads(isDraftUpload);

/** Starts, resumes or discards the draft. It asks before replacing one that holds documents. */
export function useDraftLauncher(openWizard) {
  const dispatch = useDispatch();
  const today = useToday();
  const hasDocuments = useSelector(
    (state) =>
      Object.keys(state.draft?.documents ?? {}).length > 0 ||
      state.uploads.items.some(isDraftUpload),
  );

  function replaceDraft(initialValues) {
    dispatch(discardDraftUploads());
    dispatch(createDraft(initialValues));
    openWizard();
  }

  const replacement = useConfirmation(replaceDraft);
  const startDraft = hasDocuments ? replacement.askConfirmation : replaceDraft;

  return {
    replacementDialog: {
      ...replacement.dialog,
      onCancel() {
        replacement.dialog.onClose();
        openWizard();
      },
    },
    discardConfirmation: useConfirmation(() => {
      dispatch(discardDraftUploads());
      dispatch(setDraft(null));
    }),
    startApplication: () => startDraft(),
    applyForVehicle: (vehicleId) => startDraft({ step: 'type', vehicleId }),
    renewPolicy: (policy) =>
      startDraft({
        step: 'type',
        vehicleId: policy.vehicleId,
        type: policy.type,
        isRenewal: true,
        requestedStart: getRenewalStartDate(policy, today),
      }),
    applyAgain: ({ type, requestedStart, rejectionReason, documents, applicantData }, vehicleId) =>
      startDraft({
        step: TERMS_REASON_PATTERN.test(rejectionReason) ? 'type' : 'documents',
        vehicleId,
        type,
        requestedStart: requestedStart >= today ? requestedStart : null,
        rejectionReason,
        reusedDocuments: DOCUMENT_KINDS.map((kind) => ({
          kind,
          media: documents[kind],
          fields: applicantData[kind],
        })),
      }),
  };
}
