import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from './api';

const { getUser, saveProfile, saveReadingConsent } = api.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', token: null, user: null, expiredEmail: null },
  reducers: {
    setSessionEnding(state, { payload }) {
      state.isEnding = payload;
    },
    startSession: (state, { payload: { token, user } }) => ({
      status: 'signedIn',
      token,
      user,
      expiredEmail: null,
    }),
    endSession: (state, { payload: { expiredEmail = null } }) => ({
      status: 'signedOut',
      token: null,
      user: null,
      expiredEmail,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(
        getUser.matchFulfilled,
        saveProfile.matchFulfilled,
        saveReadingConsent.matchFulfilled,
      ),
      (state, { payload: user }) => {
        if (state.user?.id === user.id) state.user = user;
      },
    ),
});

export const { startSession, setSessionEnding, endSession } = sessionSlice.actions;
export const selectUser = (state) => state.session.user;
