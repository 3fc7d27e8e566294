import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const SUCCESS_REPLY = { status: 200, body: { success: 'ok', counts: 1, logs: [] } };

/**
 * Imitates Gorush. `pushes` records every request's notification. Replies are taken from
 * `queuedReplies`, in which a promise delays the reply and null withholds it; otherwise they succeed.
 */
export async function startFakePushGateway() {
  const pushes = [];
  const queuedReplies = [];
  const server = createServer(async (request, response) => {
    const body = await json(request).catch(() => null);
    if (!body || request.url !== '/api/push') return response.writeHead(400).end();
    pushes.push(...body.notifications);
    const reply = queuedReplies.length > 0 ? await queuedReplies.shift() : SUCCESS_REPLY;
    if (reply) response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    pushes,
    queuedReplies,
    findPushes: (token) => pushes.filter((push) => push.tokens.includes(token)),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
