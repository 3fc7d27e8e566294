import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { I18nManager, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FONT_ASSETS } from './app/design-system/fonts';
import { COLORS } from './app/design-system/tokens';
import { ServicesContext } from './app/hooks/useServices';
import RootNavigator from './app/navigation/RootNavigator';
import { createEncryptedStorage } from './app/services/encryptedStorage';
import { createHttpClient } from './app/services/httpClient';
import { setServerReachable } from './app/store/connectionSlice';
import { createStore } from './app/store/createStore';
import { expireSession, restoreSession } from './app/store/sessionThunks';

function forceRightToLeft() {
  I18nManager.allowRTL(true);
  I18nManager.forceRTL(true);
  // I18nManager is a stub in the browser.
  if (Platform.OS === 'web') Object.assign(document.documentElement, { lang: 'ar', dir: 'rtl' });
}

/**
 * @param {object} adapters
 * @param {string} adapters.apiUrl
 * @param {object} adapters.pushService See PushService in app/services/pushService.js.
 * @param {{now: () => number}} adapters.clock
 * @param {() => Promise} [adapters.cacheAppShell] Called once a user is signed in.
 * @returns The root component.
 */
export function createApp(adapters) {
  const http = createHttpClient({
    apiUrl: adapters.apiUrl,
    getToken: () => store.getState().session.token,
    onUnauthenticated: () => store.dispatch(expireSession()),
    onReachabilityChange: (isReachable) => store.dispatch(setServerReachable(isReachable)),
  });
  const services = { ...adapters, http, storage: createEncryptedStorage() };
  const store = createStore(services);

  forceRightToLeft();
  SplashScreen.preventAutoHideAsync();
  store.dispatch(restoreSession());

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    if (!areFontsLoaded && !fontError) return null;
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <SafeAreaProvider>
            <View dir="rtl" style={styles.root}>
              <StatusBar style="dark" />
              <RootNavigator />
            </View>
          </SafeAreaProvider>
        </ServicesContext>
      </Provider>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.canvas },
});
