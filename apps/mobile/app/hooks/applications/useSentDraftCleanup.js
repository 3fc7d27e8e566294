import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setDraft } from '../../store/draftSlice';

const isApplicationOfDraft = ({ status, vehicleId, type, documents }, draft) =>
  status === 'under_review' &&
  vehicleId === draft.vehicleId &&
  type === draft.type &&
  DOCUMENT_KINDS.every((kind) => documents[kind].id === draft.documents[kind]?.media.id);

/** Removes a draft whose submission reached the server although its reply was lost. */
export function useSentDraftCleanup(applications = []) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const wasSent = useSelector(
    ({ draft }) =>
      Boolean(draft?.isAwaitingReply) &&
      applications.some((application) => isApplicationOfDraft(application, draft)),
  );
  useEffect(() => {
    if (isFocused && wasSent) dispatch(setDraft(null));
  }, [dispatch, isFocused, wasSent]);
}
