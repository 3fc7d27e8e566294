import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { openLiveConnection } from '../../services/liveConnection';
import { ALL_TAGS, api, APPLICANT_TAGS } from '../../store/api';
import { selectUser } from '../../store/sessionSlice';
import { expireSession } from '../../store/sessionThunks';
import { useServices } from '../useServices';
import { useIsOffline, useSession } from '../useStoreValues';
import { useServerProbe } from './useConnectionMonitor';

// A reviewer receives events for all applications, which must not refetch their own lists each time.
function isOwnApplication(state, applicationId) {
  if (selectUser(state)?.role !== 'reviewer') return true;
  const vehicles = api.endpoints.getVehicles.select()(state).data ?? [];
  return vehicles.some(({ openApplications }) =>
    openApplications.some(({ id }) => id === applicationId),
  );
}

function listStaleTags(state, { type, id }) {
  if (type === 'ready' || type === 'resync') return ALL_TAGS;
  if (type === 'notification') return ['Notifications'];
  if (type !== 'application') return [];
  return [
    { type: 'Application', id },
    'ReviewQueue',
    ...(isOwnApplication(state, id) ? APPLICANT_TAGS : []),
  ];
}

const applyLiveMessage = (message) => (dispatch, getState) =>
  dispatch(api.util.invalidateTags(listStaleTags(getState(), message)));

export function useLiveUpdates() {
  const dispatch = useDispatch();
  const { apiUrl } = useServices();
  const { token } = useSession();
  const isOffline = useIsOffline();
  const probeServer = useServerProbe();

  const connectionRef = useRef(null);

  useEffect(() => {
    connectionRef.current = openLiveConnection({
      apiUrl,
      token,
      onMessage: (message) => dispatch(applyLiveMessage(message)),
      onDisconnect: probeServer,
      onUnauthenticated: () => dispatch(expireSession()),
    });
    return connectionRef.current.closeConnection;
  }, [dispatch, apiUrl, token, probeServer]);

  useEffect(() => {
    if (!isOffline) connectionRef.current.skipReconnectDelay();
  }, [isOffline]);
}
