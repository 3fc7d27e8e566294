import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { after, describe, test } from 'node:test';
import { isLowConfidence } from '@mizalla/rules/document-fields';
import { mapValues } from 'es-toolkit';
import sharp from 'sharp';
import { createBuiltInReader } from '../../src/adapters/document-reader/built-in-reader.js';
import { buildPdf } from '../support/build-pdf.js';
import { TODAY } from './line-builders.js';

const DEV_SPECIMENS = new URL('../../../../dev/specimens/', import.meta.url);
const TEST_SPECIMENS = new URL('specimens/', import.meta.url);
const MIME_TYPES = { '.jpg': 'image/jpeg', '.png': 'image/png', '.pdf': 'application/pdf' };

async function loadSpecimen(fileName, directory = DEV_SPECIMENS) {
  const truth = JSON.parse(await readFile(new URL('truth.json', directory)));
  const { kind, fields } = truth.find(({ file }) => file === fileName);
  const bytes = await readFile(new URL(fileName, directory));
  return {
    document: { kind, bytes, mimeType: MIME_TYPES[extname(fileName)], today: TODAY },
    expectedValues: fields,
  };
}

function getValues({ fields }) {
  return mapValues(fields, ({ value }) => value);
}

describe('reading', { concurrency: 2 }, () => {
  const reader = createBuiltInReader({ workerCount: 2 });
  after(() => reader.close());

  for (const [description, ...location] of [
    ['a photo of a registration', 'registration-06.jpg'],
    ['a licence in a PDF', 'license-05.pdf'],
    ['a registration in Arabic-Indic digits', 'registration-12.png', TEST_SPECIMENS],
  ]) {
    test(`reads every field of ${description}`, async () => {
      const { document, expectedValues } = await loadSpecimen(...location);
      assert.deepEqual(getValues(await reader.readDocument(document)), expectedValues);
    });
  }

  for (const [description, transformImage] of [
    ['sideways', (image) => image.rotate(90)],
    ['upside down and askew', (image) => image.rotate(200)],
    ['light on dark', (image) => image.negate({ alpha: false })],
  ]) {
    test(`reads a card that is ${description}`, async () => {
      const { document, expectedValues } = await loadSpecimen('identity-01.png');
      const bytes = await transformImage(sharp(document.bytes)).toBuffer();
      assert.deepEqual(
        getValues(await reader.readDocument({ ...document, bytes })),
        expectedValues,
      );
    });
  }

  test('gives no confident value for an ID hidden by glare', async () => {
    const { document } = await loadSpecimen('identity-13.jpg', TEST_SPECIMENS);
    const { fields } = await reader.readDocument(document);
    const confidentKeys = Object.keys(fields).filter((key) => !isLowConfidence(fields[key]));
    assert.deepEqual(confidentKeys, ['fullName', 'birthDate', 'expiryDate']);
  });

  test('names the kind of a document sent as another', async () => {
    const { document } = await loadSpecimen('license-02.png');
    assert.deepEqual(await reader.readDocument({ ...document, kind: 'identity' }), {
      fields: {},
      detectedKind: 'license',
    });
  });

  test('finds no document in a receipt', async () => {
    const { document } = await loadSpecimen('other-receipt.jpg', TEST_SPECIMENS);
    assert.deepEqual(await reader.readDocument(document), { fields: {}, detectedKind: null });
  });

  test('rejects a corrupt PDF', async () => {
    const { document } = await loadSpecimen('license-05.pdf');
    await assert.rejects(
      reader.readDocument({ ...document, bytes: document.bytes.subarray(0, 200) }),
      /PDF/,
    );
  });

  test('rejects a locked PDF', async () => {
    const { document } = await loadSpecimen('license-05.pdf');
    const bytes = await buildPdf({ userPassword: 'secret' });
    await assert.rejects(reader.readDocument({ ...document, bytes }), /PDF/);
  });
});

describe('worker pool', () => {
  const childProcesses = [];
  subscribe('child_process', (message) => childProcesses.push(message.process));

  async function startSingleWorker(context) {
    const reader = createBuiltInReader({ workerCount: 1 });
    context.after(() => reader.close());
    const worker = childProcesses.at(-1);
    const { document } = await loadSpecimen('other-car.jpg');
    // Any answer shows that the worker has loaded its models and is idle.
    await assert.rejects(reader.readDocument({ ...document, bytes: Buffer.from('not an image') }));
    return { reader, worker, document };
  }

  test('a crash fails only the reading in progress', async (context) => {
    const { reader, worker, document } = await startSingleWorker(context);
    const [crashedReading, queuedReading] = [document, document].map(reader.readDocument);

    process.kill(worker.pid, 'SIGKILL');

    await assert.rejects(crashedReading, /exited unexpectedly/);
    assert.deepEqual(await queuedReading, { fields: {}, detectedKind: null });
  });

  test('an abort ends the worker', async (context) => {
    const { reader, worker, document } = await startSingleWorker(context);
    const controller = new AbortController();
    const reading = reader.readDocument({ ...document, signal: controller.signal });

    controller.abort();

    await Promise.all([assert.rejects(reading, /aborted/), once(worker, 'exit')]);
  });
});
