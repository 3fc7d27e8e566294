import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { logHandledError } from '../../services/diagnostics';
import { ALL_TAGS, api } from '../../store/api';
import { setCurrentTime } from '../../store/clockSlice';
import { resumeInterruptedWork } from '../../store/uploadThunks';
import { useForegroundEffect } from '../useForegroundEffect';
import { useServices } from '../useServices';

const CLOCK_INTERVAL_MS = 30_000;

// Subscribed for the whole session, so that every tab and detail is cached before it is opened.
const PREFETCHED_ENDPOINT_NAMES = [
  'getUser',
  'getVehicles',
  'getApplications',
  'getPolicies',
  'getNotifications',
  'getSupportContact',
];

/** Keeps the cached lists and the store's clock current while a user is signed in. */
export function useBackgroundSync() {
  const dispatch = useDispatch();
  const { clock, cacheAppShell } = useServices();
  const updateClock = useCallback(() => dispatch(setCurrentTime(clock.now())), [dispatch, clock]);

  useEffect(() => {
    const subscriptions = PREFETCHED_ENDPOINT_NAMES.map((name) =>
      dispatch(api.endpoints[name].initiate(undefined, { forceRefetch: true })),
    );
    dispatch(resumeInterruptedWork());
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch]);

  useEffect(() => {
    updateClock();
    const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [updateClock]);

  useEffect(() => {
    cacheAppShell?.().catch((error) => logHandledError('Caching the app shell', error));
  }, [cacheAppShell]);

  useForegroundEffect(updateClock);
  useForegroundEffect(useCallback(() => dispatch(api.util.invalidateTags(ALL_TAGS)), [dispatch]));
}
