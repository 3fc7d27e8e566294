import { createContext } from 'react';

// Values that nearly every screen would otherwise pass down. The navigators provide them.

export const ConnectionContext = createContext({ isOffline: false, lastSyncedAt: null });
export const ImageLoaderContext = createContext(null);
export const ReducedMotionContext = createContext(false);
