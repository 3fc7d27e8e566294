import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { createConnectionOptions, SOCKET_TIMEOUT_MS } from '../common/database/connection.js';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = SOCKET_TIMEOUT_MS / 2;

/**
 * Keeps one connection listening on `channel`. Events are lost while it is down, so `onListening`
 * is called after every connection. Resolves after the first attempt, with a stop function.
 */
export async function startChannelListener({
  databaseUrl,
  channel,
  onEvent,
  onListening,
  onError,
}) {
  let client;
  let isStopped = false;

  async function connectClient() {
    if (isStopped) return;
    client = new pg.Client(createConnectionOptions(databaseUrl));
    let heartbeatTimer;
    // The next heartbeat waits for the reply, so a silent connection reaches its socket timeout.
    const scheduleHeartbeat = () => {
      heartbeatTimer = setTimeout(
        () => client.query('select 1').then(scheduleHeartbeat, onError),
        HEARTBEAT_INTERVAL_MS,
      );
    };
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    client.on('error', onError);
    client.once('end', () => {
      clearTimeout(heartbeatTimer);
      if (!isStopped) sleep(RECONNECT_DELAY_MS).then(connectClient);
    });
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      scheduleHeartbeat();
      onListening();
    } catch (error) {
      onError(error);
      await client.end();
    }
  }

  await connectClient();
  return () => {
    isStopped = true;
    return client.end();
  };
}
