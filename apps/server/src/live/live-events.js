export const LIVE_CHANNEL = 'live_events';

/** Sends `message` to the user's sockets on every instance, when `transaction` commits. */
export async function publishLiveMessage(
  transaction,
  { userId, includesReviewers = false, message },
) {
  const event = { kind: 'message', userId, includesReviewers, message };
  await transaction.raw('select pg_notify(?, ?)', [LIVE_CHANNEL, JSON.stringify(event)]);
}
