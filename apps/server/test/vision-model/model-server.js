import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Returns a logprobs entry. `token` is lossy when `bytes` end inside a letter, as on real servers. */
export function createToken(textOrBytes, probability = 1) {
  const bytes = Buffer.from(textOrBytes);
  return { token: bytes.toString(), bytes: [...bytes], logprob: Math.log(probability) };
}

export function createCompletion(content, choiceOverrides = {}) {
  const choice = {
    index: 0,
    finish_reason: 'stop',
    message: { role: 'assistant', content },
    logprobs: { content: [createToken(content)] },
    ...choiceOverrides,
  };
  return JSON.stringify({ object: 'chat.completion', choices: [choice] });
}

/** Starts a loopback chat completion server that records its requests and ends with the test. */
export async function startModelServer(testContext, sendResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/v1`, requests };
}
