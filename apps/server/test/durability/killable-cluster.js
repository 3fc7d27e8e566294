import { setTimeout as sleep } from 'node:timers/promises';
import { runInParallel } from '../support/api-client.js';
import { BUILD_ARGUMENTS, startServerProcess } from '../support/server-process.js';

const INSTANCE_COUNT = 2;
const RETRY_DELAY_MS = 20;

/** Two instances of the production build, and a client policy that retries on either of them. */
export async function startKillableCluster(environment) {
  const startInstance = () => startServerProcess(environment, { nodeArguments: BUILD_ARGUMENTS });
  const instances = await runInParallel(INSTANCE_COUNT, startInstance);
  const pickIndex = () => Math.floor(Math.random() * INSTANCE_COUNT);

  return {
    instances,

    async killAndRestartOne() {
      const index = pickIndex();
      await instances[index].stop('SIGKILL');
      instances[index] = await startInstance();
    },

    /** Calls `sendRequest(client)` until an instance answers. `wasRetried` marks a retry. */
    async sendWithRetries(client, sendRequest) {
      for (let wasRetried = false; ; wasRetried = true) {
        const response = await sendRequest(client.switchServer(instances[pickIndex()])).catch(
          () => null,
        );
        if (response && response.status !== 503) return { ...response, wasRetried };
        await sleep(RETRY_DELAY_MS, null, { ref: false });
      }
    },
  };
}
