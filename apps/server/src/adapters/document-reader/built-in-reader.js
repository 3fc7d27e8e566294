import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import workerpool from 'workerpool';

const WORKER_PATH = fileURLToPath(new URL('reader-worker.js', import.meta.url));
// An application's three documents arrive together.
const DEFAULT_WORKER_COUNT = 3;

/** Creates a document reader that runs OCR in a bounded pool of child processes. */
export function createBuiltInReader({ workerCount = DEFAULT_WORKER_COUNT } = {}) {
  const pool = workerpool.pool(WORKER_PATH, {
    workerType: 'process',
    maxWorkers: workerCount,
    // Workers parse untrusted input, so they inherit no secrets.
    forkOpts: { env: {}, serialization: 'advanced' },
  });

  // Loads one worker's models now; a failure will recur in the first reading. The minWorkers option
  // is unsuitable because it replaces a busy worker even after terminate().
  pool.proxy().catch(noop);

  return {
    async readDocument({ signal, ...document }) {
      signal?.throwIfAborted();
      const task = pool.exec('readDocument', [document]);
      const cancelTask = () => {
        // Not returned: EventTarget rethrows the rejection of a promise that a listener returns.
        task.cancel();
      };
      signal?.addEventListener('abort', cancelTask);
      try {
        return await task;
      } finally {
        signal?.removeEventListener('abort', cancelTask);
      }
    },

    async close() {
      await pool.terminate(true);
    },
  };
}
