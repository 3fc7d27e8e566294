import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@mizalla/rules/constants';
import sharp from 'sharp';
import { RATE_LIMITS } from '../src/common/rate-limits.service.js';
import { STORAGE_QUOTA_BYTES } from '../src/media/uploads.service.js';
import { assertError, assertFieldError } from './support/api-client.js';
import { buildPdf } from './support/build-pdf.js';
import { buildImage, buildNoiseImage, JPEG_BYTES } from './support/builders.js';
import { createVehicle, uploadFile } from './support/scenarios.js';
import { setUpServer } from './support/test-server.js';

const RED = [255, 0, 0];
const FILE_PART_HEADER = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const server = await setUpServer();
const owner = await server.createUser();

const sendDocument = (bytes) => owner.uploadFile({ kind: 'license', bytes, fileName: 'a.png' });
const truncateToHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

async function uploadAndDownload(bytes, query) {
  return owner.downloadFile((await uploadFile(owner, { bytes })).id, query);
}

async function assertFirstPixelNear(imageBytes, expectedColour) {
  const [red, green, blue] = await sharp(imageBytes).raw().toBuffer();
  const isNear = [red, green, blue].every(
    (value, index) => Math.abs(value - expectedColour[index]) < 60,
  );
  assert.ok(isNear, `Expected ${expectedColour}, received ${[red, green, blue]}`);
}

/** Starts an upload whose body the test writes and never ends. */
function startUpload(testContext, headers) {
  const request = createRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${owner.token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      ...headers,
    },
  });
  testContext.after(() => request.destroy());
  request.write(FILE_PART_HEADER);
  return request;
}

for (const [name, image, expectedColour] of [
  ['progressive', buildImage().jpeg({ progressive: true }), RED],
  ['CMYK', buildImage().toColourspace('cmyk').jpeg(), RED],
  ['16-bit', buildImage().toColourspace('rgb16').png(), RED],
  ['greyscale', buildImage({ background: 'grey' }).toColourspace('b-w').png(), [128, 128, 128]],
  ['transparent', buildImage({ channels: 4, background: 'transparent' }).png(), [255, 255, 255]],
  ['one-pixel-high', buildImage({ width: 9000, height: 1 }).png(), RED],
  ['48-megapixel', buildImage({ width: 8000, height: 6000 }).jpeg(), RED],
]) {
  test(`a ${name} image keeps its colour, in full size and as a thumbnail`, async () => {
    const { id } = await uploadFile(owner, { bytes: await image.toBuffer() });
    await assertFirstPixelNear(await owner.downloadFile(id), expectedColour);
    await assertFirstPixelNear(await owner.downloadFile(id, '?size=thumb'), expectedColour);
  });
}

