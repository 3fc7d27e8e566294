import { useDispatch } from 'react-redux';
import { api } from '../../store/api';
import { reuseDocument } from '../../store/draftSlice';
import { extractDraftDocuments } from '../../store/draftThunks';
import { useReadingConsent } from '../account/useConsents';
import { useUploads } from '../useUploads';

export function useDocumentsStep({ vehicle, missingKinds }) {
  const dispatch = useDispatch();
  const { currentData: savedDocuments } = api.useGetReusableDocumentsQuery(vehicle.id);
  const uploaders = {
    license: useUploads({ scope: 'draft', kind: 'license' }),
    registration: useUploads({ scope: 'draft', kind: 'registration' }),
    identity: useUploads({ scope: 'draft', kind: 'identity' }),
  };
  const reusableDocuments = missingKinds
    .filter((kind) => savedDocuments?.[kind] && uploaders[kind].uploads.length === 0)
    .map((kind) => ({ kind, ...savedDocuments[kind] }));

  return {
    uploaders,
    reusableDocuments,
    consent: useReadingConsent(() => dispatch(extractDraftDocuments({ status: 'unread' }))),
    reuseDocuments: () =>
      reusableDocuments.forEach((document) => dispatch(reuseDocument(document))),
    retryExtraction: (kind) => dispatch(extractDraftDocuments({ status: 'failed', kind })),
  };
}
