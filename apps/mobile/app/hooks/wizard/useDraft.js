import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import {
  canRenewPolicy,
  findOverlappingPolicy,
  getRenewalStartDate,
} from '@mizalla/rules/policy-dates';
import { useDispatch, useSelector } from 'react-redux';
import { setDocumentField, setDraftVehicle, updateDraft } from '../../store/draftSlice';
import { discardUploads } from '../../store/uploadThunks';
import { describeDraftDocument } from '../../utils/draftDocuments';
import { useToday, useUser } from '../useStoreValues';
import { useVehicle } from '../vehicles/useVehicle';

/** Returns the day after the vehicle's cover ends, if that day may be requested. */
function suggestStartDate(vehicle, today) {
  const policy = findOverlappingPolicy(vehicle?.policies ?? [], today);
  return policy && canRenewPolicy(policy, today) ? getRenewalStartDate(policy, today) : null;
}

/** The draft with its vehicle and resolved documents. `draft` is null when there is none. */
export function useDraft() {
  const dispatch = useDispatch();
  const draft = useSelector((state) => state.draft);
  const profile = useUser();
  const today = useToday();
  const { vehicle } = useVehicle(draft?.vehicleId);
  const suggestedStart = suggestStartDate(vehicle, today);

  return {
    draft,
    vehicle,
    profile,
    today,
    suggestedStart,
    requestedStart: draft?.requestedStart ?? suggestedStart ?? today,
    documents: DOCUMENT_KINDS.filter((kind) => draft?.documents[kind]).map((kind) =>
      describeDraftDocument(kind, draft.documents[kind], { profile, vehicle, today }),
    ),
    missingKinds: DOCUMENT_KINDS.filter((kind) => !draft?.documents[kind]),
    changeDraft: (changes) => dispatch(updateDraft(changes)),
    changeField: (kind, key, text) => dispatch(setDocumentField({ kind, key, text })),
    chooseVehicle(vehicleId) {
      if (vehicleId === draft.vehicleId) return;
      dispatch(
        discardUploads(({ target }) => target.scope === 'draft' && target.kind === 'registration'),
      );
      dispatch(setDraftVehicle(vehicleId));
    },
  };
}
