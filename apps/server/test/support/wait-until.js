import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Returns the first truthy result of `checkCondition`. The timeout only ends a failing test. */
export async function waitUntil(checkCondition, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await checkCondition();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${checkCondition}`);
}
