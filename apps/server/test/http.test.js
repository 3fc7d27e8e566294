import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { assertError, assertFieldError } from './support/api-client.js';
import { setUpServer, startServer } from './support/test-server.js';
import { waitUntil } from './support/wait-until.js';

const INDEX_HTML = '<!doctype html><title>app</title>';
const SCRIPT = 'export {};';

const server = await setUpServer();
const { anonymous, environment } = server;
const owner = await server.createUser();

const webDirectory = path.join(environment.directory, 'web');
server.settings.webDirectory = webDirectory;
await mkdir(path.join(webDirectory, '_expo'), { recursive: true });
await writeFile(path.join(webDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(webDirectory, '_expo/entry-1a2b.js'), SCRIPT);
await writeFile(path.join(webDirectory, '_expo/entry-1a2b.js.br'), brotliCompressSync(SCRIPT));
await writeFile(path.join(environment.directory, 'outside.txt'), 'outside');

test('/ and /app redirect to /app/', async () => {
  for (const url of ['/', '/app']) {
    assert.equal((await anonymous.get(url)).headers.get('location'), '/app/');
  }
});

for (const url of ['/app/', '/app/vehicles/123']) {
  test(`${url} serves index.html, to be revalidated`, async () => {
    const { body, headers } = await anonymous.get(url);
    assert.deepEqual([String(body), headers.get('cache-control')], [INDEX_HTML, 'no-cache']);
  });
}

test('a hashed asset is served compressed and immutable', async () => {
  const { body, headers } = await anonymous.get('/app/_expo/entry-1a2b.js', {
    'Accept-Encoding': 'gzip, br',
  });
  assert.deepEqual([String(body), headers.get('content-encoding')], [SCRIPT, 'br']);
  assert.match(headers.get('content-type'), /javascript/);
  assert.match(headers.get('cache-control'), /immutable/);
});

test('a missing asset is a 404 that is not cached', async () => {
  const { status, headers } = await anonymous.get('/app/_expo/missing.js');
  assert.deepEqual([status, headers.get('cache-control')], [404, 'no-store']);
});

test('a file outside the web directory is not served', async () => {
  assert.match(String((await anonymous.get('/app/..%2Foutside.txt')).status), /^40[04]$/);
});

test('an unknown API path answers in the error format', async () => {
  assertError(await anonymous.get('/unknown'), 404, 'not_found');
});

test('a malformed URL answers in the error format', async () => {
  assertError(await anonymous.get('/vehicles/%E0%A4%A'), 400, 'invalid_input');
});

test('an oversized JSON body is refused', async () => {
  assertError(
    await owner.post('/support', { message: 'x'.repeat(200_000) }),
    413,
    'request_too_large',
  );
});

for (const listPath of ['/vehicles', '/applications', '/policies', '/notifications']) {
  test(`${listPath} refuses an unknown cursor`, async () => {
    assertFieldError(await owner.get(`${listPath}?cursor=abc`), 400, 'cursor');
  });
}

for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`an action accepts an empty body labelled ${contentType}`, async () => {
    const client = await server.createUser();
    assert.equal(
      (await client.post('/auth/sign-out', undefined, { 'Content-Type': contentType })).status,
      204,
    );
  });
}

test('an API response is neither cached, framed nor shared with other origins', async () => {
  const { headers } = await owner.get('/me', { Origin: 'https://other.example' });
  assert.deepEqual(
    ['cache-control', 'x-frame-options', 'access-control-allow-origin'].map((name) =>
      headers.get(name),
    ),
    ['no-store', 'DENY', null],
  );
});

test('browsers are told to use TLS only when PUBLIC_URL is https', async () => {
  const httpsServer = await startServer(environment, { PUBLIC_URL: 'https://mizalla.example' });
  async function getTlsDirectives(client) {
    const { headers } = await client.get('/health');
    return [
      headers.has('strict-transport-security'),
      headers.get('content-security-policy').includes('upgrade-insecure-requests'),
    ];
  }
  assert.deepEqual(await getTlsDirectives(httpsServer.anonymous), [true, true]);
  assert.deepEqual(await getTlsDirectives(anonymous), [false, false]);
});

test("a request's log line has the id of its response", async () => {
  const requestId = (await owner.get('/vehicles?limit=1')).headers.get('x-request-id');
  const { req, status } = JSON.parse(
    await waitUntil(() => server.logLines.find((line) => line.includes(requestId))),
  );
  assert.deepEqual([req, status], [{ method: 'GET', route: '/vehicles' }, 200]);
});

test('the OpenAPI document describes a body with the schema that validates it', async () => {
  const { paths } = await anonymous.getBody('/openapi.json');
  const { schema } = paths['/me'].put.requestBody.content['application/json'];
  assert.deepEqual(schema.required, Object.keys((await owner.put('/me', {})).body.fields));
});
