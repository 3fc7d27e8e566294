import { createSelector, createSlice } from '@reduxjs/toolkit';

import { endSession } from './sessionSlice';

/**
 * Where an uploaded file goes.
 * @typedef {{scope: 'draft'|'vehicle'|'vehicleForm', kind: string, vehicleId?: string}} UploadTarget
 */

// Progress is kept apart from the items, so that it does not trigger writes to storage.
const INITIAL_STATE = { items: [], progressById: {}, pickerTarget: null };

export const isSameTarget = (first, second) =>
  first.scope === second.scope &&
  first.kind === second.kind &&
  first.vehicleId === second.vehicleId;

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: INITIAL_STATE,
  reducers: {
    restoreUploads: (state, { payload }) => ({ ...state, ...payload }),
    setPickerTarget(state, { payload: target }) {
      state.pickerTarget = target;
    },
    addUpload(state, { payload: upload }) {
      state.items.push(upload);
    },
    updateUpload(state, { payload: { id, ...changes } }) {
      state.items = state.items.map((upload) =>
        upload.id === id ? { ...upload, ...changes } : upload,
      );
    },
    setUploadProgress(state, { payload: { id, progress } }) {
      state.progressById[id] = progress;
    },
    removeUpload(state, { payload: id }) {
      state.items = state.items.filter((upload) => upload.id !== id);
      delete state.progressById[id];
    },
  },
  extraReducers: (builder) => builder.addCase(endSession, () => INITIAL_STATE),
});

export const {
  restoreUploads,
  setPickerTarget,
  addUpload,
  updateUpload,
  setUploadProgress,
  removeUpload,
} = uploadsSlice.actions;

export const selectResumableUploads = createSelector(
  [(state) => state.uploads.items, (state) => state.uploads.pickerTarget],
  (items, pickerTarget) => ({ items, pickerTarget }),
);
