import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

/** What a reviewer typed for each case that they left undecided. Kept in memory only. */
export const decisionFormsSlice = createSlice({
  name: 'decisionForms',
  initialState: {},
  reducers: {
    saveDecisionForms(state, { payload: { applicationId, values } }) {
      state[applicationId] = values;
    },
  },
  extraReducers: (builder) => builder.addCase(endSession, () => ({})),
});

export const { saveDecisionForms } = decisionFormsSlice.actions;
