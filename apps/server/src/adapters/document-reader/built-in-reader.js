import { noop } from 'es-toolkit';
import Tinypool from 'tinypool';

// An application's three documents may arrive together.
const DEFAULT_WORKER_COUNT = 3;
const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Creates a document reader that runs OCR in a bounded pool of child processes. */
export function createBuiltInReader({ workerCount = DEFAULT_WORKER_COUNT } = {}) {
  const pool = new Tinypool({
    filename: new URL('reader-worker.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 1,
    maxThreads: workerCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Workers parse untrusted input, so they inherit no secrets.
    env: {},
    execArgv: [],
  });
  // Emitted when an idle worker dies. The pool replaces it and no reading is affected.
  pool.on('error', noop);

  return {
    async readDocument({ signal, ...document }) {
      try {
        return await pool.run(document, { signal });
      } catch (cause) {
        // A worker's errors arrive as plain objects.
        throw new Error(`Reading the document failed: ${cause.message}`, { cause });
      }
    },
    close: () => pool.destroy(),
  };
}
