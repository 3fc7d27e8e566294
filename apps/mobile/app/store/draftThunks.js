import { extractDocument } from '../services/mediaService';
import { createRequestId } from '../services/requestId';
import { attachDocument, reuseDocument, setDraft, setExtraction } from './draftSlice';
import { selectUser } from './sessionSlice';

/** Replaces the draft. `reusedDocuments` lists `{kind, media, fields}` from an earlier application. */
export const createDraft =
  ({ reusedDocuments = [], ...initialValues } = {}) =>
  (dispatch, getState) => {
    dispatch(
      setDraft({
        ownerId: selectUser(getState()).id,
        requestId: createRequestId(),
        step: 'vehicle',
        vehicleId: null,
        type: null,
        requestedStart: null,
        valueSar: null,
        isRenewal: false,
        rejectionReason: null,
        isAwaitingReply: false,
        documents: {},
        ...initialValues,
      }),
    );
    reusedDocuments.forEach((document) => dispatch(reuseDocument(document)));
  };

const runExtraction =
  (kind, mediaId) =>
  async (dispatch, getState, { http }) => {
    const saveExtraction = (extraction) => dispatch(setExtraction({ kind, mediaId, extraction }));
    const hasConsent = Boolean(selectUser(getState()).readingConsentAt);
    saveExtraction({ status: hasConsent ? 'pending' : 'unread', fields: {} });
    if (hasConsent) saveExtraction(await extractDocument(http, mediaId));
  };

/** Reads, concurrently, the draft's documents whose extraction has `status`. */
export const extractDraftDocuments =
  ({ status, kind: onlyKind }) =>
  (dispatch, getState) => {
    for (const [kind, { media, extraction }] of Object.entries(getState().draft?.documents ?? {})) {
      if (extraction.status === status && (!onlyKind || kind === onlyKind))
        dispatch(runExtraction(kind, media.id));
    }
  };

/** Attaches `{kind, media, fields}` documents. One with no confirmed fields is extracted first. */
export const attachSavedDocuments = (documents) => (dispatch) => {
  for (const { kind, media, fields } of documents) {
    if (fields) {
      dispatch(reuseDocument({ kind, media, fields }));
    } else {
      dispatch(attachDocument({ kind, media, isSavedWithVehicle: true }));
      dispatch(extractDraftDocuments({ status: 'unread', kind }));
    }
  }
};
