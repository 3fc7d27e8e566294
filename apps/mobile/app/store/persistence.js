import { api } from './api';
import { setLastSyncedAt } from './connectionSlice';
import { setDraft } from './draftSlice';
import { selectUser } from './sessionSlice';
import { restoreUploads, selectResumableUploads } from './uploadsSlice';

export const DRAFT_ENTRY_NAME = 'draft';

// An allowlist of the applicant's own lists: nothing that a reviewer loads may reach the disk.
const PERSISTED_ENDPOINT_NAMES = [
  'getVehicles',
  'getApplications',
  'getPolicies',
  'getNotifications',
  'getSupportContact',
];

function createEndpointEntry(endpointName) {
  const selectQuery = api.endpoints[endpointName].select();
  return [endpointName, (state) => selectQuery(state).data];
}

const SELECTORS_BY_ENTRY_NAME = new Map([
  ['user', selectUser],
  [DRAFT_ENTRY_NAME, (state) => state.draft],
  ['uploads', selectResumableUploads],
  ['lastSyncedAt', (state) => state.connection.lastSyncedAt],
  ...PERSISTED_ENDPOINT_NAMES.map(createEndpointEntry),
]);

/** Writes each entry whenever its part of the signed-in state changes. */
export function persistChanges(store, storage) {
  const writtenValues = new Map();
  store.subscribe(() => {
    const state = store.getState();
    if (state.session.status !== 'signedIn') return writtenValues.clear();

    for (const [name, selectValue] of SELECTORS_BY_ENTRY_NAME) {
      const value = selectValue(state);
      if (value === undefined || value === writtenValues.get(name)) continue;
      writtenValues.set(name, value);
      storage.writeEntry(name, value);
    }
  });
}

export function discardStoredLists(storage) {
  PERSISTED_ENDPOINT_NAMES.forEach((name) => storage.writeEntry(name, null));
}

export const readStoredUser = (storage) => storage.readEntry('user');

export const restoreStoredState =
  (user) =>
  async (dispatch, getState, { storage }) => {
    const draft = await storage.readEntry(DRAFT_ENTRY_NAME);
    if (draft?.ownerId === user.id) dispatch(setDraft(draft));

    const uploads = await storage.readEntry('uploads');
    if (uploads) dispatch(restoreUploads(uploads));

    dispatch(setLastSyncedAt(await storage.readEntry('lastSyncedAt')));

    for (const endpointName of PERSISTED_ENDPOINT_NAMES) {
      const value = await storage.readEntry(endpointName);
      if (value) dispatch(api.util.upsertQueryEntries([{ endpointName, arg: undefined, value }]));
    }
  };
