import { addNetworkStateListener } from 'expo-network';
import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { checkHealth } from '../../services/accountService';
import { api } from '../../store/api';
import { setServerReachable } from '../../store/connectionSlice';
import { useServices } from '../useServices';
import { useIsOffline } from '../useStoreValues';

const PROBE_INTERVAL_MS = 5000;

/** Returns a function that probes the server. The HTTP client records the outcome in the store. */
export function useServerProbe() {
  const { http } = useServices();
  return useCallback(() => checkHealth(http).catch(() => {}), [http]);
}

/** Detects going offline and coming back. Returns the value of ConnectionContext. */
export function useConnectionMonitor() {
  const dispatch = useDispatch();
  const probeServer = useServerProbe();
  const isOffline = useIsOffline();
  const lastSyncedAt = useSelector((state) => (isOffline ? state.connection.lastSyncedAt : null));

  useEffect(() => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) probeServer();
      else dispatch(setServerReachable(false));
    });
    return () => subscription.remove();
  }, [dispatch, probeServer]);

  useEffect(() => {
    if (!isOffline) {
      dispatch(api.util.invalidateTags(['FailedQuery']));
      return undefined;
    }
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline, probeServer]);

  return useMemo(() => ({ isOffline, lastSyncedAt }), [isOffline, lastSyncedAt]);
}
