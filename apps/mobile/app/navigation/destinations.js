import { ROUTES } from './routes';

// Arguments for navigation.navigate, for destinations that several screens derive from data.

export const getDocumentDestination = ({ id, kind, pageCount }) => [
  ROUTES.documentViewer,
  { mediaId: id, kind, pageCount: pageCount ?? 1 },
];

/** For a notification or a blocker, which refers to a policy or else to an application. */
export const getRecordDestination = ({ applicationId, policyId }) =>
  policyId ? [ROUTES.policyDetail, { policyId }] : [ROUTES.applicationDetail, { applicationId }];
