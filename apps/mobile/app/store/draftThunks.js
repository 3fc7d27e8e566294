import { extractDocument } from '../services/mediaService';
import { createRequestId } from '../services/requestId';
import { reuseDocument, setDraft, setExtraction } from './draftSlice';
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
        valueSar: '',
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
