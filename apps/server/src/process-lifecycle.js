import { OperatorError } from './common/operator-error.js';

// Longer than the slowest request, a 30-second extraction.
const SHUTDOWN_TIMEOUT_MS = 40_000;

/** Runs an entry point. An OperatorError is printed without a stack trace, with exit code 1. */
export async function runEntryPoint(start) {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}

/** Awaits `listening`, and names `variableName` if the address cannot be bound. */
export async function explainListenFailure(listening, variableName) {
  try {
    return await listening;
  } catch (error) {
    if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
    throw new OperatorError(`${error.message}. Free the address or change ${variableName}.`);
  }
}

export function stopOnSignals(stop) {
  let isStopping = false;
  // A terminal and npm each deliver Ctrl-C, so the signal can arrive twice.
  const handleSignal = async () => {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await stop();
    process.exit(0);
  };
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
