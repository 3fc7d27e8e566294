import { getRiyadhDate } from '@mizalla/rules/dates';
import { useSelector } from 'react-redux';
import { selectUser } from '../store/sessionSlice';

export const useSession = () => useSelector((state) => state.session);
export const useUser = () => useSelector(selectUser);
export const useCurrentTime = () => useSelector((state) => state.clock.now);
export const useToday = () => useSelector((state) => getRiyadhDate(state.clock.now));
export const useIsOffline = () => useSelector((state) => !state.connection.isServerReachable);
