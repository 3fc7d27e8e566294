import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { decisionFormsSlice } from './decisionFormsSlice';
import { draftSlice } from './draftSlice';
import { persistChanges } from './persistence';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';
import { uploadsSlice } from './uploadsSlice';

/** Thunks and queries receive `services` as their extra argument. */
export function createStore(services) {
  const store = configureStore({
    reducer: combineSlices(
      api,
      clockSlice,
      connectionSlice,
      decisionFormsSlice,
      draftSlice,
      sessionSlice,
      toastSlice,
      uploadsSlice,
    ),
    preloadedState: { clock: { now: services.clock.now() } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).concat(api.middleware),
    devTools: false,
  });
  persistChanges(store, services.storage);
  return store;
}