test('a sideways photo with a location is stored upright, without metadata', async () => {
  const bytes = await buildImage({ width: 60, height: 40 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '24/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { width, height, exif, orientation } = await sharp(
    await uploadAndDownload(bytes),
  ).metadata();
  assert.deepEqual([width, height, exif, orientation], [40, 60, undefined, undefined]);
});

for (const [name, image] of [
  ['fine', buildNoiseImage(4000, 3000)],
  ['coarse', buildNoiseImage(400, 300).resize(4000, 3000, { kernel: 'nearest' })],
]) {
  test(`the thumbnail of a 12-megapixel photo of ${name} noise is under 40 KB`, async () => {
    const thumbnail = await uploadAndDownload(
      await image.jpeg({ quality: 60 }).toBuffer(),
      '?size=thumb',
    );
    assert.ok(thumbnail.length < 40_000, `${thumbnail.length} bytes`);
  });
}

for (const fileName of ['PHOTO.PDF', 'photo', '../../photo.png']) {
  test(`a JPEG named ${fileName} is stored as a JPEG under its id`, async () => {
    const { id, mimeType } = await uploadFile(owner, { fileName });
    assert.equal(mimeType, 'image/jpeg');
    assert.equal((await server.environment.findStoredPaths(id)).length, 2);
  });
}

for (const [name, createBytes, expectedStatus, expectedCode] of [
  ['an empty file', () => Buffer.alloc(0), 400, 'file_empty'],
  ['a request with no file', () => undefined, 400, 'file_required'],
  [
    'an SVG named as a PNG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    'file_type_unsupported',
  ],
  ['a WebP image', () => buildImage().webp().toBuffer(), 415, 'file_type_unsupported'],
  [
    'a truncated JPEG',
    () => buildNoiseImage(400, 300).jpeg().toBuffer().then(truncateToHalf),
    400,
    'file_corrupt',
  ],
  [
    'a truncated progressive JPEG',
    () => buildNoiseImage(400, 300).jpeg({ progressive: true }).toBuffer().then(truncateToHalf),
    400,
    'file_corrupt',
  ],
  [
    'a truncated PNG',
    () => buildNoiseImage(400, 300).png().toBuffer().then(truncateToHalf),
    400,
    'file_corrupt',
  ],
  [
    'a PNG of 81 megapixels',
    () => buildImage({ width: 9000, height: 9000 }).png().toBuffer(),
    413,
    'image_too_many_pixels',
  ],
  [
    'a file one byte over the limit',
    () => Buffer.concat([JPEG_BYTES], MAX_FILE_BYTES + 1),
    413,
    'file_too_large',
  ],
  [
    'a file three times the limit',
    () => Buffer.concat([JPEG_BYTES], MAX_FILE_BYTES * 3),
    413,
    'file_too_large',
  ],
]) {
  test(`${name} is refused with ${expectedCode}`, async () => {
    assertError(await sendDocument(await createBytes()), expectedStatus, expectedCode);
  });
}

test('a file of exactly the limit is accepted', async () => {
  assert.equal((await sendDocument(Buffer.concat([JPEG_BYTES], MAX_FILE_BYTES))).status, 201);
});

test('an oversized Content-Length is refused before the body arrives', async (testContext) => {
  const [response] = await once(
    startUpload(testContext, { 'Content-Length': 10 * MAX_FILE_BYTES }),
    'response',
  );
  assert.equal(response.statusCode, 413);
});

test('a chunked upload is refused at the limit, before it ends', async (testContext) => {
  const request = startUpload(testContext);
  request.write(Buffer.alloc(MAX_FILE_BYTES + 1024));
  const [response] = await once(request, 'response');
  assert.equal(response.statusCode, 413);
});

test('an upload that the client abandons stores nothing', async (testContext) => {
  const { mock } = testContext.mock.method(server.fileStore, 'putFile');
  const request = startUpload(testContext);
  request.write(JPEG_BYTES);
  await owner.getBody('/me');
  await once(request.destroy(), 'error');

  const { id } = await uploadFile(owner);
  assert.deepEqual(
    mock.calls.map((call) => call.arguments[0]),
    [id, `${id}-thumbnail`],
  );
});

test('a multipart body with no closing boundary is refused', async () => {
  const body = Buffer.concat([Buffer.from(FILE_PART_HEADER), JPEG_BYTES]);
  assertError(
    await owner.post('/media', body, { 'Content-Type': 'multipart/form-data; boundary=x' }),
    400,
    'invalid_input',
  );
});

test('a vehicle photo needs a vehicle', async () => {
  assertFieldError(
    await owner.uploadFile({ kind: 'vehicle_photo', bytes: JPEG_BYTES }),
    400,
    'vehicleId',
  );
});

test('an empty vehicleId field counts as absent', async () => {
  assert.equal((await uploadFile(owner, { vehicleId: '' })).vehicleId, null);
});

test('a vehicle photo cannot be a PDF', async () => {
  const { id: vehicleId } = await createVehicle(owner);
  assertError(
    await owner.uploadFile({ kind: 'vehicle_photo', vehicleId, bytes: await buildPdf() }),
    415,
    'photo_type_unsupported',
  );
});

test('an upload is refused once the storage quota is used', async () => {
  const client = await server.createUser();
  const { id } = await uploadFile(client);
  await server.environment
    .database('media_files')
    .where({ id })
    .update({ sizeBytes: STORAGE_QUOTA_BYTES });
  assertError(
    await client.uploadFile({ kind: 'license', bytes: JPEG_BYTES }),
    422,
    'storage_quota_exceeded',
  );
});

test('a PDF is returned unchanged', async () => {
  const bytes = await buildPdf();
  assert.deepEqual(await uploadAndDownload(bytes), bytes);
});

test('a PDF with blank lines before its header is opened', async () => {
  const bytes = Buffer.concat([Buffer.from('\r\n'), await buildPdf()]);
  assert.equal((await uploadFile(owner, { bytes })).pageCount, 1);
});

test('a PDF has a preview of each of its pages', async () => {
  const { id, pageCount } = await uploadFile(owner, {
    bytes: await buildPdf({ pageColours: ['red', 'blue'] }),
  });
  assert.equal(pageCount, 2);
  await assertFirstPixelNear(await owner.downloadFile(id, '?size=preview'), RED);
  await assertFirstPixelNear(await owner.downloadFile(id, '?size=preview&page=2'), [0, 0, 255]);
  assertError(await owner.get(`/media/${id}/link?size=preview&page=3`), 404, 'not_found');
});

test("previews of a user's PDFs are rate limited", async (testContext) => {
  const { id } = await uploadFile(owner, { bytes: await buildPdf() });
  const { url } = await owner.getBody(`/media/${id}/link?size=preview`);
  await owner.getBody(url);
  const previewCounts = server.environment.database('rate_limits').whereLike('key', 'pdfPreview:%');
  await previewCounts.clone().update({ points: RATE_LIMITS.pdfPreview.points });
  testContext.after(async () => {
    await previewCounts.delete();
  });

  assertError(await owner.get(url), 429, 'too_many_requests');
});

test('a huge PDF page is rendered at a bounded size', async () => {
  const preview = await uploadAndDownload(
    await buildPdf({ size: [200_000, 100_000] }),
    '?size=preview',
  );
  assert.equal((await sharp(preview).metadata()).width, 2400);
});

for (const [name, createBytes] of [
  ['locked', () => buildPdf({ userPassword: 'secret' })],
  ['corrupt', () => Buffer.from('%PDF-1.7 corrupt')],
]) {
  test(`a ${name} PDF is kept, with no page count or thumbnail`, async () => {
    const { id, pageCount } = await uploadFile(owner, { bytes: await createBytes() });
    assert.equal(pageCount, null);
    assertError(await owner.get(`/media/${id}/link?size=thumb`), 404, 'not_found');
  });
}
