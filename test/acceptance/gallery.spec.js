import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { getSpecimen } from '../support/specimens.js';

const PHOTO_PATH = getSpecimen('other-car').path;
const ADD_PHOTOS_BUTTON = 'الصور، صور المركبة';

const createFile = (name, buffer, mimeType = 'image/jpeg') => ({ name, buffer, mimeType });
const createPlainImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#2F5FA8' } });
const createNoisyImage = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const getPhotos = (app) => app.getButton(/^الصورة . من/);

let vehicle;

test.beforeEach(async ({ app, applicant }) => {
  vehicle = await applicant.addVehicle();
  await app.signIn(applicant.email);
  await app.openFirstVehicle();
});

test.describe('with two photos', () => {
  test.beforeEach(async ({ app }) => {
    await app.chooseFiles(ADD_PHOTOS_BUTTON, [PHOTO_PATH, PHOTO_PATH]);
    await expect(getPhotos(app).locator('img')).toHaveCount(2);
  });

  test('a swipe shows the next photo', async ({ app, page }) => {
    await app.pressButton('الصورة ١ من ٢');
    await page.mouse.move(80, 400);
    await page.mouse.down();
    await page.mouse.move(320, 400, { steps: 8 });
    await page.mouse.up();
    await expect(app.getByRole('img', 'الصورة ٢ من ٢')).toBeVisible();
  });

  test('a double tap zooms in', async ({ app, page }) => {
    await app.pressButton('الصورة ١ من ٢');
    const image = app.getByRole('img', 'الصورة ١ من ٢');
    await image.dblclick({ delay: 30 });
    await expect
      .poll(async () => (await image.boundingBox()).width)
      .toBeGreaterThan(page.viewportSize().width * 2);
  });

  test('the second photo can become the cover', async ({ app, applicant }) => {
    await app.pressButton('الصورة ٢ من ٢');
    await app.pressButton('اجعلها الغلاف');
    await expect(app.getButton('صورة الغلاف')).toBeVisible();
    const { photos, coverPhotoId } = await applicant.sendRequest('GET', `/vehicles/${vehicle.id}`);
    expect(coverPhotoId).toBe(photos[1].id);
  });

  test('a photo can be deleted', async ({ app }) => {
    await app.pressButton('الصورة ٢ من ٢');
    await app.pressButton('حذف الصورة');
    await app.pressButton('احذف الصورة');
    await expect(getPhotos(app)).toHaveCount(1);
  });

  test('thumbnails show after a restart without any link', async ({ app, page, consoleErrors }) => {
    consoleErrors.allowPattern(FAILED_REQUEST_LOG);
    await expect.poll(() => app.countCachedImages()).toBe(2);
    await page.route('**/media/**', (route) => route.fulfill({ status: 404, json: {} }));
    await page.reload();
    await expect(getPhotos(app).locator('img')).toHaveCount(2);
  });
});

test('a ninth photo is refused, and the other eight stay', async ({ app, consoleErrors }) => {
  consoleErrors.allowPattern(FAILED_REQUEST_LOG);
  await app.chooseFiles(ADD_PHOTOS_BUTTON, Array(9).fill(PHOTO_PATH));
  await expect(app.getText('الحد الأقصى ٨ صور')).toBeVisible();
  await expect(getPhotos(app)).toHaveCount(8);
});

test('each invalid file gets its own message, and the valid one is kept', async ({ app }) => {
  const largePhoto = await createNoisyImage(2000, 1500).jpeg({ quality: 95 }).toBuffer();
  await app.chooseFiles(ADD_PHOTOS_BUTTON, [
    createFile('empty.jpg', Buffer.alloc(0)),
    createFile('oversized.jpg', Buffer.alloc(10 * 1024 * 1024 + 1)),
    createFile('truncated.jpg', largePhoto.subarray(0, largePhoto.length / 2)),
    createFile('text.png', Buffer.from('<svg/>'), 'image/png'),
    createFile('valid.jpg', largePhoto),
  ]);

  for (const message of [
    'الملف فارغ',
    'أكبر من ١٠ ميغابايت',
    'تالف أو غير مكتمل',
    'بصيغة JPEG أو PNG',
  ]) {
    await expect(app.getText(message)).toBeVisible();
  }
  await expect(getPhotos(app)).toHaveCount(1);
});

test('unusual encodings and file names are ordinary photos', async ({ app }) => {
  const createImage = () => createPlainImage(640, 480);
  await app.chooseFiles(ADD_PHOTOS_BUTTON, [
    createFile('PROGRESSIVE.JPG', await createImage().jpeg({ progressive: true }).toBuffer()),
    createFile('cmyk.jpg', await createImage().toColourspace('cmyk').jpeg().toBuffer()),
    createFile(
      '16-bit.png',
      await createImage().toColourspace('rgb16').png().toBuffer(),
      'image/png',
    ),
    createFile(
      'transparent.png',
      await createImage().ensureAlpha(0.5).png().toBuffer(),
      'image/png',
    ),
    createFile('no-extension', await createImage().jpeg().toBuffer(), 'application/octet-stream'),
  ]);
  await expect(getPhotos(app)).toHaveCount(5);
});

test('a sideways 48-megapixel photo is resized on the device and stored upright', async ({
  app,
  applicant,
}) => {
  const photo = await createNoisyImage(400, 300)
    .resize(8000, 6000, { kernel: 'nearest' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await app.chooseFiles(ADD_PHOTOS_BUTTON, [createFile('large.jpg', photo)]);
  await expect(getPhotos(app)).toHaveCount(1, { timeout: 60_000 });

  const { coverPhotoId } = await applicant.sendRequest('GET', `/vehicles/${vehicle.id}`);
  const { url } = await applicant.sendRequest('GET', `/media/${coverPhotoId}/link`);
  const storedImage = sharp(await (await fetch(url)).arrayBuffer());
  expect(await storedImage.metadata()).toMatchObject({ width: 1800, height: 2400 });
});
