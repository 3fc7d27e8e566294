import { lazy, Suspense, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Spinner from '../components/base/Spinner/Spinner';
import { ReducedMotionContext } from '../components/contexts';
import ErrorBoundary from '../components/feedback/ErrorBoundary';
import { useCrashRecovery } from '../hooks/session/useCrashRecovery';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useSession } from '../hooks/useStoreValues';
import PrivacyNoticeScreen from '../screens/account/PrivacyNoticeScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import { SIGNED_OUT_LINKING } from './linking';
import { ROUTES } from './routes';
import StackContainer from './StackContainer';
import ToastHost from './ToastHost';

// The only lazy boundary: with several, their shared modules would be loaded before Welcome.
const importSignedInNavigator = () => import('./SignedInNavigator');
const SignedInNavigator = lazy(importSignedInNavigator);

const SIGNED_OUT_SCREENS = {
  [ROUTES.welcome]: WelcomeScreen,
  [ROUTES.signIn]: SignInScreen,
  [ROUTES.privacyNotice]: PrivacyNoticeScreen,
};
const EXPIRED_SESSION_STATE = { routes: [{ name: ROUTES.welcome }, { name: ROUTES.signIn }] };

// A phone remounts at its first screen. A browser would reopen the address that failed.
function resetBrowserUrl() {
  if (Platform.OS === 'web') window.location.assign('/');
}

const SignedOutNavigator = ({ isSessionExpired }) => (
  <>
    <StackContainer
      screens={SIGNED_OUT_SCREENS}
      linking={SIGNED_OUT_LINKING}
      initialState={isSessionExpired ? EXPIRED_SESSION_STATE : undefined}
      // Downloads the rest of the app while the user waits for the sign-in code.
      onStateChange={() => importSignedInNavigator().catch(() => {})}
    />
    <ToastHost />
  </>
);

const RootNavigator = () => {
  const { status, user, expiredEmail } = useSession();
  const prepareRecovery = useCrashRecovery();
  const isMotionReduced = useReducedMotion();
  const [navigationStatesByUserId] = useState(() => new Map());

  // Only an expired session returns to where it was.
  useEffect(() => {
    if (status === 'signedOut' && !expiredEmail) navigationStatesByUserId.clear();
  }, [status, expiredEmail, navigationStatesByUserId]);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      <ErrorBoundary
        onError={prepareRecovery}
        onReset={() => {
          navigationStatesByUserId.clear();
          resetBrowserUrl();
        }}
      >
        {status === 'signedOut' && (
          <SignedOutNavigator key={expiredEmail} isSessionExpired={Boolean(expiredEmail)} />
        )}
        {status === 'signedIn' && (
          <Suspense fallback={<Spinner style={StyleSheet.absoluteFill} />}>
            <SignedInNavigator
              getInitialState={() => navigationStatesByUserId.get(user.id)}
              onStateChange={(state) => navigationStatesByUserId.set(user.id, state)}
            />
          </Suspense>
        )}
      </ErrorBoundary>
    </ReducedMotionContext>
  );
};

export default RootNavigator;
