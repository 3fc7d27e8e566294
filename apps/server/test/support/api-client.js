import assert from 'node:assert/strict';
import { once } from 'node:events';
import WebSocket from 'ws';

/** Each request resolves with `{status, headers, body}`; `body` is parsed JSON or a Buffer. */
export class ApiClient {
  constructor(baseUrl, { token, user } = {}) {
    Object.assign(this, { baseUrl, token, user });
  }

  /** Returns a client with the same session for another instance. */
  switchServer(server) {
    return new ApiClient(server.url, this);
  }

  async sendRequest(method, path, body, extraHeaders) {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(new URL(path, this.baseUrl), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...extraHeaders,
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status,
      headers,
      body: /json/.test(headers.get('content-type')) ? JSON.parse(bytes) : bytes,
    };
  }

  get(path, headers) {
    return this.sendRequest('GET', path, undefined, headers);
  }

  post(path, body, headers) {
    return this.sendRequest('POST', path, body, headers);
  }

  put(path, body) {
    return this.sendRequest('PUT', path, body);
  }

  delete(path) {
    return this.sendRequest('DELETE', path);
  }

  /** Returns the body of a GET that must succeed. */
  async getBody(path) {
    return assertSuccess(await this.get(path));
  }

  uploadFile({ bytes, fileName = 'upload', ...fields }, headers) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.set(name, value);
    if (bytes) form.set('file', new Blob([bytes]), fileName);
    return this.post('/media', form, headers);
  }

  async downloadFile(mediaId, query = '') {
    const { pathname, search } = new URL(
      (await this.getBody(`/media/${mediaId}/link${query}`)).url,
    );
    return this.getBody(pathname + search);
  }

  /** Opens /live and resolves after the server's first answer, a message or a close. */
  async openLiveSocket(firstMessage = JSON.stringify({ token: this.token })) {
    const socket = new WebSocket(`${this.baseUrl}/live`);
    const messages = [];
    socket.on('message', (data) => messages.push(JSON.parse(data)));
    await once(socket, 'open');
    const closeCode = new Promise((resolve) => socket.once('close', resolve));
    socket.send(firstMessage);
    await Promise.race([once(socket, 'message'), closeCode]);
    return { socket, messages, closeCode };
  }
}

export function assertSuccess({ status, body }) {
  if (status >= 300) assert.fail(`Expected success, received ${status} ${JSON.stringify(body)}`);
  return body;
}

export function assertError({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
  assert.match(body.message, /\p{Script=Arabic}/u);
}

export function assertFieldError({ status, body }, expectedStatus, expectedPath) {
  assert.deepEqual([status, Object.keys(body.fields ?? {})], [expectedStatus, [expectedPath]]);
  assert.match(body.fields[expectedPath], /\p{Script=Arabic}/u);
}

export function runInParallel(count, runOne) {
  return Promise.all(Array.from({ length: count }, (_, index) => runOne(index)));
}

/** Returns how many responses have each status, such as `{201: 1, 409: 19}`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Follows `nextCursor` and returns the ids of all items. `path` must have a query. */
export async function collectIds(client, path, cursor = '') {
  const { items, nextCursor } = await client.getBody(`${path}&cursor=${cursor}`);
  const ids = items.map((item) => item.id);
  return nextCursor ? [...ids, ...(await collectIds(client, path, nextCursor))] : ids;
}
