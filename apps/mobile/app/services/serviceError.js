import { logHandledError } from './diagnostics';

/** A failure that the app can explain. `code` selects its Arabic text. */
export class ServiceError extends Error {
  constructor(code, { status, fields, details, retryAfterSeconds } = {}) {
    super(`Service call failed with code=${code} status=${status ?? 'none'}`);
    Object.assign(this, { code, status, fields, details, retryAfterSeconds });
  }
}

export const isTransientError = (error) => error.code === 'network_error' || error.status >= 500;

/** Converts any thrown value to the plain object that the store and the screens use. */
export function serializeError(error) {
  if (!(error instanceof ServiceError)) {
    logHandledError('Service call', error);
    return { code: 'internal_error' };
  }
  const { code, status, fields, details, retryAfterSeconds } = error;
  return { code, status, fields, details, retryAfterSeconds };
}
