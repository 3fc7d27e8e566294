import { getRandomBytes } from 'expo-crypto';
import { v4 as formatUuid } from 'uuid';

// randomUUID is missing in browsers on plain HTTP, such as a phone on the local network.
export const createRequestId = () => formatUuid({ random: getRandomBytes(16) });
