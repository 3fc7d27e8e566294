import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createPushService } from './app/services/pushService';

// Phone builds set the address at build time; the web app is served by the API itself.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when building for iOS or Android.');

// Only a browser has to store the app's own files in order to start offline.
const cacheAppShell = async () => navigator.serviceWorker?.register('/app/service-worker.js');

registerRootComponent(
  createApp({ apiUrl, pushService: createPushService(), clock: Date, cacheAppShell }),
);
