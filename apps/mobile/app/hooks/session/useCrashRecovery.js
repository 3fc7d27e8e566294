import * as SplashScreen from 'expo-splash-screen';
import { useDispatch } from 'react-redux';
import { api } from '../../store/api';
import { discardStoredLists } from '../../store/persistence';
import { useServices } from '../useServices';

/** Returns the handler of a render error. Cached lists are dropped, in case one of them caused it. */
export function useCrashRecovery() {
  const dispatch = useDispatch();
  const { storage } = useServices();
  return () => {
    SplashScreen.hideAsync();
    dispatch(api.util.resetApiState());
    discardStoredLists(storage);
  };
}
