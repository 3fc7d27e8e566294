import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { inspect } from 'node:util';
import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { DOCUMENT_FIELDS, isLowConfidence } from '@mizalla/rules/document-fields';
import sharp from 'sharp';
import { createVisionModelReader } from '../../src/adapters/vision-model/vision-model-reader.js';
import { createCompletion, createToken, startModelServer } from './model-server.js';

const NATIONAL_ID = '1670193232';
const PDF_URL = new URL('../../../../dev/specimens/identity-05.pdf', import.meta.url);

function createPng(width = 64, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

/** Reads a document through a server that answers with `body`, or as `sendResponse` does. */
async function readDocument(testContext, options = {}) {
  const {
    body = createCompletion('{}'),
    sendResponse = (response) => response.end(body),
    apiKey,
    ...document
  } = options;
  const { url, requests } = await startModelServer(testContext, sendResponse);
  const reader = createVisionModelReader({ url, model: 'card-reader', apiKey });
  const defaults = {
    kind: 'identity',
    bytes: await createPng(),
    mimeType: 'image/png',
    today: '2027-01-08',
  };
  const result = await reader.readDocument({ ...defaults, ...document });
  return { result, request: requests[0] };
}

async function readValues(testContext, values, { kind = 'identity', ...choiceOverrides } = {}) {
  const body = createCompletion(JSON.stringify(values), choiceOverrides);
  return (await readDocument(testContext, { kind, body })).result;
}

async function readTokens(testContext, tokens) {
  const content = Buffer.concat(
    tokens.map(({ bytes, token }) => Buffer.from(bytes ?? token)),
  ).toString();
  const body = createCompletion(content, { logprobs: { content: tokens } });
  return (await readDocument(testContext, { body })).result;
}

function readSentImageMetadata(request) {
  const [prefix, base64] = request.body.messages[0].content[1].image_url.url.split(',');
  assert.equal(prefix, 'data:image/jpeg;base64');
  return sharp(Buffer.from(base64, 'base64')).metadata();
}

function assertConfidence({ confidence }, expected) {
  assert.equal(confidence.toFixed(6), expected.toFixed(6));
}

describe('the request', () => {
  test('asks the configured model for a deterministic completion with logprobs', async (testContext) => {
    const { path, body } = (await readDocument(testContext)).request;
    assert.equal(path, '/v1/chat/completions');
    assert.deepEqual(
      [body.model, body.temperature, body.logprobs, body.top_logprobs],
      ['card-reader', 0, true, 1],
    );
  });

  for (const kind of DOCUMENT_KINDS) {
    test(`names every ${kind} field in the schema and the prompt`, async (testContext) => {
      const { body } = (await readDocument(testContext, { kind })).request;
      for (const key of Object.keys(DOCUMENT_FIELDS[kind])) {
        assert.deepEqual(body.response_format.json_schema.schema.properties[key], {
          type: ['string', 'null'],
        });
        assert.match(body.messages[0].content[0].text, new RegExp(`- ${key}: the `));
      }
    });
  }

  test('carries the API key as a bearer token', async (testContext) => {
    const { request } = await readDocument(testContext, { apiKey: 'test-key' });
    assert.equal(request.headers.authorization, 'Bearer test-key');
  });

  test('has no authorization header without an API key', async (testContext) => {
    assert.equal((await readDocument(testContext)).request.headers.authorization, undefined);
  });

  test('holds a large photo scaled down', async (testContext) => {
    const { request } = await readDocument(testContext, { bytes: await createPng(3200, 2000) });
    const { width, height } = await readSentImageMetadata(request);
    assert.deepEqual([width, height], [1600, 1000]);
  });

  test('holds a PDF drawn as a JPEG', async (testContext) => {
    const { request } = await readDocument(testContext, {
      bytes: await readFile(PDF_URL),
      mimeType: 'application/pdf',
    });
    assert.equal((await readSentImageMetadata(request)).format, 'jpeg');
  });
});

describe('values', () => {
  test('a Hijri date in Arabic-Indic digits becomes an ISO date', async (testContext) => {
    const { fields } = await readValues(testContext, { birthDate: '١٤٠٥/٠٧/٠٦ هـ' });
    assert.equal(fields.birthDate.value, '1985-03-28');
  });

  test('null, invalid and unknown values are dropped', async (testContext) => {
    const { fields } = await readValues(testContext, {
      fullName: null,
      birthDate: '2030-01-01',
      role: 'reviewer',
      nationalId: NATIONAL_ID,
    });
    assert.deepEqual(Object.keys(fields), ['nationalId']);
  });

  test('a JSON number becomes a string', async (testContext) => {
    const { fields } = await readValues(testContext, { year: 2024 }, { kind: 'registration' });
    assert.deepEqual(fields.year, { value: '2024', confidence: 1 });
  });
});

describe('confidence', () => {
  test("is the joint probability of the value's own tokens", async (testContext) => {
    const { fields } = await readTokens(testContext, [
      createToken('{"fullName":"لطيفة الزهراني", "nationalId": "', 0.1),
      createToken('16701', 0.9),
      createToken('93232', 0.8),
      createToken('"}', 0.1),
    ]);
    assertConfidence(fields.nationalId, 0.72);
  });

  test('counts tokens that split an Arabic letter', async (testContext) => {
    const nameBytes = Buffer.from('لطيفة الزهراني');
    const { fields } = await readTokens(testContext, [
      createToken('{"fullName":"'),
      createToken(nameBytes.subarray(0, 3), 0.9),
      createToken(nameBytes.subarray(3), 0.9),
      createToken('"}'),
    ]);
    assertConfidence(fields.fullName, 0.81);
  });

  test("uses a token's text when its bytes are null", async (testContext) => {
    const tokens = [
      createToken('{"nationalId":"'),
      createToken(NATIONAL_ID, 0.9),
      createToken('"}'),
    ];
    const { fields } = await readTokens(
      testContext,
      tokens.map((token) => ({ ...token, bytes: null })),
    );
    assertConfidence(fields.nationalId, 0.9);
  });

  test('ignores tokens before and after the content', async (testContext) => {
    const values = { nationalId: NATIONAL_ID };
    const content = [
      createToken('<think>an identity card</think>', 0.1),
      createToken(JSON.stringify(values), 0.9),
      createToken('<|end|>', 0.1),
    ];
    const { fields } = await readValues(testContext, values, { logprobs: { content } });
    assertConfidence(fields.nationalId, 0.9);
  });

  const UNUSABLE_LOGPROBS = {
    absent: undefined,
    null: null,
    'in an unknown form': { tokens: ['{'], token_logprobs: [0] },
    'for other text': { content: [createToken('{}')] },
  };
  for (const [description, logprobs] of Object.entries(UNUSABLE_LOGPROBS)) {
    test(`is low when logprobs are ${description}`, async (testContext) => {
      const { fields } = await readValues(testContext, { nationalId: NATIONAL_ID }, { logprobs });
      assert.ok(isLowConfidence(fields.nationalId));
    });
  }

  test('is low for a failed check digit, however sure the model is', async (testContext) => {
    const { fields } = await readValues(testContext, { nationalId: '1670193233' });
    assert.ok(isLowConfidence(fields.nationalId));
  });
});

describe('the detected kind', () => {
  test('is the requested one when valid fields come without a kind', async (testContext) => {
    assert.equal(
      (await readValues(testContext, { nationalId: NATIONAL_ID })).detectedKind,
      'identity',
    );
  });

  test('is kept for an illegible document', async (testContext) => {
    const result = await readValues(testContext, { documentKind: 'identity', nationalId: null });
    assert.deepEqual(result, { fields: {}, detectedKind: 'identity' });
  });

  test('names another document, whose values are withheld', async (testContext) => {
    const result = await readValues(testContext, {
      documentKind: 'license',
      nationalId: NATIONAL_ID,
    });
    assert.deepEqual(result, { fields: {}, detectedKind: 'license' });
  });

  test('is null for a picture that is no document, even with invented values', async (testContext) => {
    const result = await readValues(testContext, {
      documentKind: 'other',
      nationalId: NATIONAL_ID,
    });
    assert.deepEqual(result, { fields: {}, detectedKind: null });
  });

  test('is null with neither a kind nor a valid field', async (testContext) => {
    assert.equal((await readValues(testContext, { nationalId: 'unknown' })).detectedKind, null);
  });
});

describe('failures', () => {
  const UNUSABLE_BODIES = {
    'a body that is not JSON': ['<html>', /not a chat completion/],
    'a completion without choices': ['{"choices":[]}', /not a chat completion/],
    'a truncated completion': [
      createCompletion('{}', { finish_reason: 'length' }),
      /finish_reason/,
    ],
    'content that is not JSON': [createCompletion('I cannot read this.'), /not a flat JSON object/],
    'nested content': [createCompletion('{"fullName":{"first":"x"}}'), /not a flat JSON object/],
  };
  for (const [description, [body, expectedError]] of Object.entries(UNUSABLE_BODIES)) {
    test(`${description} rejects`, (testContext) =>
      assert.rejects(readDocument(testContext, { body }), expectedError));
  }

  test('an HTTP error rejects with its status', async (testContext) => {
    const sendResponse = (response) => response.writeHead(503).end('{"error":{"message":"busy"}}');
    await assert.rejects(readDocument(testContext, { sendResponse }), /HTTP 503/);
  });

  test('an error never quotes the reply', async (testContext) => {
    const body = createCompletion(`ID ${NATIONAL_ID}`);
    await assert.rejects(
      readDocument(testContext, { body }),
      (error) => !inspect(error).includes(NATIONAL_ID),
    );
  });

  test('a dropped connection rejects', async (testContext) => {
    await assert.rejects(
      readDocument(testContext, { sendResponse: (response) => response.destroy() }),
      /fetch failed/,
    );
  });

  test('a redirect is not followed', async (testContext) => {
    const otherServer = await startModelServer(testContext, (response) =>
      response.end(createCompletion('{}')),
    );
    const sendResponse = (response) => response.writeHead(307, { location: otherServer.url }).end();
    await assert.rejects(readDocument(testContext, { sendResponse }));
    assert.equal(otherServer.requests.length, 0);
  });

  test('an abort ends a request that the server never answers', async (testContext) => {
    const controller = new AbortController();
    const reading = readDocument(testContext, {
      signal: controller.signal,
      sendResponse: () => controller.abort(),
    });
    await assert.rejects(reading, { name: 'AbortError' });
  });

  test('a corrupt PDF rejects', async (testContext) => {
    await assert.rejects(
      readDocument(testContext, { bytes: Buffer.from('%PDF-1.7'), mimeType: 'application/pdf' }),
      /PDF/,
    );
  });
});
