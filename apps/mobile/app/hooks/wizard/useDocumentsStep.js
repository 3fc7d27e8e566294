import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../store/api';
import { attachSavedDocuments, extractDraftDocuments } from '../../store/draftThunks';
import { useReadingConsent } from '../account/useConsents';
import { useUploads } from '../useUploads';

export function useDocumentsStep({ draft, vehicle, missingKinds }) {
  const dispatch = useDispatch();
  const { currentData: savedDocuments, isFetching } = api.useGetReusableDocumentsQuery(vehicle.id);
  const uploaders = {
    license: useUploads({ scope: 'draft', kind: 'license' }),
    registration: useUploads({ scope: 'draft', kind: 'registration' }),
    identity: useUploads({ scope: 'draft', kind: 'identity' }),
  };
  const reusableDocuments = missingKinds
    .filter((kind) => savedDocuments?.[kind] && uploaders[kind].uploads.length === 0)
    .map((kind) => ({ kind, ...savedDocuments[kind] }));

  const reuseDocuments = () => dispatch(attachSavedDocuments(reusableDocuments));

  useEffect(() => {
    if (draft.isRenewal && !isFetching && reusableDocuments.length > 0) reuseDocuments();
  });

  return {
    uploaders,
    reusableDocuments,
    consent: useReadingConsent(() => dispatch(extractDraftDocuments({ status: 'unread' }))),
    reuseDocuments,
    retryExtraction: (kind) => dispatch(extractDraftDocuments({ status: 'failed', kind })),
  };
}
