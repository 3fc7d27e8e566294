import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

/**
 * A document of the draft. What the user typed is kept apart from what was extracted, so that a
 * late extraction never overwrites it.
 * @typedef {object} DraftDocument
 * @property {object} media
 * @property {boolean} [isSavedWithVehicle] The file is the vehicle's own registration.
 * @property {{status: 'unread'|'pending'|'done'|'failed'|'reused', fields: object, error?: string}} extraction
 * @property {Object<string, string>} typedFields Edited or confirmed values, as typed.
 * @property {Object<string, string>} [previousTypedFields] Those of the file that this one replaced.
 */

export const draftSlice = createSlice({
  name: 'draft',
  initialState: null,
  reducers: {
    setDraft: (draft, { payload }) => payload,
    updateDraft: (draft, { payload: changes }) => draft && { ...draft, ...changes },

    setDraftVehicle(draft, { payload: vehicleId }) {
      Object.assign(draft, {
        vehicleId,
        requestedStart: null,
        valueSar: null,
        rejectionReason: null,
      });
      delete draft.documents.registration;
    },

    attachDocument(draft, { payload: { kind, media, isSavedWithVehicle = false } }) {
      if (!draft) return;
      draft.documents[kind] = {
        media,
        isSavedWithVehicle,
        extraction: { status: 'unread', fields: {} },
        typedFields: {},
        previousTypedFields: {
          ...draft.documents[kind]?.previousTypedFields,
          ...draft.documents[kind]?.typedFields,
        },
      };
    },

    reuseDocument(draft, { payload: { kind, media, fields } }) {
      const entries = Object.entries(fields).map(([key, value]) => [key, { value, confidence: 1 }]);
      draft.documents[kind] = {
        media,
        extraction: { status: 'reused', fields: Object.fromEntries(entries) },
        typedFields: {},
      };
    },

    detachDocument(draft, { payload: kind }) {
      delete draft.documents[kind];
    },

    setExtraction(draft, { payload: { kind, mediaId, extraction } }) {
      // The document may have been replaced or discarded while it was being read.
      if (draft?.documents[kind]?.media.id === mediaId)
        draft.documents[kind].extraction = extraction;
    },

    setDocumentField(draft, { payload: { kind, key, text } }) {
      draft.documents[kind].typedFields[key] = text;
    },
  },
  extraReducers: (builder) => builder.addCase(endSession, () => null),
});

export const {
  setDraft,
  updateDraft,
  setDraftVehicle,
  attachDocument,
  reuseDocument,
  detachDocument,
  setExtraction,
  setDocumentField,
} = draftSlice.actions;
