import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

test('filter pills carry counts and filter the list', async ({ app, applicant, reviewer }) => {
  const { vehicleId, reference } = await reviewer.rejectApplication(
    await applicant.submitApplication(),
  );
  await applicant.submitApplication({ vehicleId });
  await app.signIn(applicant.email);
  await app.openTab('طلباتي');

  await expect(app.getByRole('radio')).toHaveText([
    'الكل (٢)',
    'قيد المراجعة (١)',
    'مقبول (٠)',
    'مرفوض (١)',
  ]);
  await app.chooseOption('مرفوض');
  await expect(app.getButton(/APP-/)).toHaveText([new RegExp(reference)]);
});

test('scrolling a long list loads its next page', async ({ app, page, applicant, reviewer }) => {
  const oldest = await reviewer.rejectApplication(await applicant.submitApplication());

  for (let index = 0; index < 21; index += 1) {
    await reviewer.rejectApplication(await applicant.resubmitApplication(oldest));
  }
  await app.signIn(applicant.email);
  await app.openTab('طلباتي');
  await app.getButton(/APP-/).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.getText(oldest.reference).isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
});

test.describe('with two unread notifications', () => {
  test.beforeEach(async ({ app, applicant, reviewer }) => {
    await reviewer.rejectApplication(await applicant.submitApplication());
    await app.signIn(applicant.email);
    await app.openTab('طلباتي، إشعاران جديدان');
    await app.pressButton(/^الإشعارات/);
  });

  test('opening the application clears the badge', async ({ app }) => {
    await app
      .getButton(/غير مقروء/)
      .first()
      .click();
    await expect(app.getText('تعذّر قبول طلبك')).toBeVisible();
    await app.pressButton('رجوع');
    await app.pressButton('رجوع');
    await expect(app.getByRole('tab', /^طلباتي$/)).toBeVisible();
  });

  test('all can be marked read', async ({ app }) => {
    await app.pressButton('تحديد الكل كمقروء');
    await expect(app.getButton(/غير مقروء/)).toHaveCount(0);
  });
});

test('the open screen catches up after the server is killed and restarted', async ({
  app,
  server,
  applicant,
  reviewer,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(FAILED_REQUEST_LOG);
  const application = await applicant.submitApplication();
  await app.signIn(applicant.email);
  await app.openPath(`applications/${application.id}`);
  await expect(app.getText('طلبك قيد المراجعة')).toBeVisible();

  await server.killProcess();
  await expect.soft(app.getText('غير متصل')).toBeVisible();
  await server.startProcess();
  await reviewer.acceptApplication(application);

  await expect(app.getText('قبلنا طلبك')).toBeVisible();
});

test("reload and the browser's back button restore the current screen", async ({
  app,
  page,
  applicant,
}) => {
  await applicant.submitApplication();
  await app.signIn(applicant.email);
  await app.openTab('طلباتي');
  await app.pressButton(/APP-/);
  await app.pressButton('عرض رخصة القيادة');
  await expect(page).toHaveURL(/documents/);

  await page.reload();
  await expect(app.getByRole('img', 'رخصة القيادة')).toBeVisible();
  await page.goBack();
  await expect(app.getText('طلبك قيد المراجعة')).toBeVisible();
  await page.goBack();
  await expect(app.getByRole('heading', 'طلباتي')).toBeVisible();
});
