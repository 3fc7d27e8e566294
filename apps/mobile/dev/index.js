import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { createLocalPushService } from './localPushService';

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    pushService: createLocalPushService(),
    clock: Date,
  }),
);
