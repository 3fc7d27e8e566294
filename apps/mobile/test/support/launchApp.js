import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { createApp } from '../../App';
import { MOTION } from '../../app/design-system/tokens';
// Compiled up front, so that its lazy import does not count against a query's timeout.
import '../../app/navigation/SignedInNavigator';
import { createEncryptedStorage } from '../../app/services/encryptedStorage';
import { createPushService } from '../../app/services/pushService';
import { APPLICATION, buildMedia, buildVehicle, NOW, POLICY, USER } from './records';

configure({ asyncUtilTimeout: 20_000 });

const buildPage = (items, extraFields) => ({ items, nextCursor: null, ...extraFields });

// The browser tests cover the real server; these replies only let the native screens mount.
const RESPONSES = {
  'get /me': USER,
  'get /vehicles': buildPage([buildVehicle()]),
  'get /applications': buildPage([APPLICATION], {
    counts: { all: 1, under_review: 0, accepted: 1, rejected: 0 },
  }),
  'get /applications/application-1': APPLICATION,
  'get /policies': buildPage([POLICY]),
  'get /policies/policy-1/summary': new Uint8Array([1, 2, 3]).buffer,
  'get /notifications': buildPage([], { unreadCount: 0 }),
  'post /media': buildMedia('license'),
};

export async function storeSession() {
  const storage = createEncryptedStorage();
  await storage.writeToken('session-token');
  await storage.writeEntry('user', USER);
}

/** Starts the app from what the fake device has stored. Resolves to the list of requests it sends. */
export async function launchApp() {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    return { status: 200, data: RESPONSES[`${config.method} ${config.url}`] ?? {} };
  };
  globalThis.WebSocket = class {
    close() {}
  };

  const App = createApp({
    apiUrl: 'https://api.example',
    pushService: createPushService(),
    clock: { now: () => NOW },
  });
  render(<App />);
  await screen.findAllByRole('heading');
  return requests;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // A wizard step ignores touches while it fades in.
  await act(() => jest.advanceTimersByTimeAsync(MOTION.transitionMs));
  fireEvent.press(control);
}
