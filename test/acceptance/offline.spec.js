import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

const API_REQUESTS = /:\d+\/(?!app\/)/;

test.use({ serviceWorkers: 'allow' });

let application;

test.beforeEach(async ({ app, applicant, consoleErrors }) => {
  consoleErrors.allowPattern(FAILED_REQUEST_LOG);
  application = await applicant.submitApplication();
  await app.signIn(applicant.email);
  await app.waitUntilCached();
});

test('check 11: cached applications show with the banner, and Submit is disabled', async ({
  app,
  context,
}) => {
  await app.openDocumentsStep('تأمين شامل');
  await app.pressButton('استخدم المستندات المحفوظة');
  await app.pressButton('التالي');
  await app.pressButton('إغلاق وحفظ المسودة');
  await app.pressButton('رجوع');

  await context.setOffline(true);
  await app.openTab('طلباتي');
  await expect(app.getText('غير متصل. آخر تحديث')).toBeVisible();
  await expect(app.getText(application.reference)).toBeVisible();
  await app.pressButton(/^أكمل طلبك/);
  await app.grantSharingConsent();
  await expect(app.getButton('أرسل الطلب')).toBeDisabled();
  await expect(app.getText('الإرسال يحتاج إلى اتصال')).toBeVisible();

  await context.setOffline(false);
  await expect(app.getButton('أرسل الطلب')).toBeEnabled();
});

test('uploading is disabled and says why', async ({ app, context }) => {
  await context.setOffline(true);
  await app.openDocumentsStep('تأمين شامل');
  await expect(app.getButton('الكاميرا، رخصة القيادة')).toBeDisabled();
  await expect(app.getText('رفع الملفات يحتاج إلى اتصال')).toBeVisible();
});

test('a detail that was never opened shows after an offline restart', async ({ app, context }) => {
  await context.setOffline(true);
  await app.openPath('applications');
  await app.pressButton(/APP-/);
  await expect(app.getText('طلبك قيد المراجعة')).toBeVisible();
  await expect(app.getText('غير متصل. آخر تحديث')).toBeVisible();
});

test('a server that does not answer leaves the cache in view, with the banner', async ({
  app,
  page,
}) => {
  await page.route(API_REQUESTS, () => {});
  await app.openPath('applications');
  await expect(app.getText(application.reference)).toBeVisible();
  await expect(app.getText('غير متصل')).toBeVisible();
});

test('a slow reply does not reopen the live connection, which would refetch in a loop', async ({
  app,
  page,
}) => {
  let socketCount = 0;
  page.on('websocket', () => (socketCount += 1));
  const heldRoutes = [];
  await page.route(API_REQUESTS, (route) => heldRoutes.push(route));
  await page.reload();
  await expect(app.getText('غير متصل')).toBeVisible();
  await page.route(API_REQUESTS, (route) => route.continue());
  await Promise.allSettled(heldRoutes.map((route) => route.continue()));

  await expect(app.getText('غير متصل')).toBeHidden();
  expect(socketCount).toBe(1);
});

test('the stored cache does not contain personal data in clear text', async ({ page }) => {
  const storedValues = await page.evaluate(() => Object.values(localStorage));
  const readableText = storedValues
    .flatMap((value) => [value, Buffer.from(value, 'base64').toString()])
    .join();
  expect(readableText).not.toContain(application.applicant.nationalId);
  expect(readableText).not.toContain(application.vehicle.vin);
});

test('corrupt cache entries are dropped', async ({ app, page }) => {
  await page.addInitScript(() => {
    for (const name of ['draft', 'uploads', 'getVehicles', 'getApplications'])
      localStorage.setItem(`mizalla.v1.${name}`, '{"junk');
  });
  await app.openPath('applications');
  await expect(app.getText(application.reference)).toBeVisible();
});

test('signing out offline empties the storage', async ({ app, context }) => {
  await context.setOffline(true);
  await app.signOut();
  await expect.poll(() => app.readStoredKeys()).toEqual([]);
});

test('signing out aborts pending requests, so that no late reply refills the storage', async ({
  app,
  page,
}) => {
  await page.route('**/vehicles?*', () => {});
  const abortedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/vehicles?'),
  );
  await page.reload();
  await app.signOut();

  expect((await abortedRequest).failure().errorText).toBe('net::ERR_ABORTED');
  await expect.poll(() => app.readStoredKeys()).toEqual([]);
});
