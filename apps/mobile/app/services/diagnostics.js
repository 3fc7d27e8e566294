/** Logs a failure that the app recovers from. The message is left out, since it may quote user data. */
export function logHandledError(operation, error) {
  // eslint-disable-next-line no-console -- The device log is the app's only diagnostic channel.
  console.warn(`${operation} failed with name=${error?.name} code=${error?.code}`);
}
