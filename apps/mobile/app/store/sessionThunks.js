import {
  deleteUser,
  revokeAllSessions,
  revokeSession,
  verifySignInCode,
} from '../services/accountService';
import { deleteExportedFiles, deletePickedFiles } from '../services/localFiles';
import { api } from './api';
import { DRAFT_ENTRY_NAME, readStoredUser, restoreStoredState } from './persistence';
import { endSession, setSessionEnding, startSession } from './sessionSlice';

const clearSession =
  ({ expiredEmail } = {}) =>
  async (dispatch, getState, { http, storage, pushService }) => {
    http.abortRequests();
    dispatch(endSession({ expiredEmail }));
    dispatch(api.util.resetApiState());
    await Promise.allSettled([
      storage.clearStorage({ keptEntryNames: expiredEmail ? [DRAFT_ENTRY_NAME] : [] }),
      deletePickedFiles(),
      deleteExportedFiles(),
      pushService.unregister(),
    ]);
  };

export const restoreSession =
  () =>
  async (dispatch, getState, { storage }) => {
    const [token, user] = await Promise.all([storage.readToken(), readStoredUser(storage)]);
    // iOS keeps the token after an uninstall, but not the stored user, so a reinstall signs out.
    if (!token || !user) {
      if (token) await storage.clearStorage({ keptEntryNames: [DRAFT_ENTRY_NAME] });
      dispatch(endSession({}));
      return;
    }
    await dispatch(restoreStoredState(user));
    dispatch(startSession({ token, user }));
    await deleteExportedFiles();
  };

export const signIn =
  (credentials) =>
  async (dispatch, getState, { http, storage }) => {
    const { token, user } = await verifySignInCode(http, credentials);
    await storage.clearStorage({ keptEntryNames: [DRAFT_ENTRY_NAME] });
    await storage.writeToken(token);
    await dispatch(restoreStoredState(user));
    dispatch(startSession({ token, user }));
  };

/** Keeps the stored draft, which is restored only if the same user signs in next. */
export const expireSession = () => async (dispatch, getState) => {
  const { user, isEnding } = getState().session;
  if (user && !isEnding) await dispatch(clearSession({ expiredEmail: user.email }));
};

/** Works offline too: the device forgets the token whether or not the server can revoke it. */
export const signOut =
  () =>
  (dispatch, getState, { http }) =>
    Promise.allSettled([revokeSession(http), dispatch(clearSession())]);

const endSessionOnServer =
  (sendRequest) =>
  async (dispatch, getState, { http }) => {
    // The live connection closes before the reply arrives, which must not be taken for an expiry.
    dispatch(setSessionEnding(true));
    try {
      await sendRequest(http);
    } catch (error) {
      dispatch(setSessionEnding(false));
      if (error.status === 401) await dispatch(expireSession());
      throw error;
    }
    await dispatch(clearSession());
  };

export const signOutEverywhere = () => endSessionOnServer(revokeAllSessions);
export const eraseAccount = () => endSessionOnServer(deleteUser);
