import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from './api';
import { endSession } from './sessionSlice';

const { getVehicles, getApplications, getPolicies } = api.endpoints;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isServerReachable: true, lastSyncedAt: null },
  reducers: {
    setServerReachable(state, { payload }) {
      state.isServerReachable = payload;
    },
    setLastSyncedAt(state, { payload }) {
      state.lastSyncedAt = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(endSession, (state) => {
        state.lastSyncedAt = null;
      })
      .addMatcher(
        isAnyOf(
          getVehicles.matchFulfilled,
          getApplications.matchFulfilled,
          getPolicies.matchFulfilled,
        ),
        (state, { meta }) => {
          state.lastSyncedAt = meta.fulfilledTimeStamp;
        },
      ),
});

export const { setServerReachable, setLastSyncedAt } = connectionSlice.actions;
