import { readFile } from 'node:fs/promises';
import { addDays, getRiyadhDate } from '@mizalla/rules/dates';
import { DEMO_APPLICANT_EMAIL } from '../support/api-user.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

test('policies are listed as active, upcoming, expired', async ({ app }) => {
  await app.signIn(DEMO_APPLICANT_EMAIL);
  await app.openTab('وثائقي');
  await expect(app.getButton(/موديل/)).toHaveText([
    /تنتهي قريبًا.*المتبقي .. يومًا/,
    /سارية/,
    /لم تبدأ بعد/,
    /منتهية/,
  ]);
});

test.describe('a comprehensive policy in its last weeks', () => {
  test.use({ serviceWorkers: 'allow' });

  let policy;

  test.beforeEach(async ({ app, server, applicant, reviewer }) => {
    const requestedStart = addDays(getRiyadhDate(Date.now()), -345);
    await server.setCurrentTime(`${requestedStart}T09:00:00Z`);
    const { policyId } = await reviewer.acceptApplication(
      await applicant.submitApplication({ type: 'comprehensive', requestedStart }),
    );
    await server.setCurrentTime(null);
    policy = await applicant.sendRequest('GET', `/policies/${policyId}`);
    await app.signIn(applicant.email);
    await app.waitUntilCached();
  });

  test("is active on its last day, and expires at Riyadh's midnight without the network", async ({
    app,
    page,
    context,
    consoleErrors,
  }) => {
    consoleErrors.allowPattern(FAILED_REQUEST_LOG);
    await page.clock.install({ time: `${policy.endDate}T20:55:00Z` });
    await context.setOffline(true);
    await app.openPath('policies');
    await expect(app.getButton(/موديل/)).toContainText('تنتهي اليوم');

    await page.clock.fastForward('06:00');
    await expect(app.getButton(/موديل/)).toContainText('منتهية');
  });

  test('shows its card and accident steps offline, though never opened before', async ({
    app,
    context,
    consoleErrors,
  }) => {
    consoleErrors.allowPattern(FAILED_REQUEST_LOG);
    await context.setOffline(true);
    await app.openPath('policies');
    await app.pressButton(/موديل/);
    await app.pressButton('بطاقة التأمين');
    await expect(app.getText('الوثيقة سارية')).toBeVisible();
    await expect(app.getText(policy.policyNumber)).toBeVisible();

    await app.pressButton('رجوع');
    await app.pressButton('بعد الحادث');
    await expect(app.getButton(/نجم .١٩٩٠٣٣/)).toBeVisible();
  });

  test('is renewed from its reminder, starting the day after its end', async ({
    app,
    applicant,
  }) => {
    await app.openPath('notifications');
    await app.pressButton(/تنتهي/);
    await app.pressButton('جدّد الوثيقة');
    await app.pressButton('التالي');
    await expect(app.getDocumentCard('identity')).toContainText('محفوظة');
    await app.advanceToSendStep();
    await app.submitDraft();

    const [renewal] = (await applicant.sendRequest('GET', '/applications')).items;
    expect(renewal).toMatchObject({
      type: 'comprehensive',
      requestedStart: addDays(policy.endDate, 1),
    });
  });

  test('offers no renewal 90 days before its end', async ({ app, page }) => {
    await page.clock.install({ time: `${addDays(policy.endDate, -90)}T09:00:00Z` });
    await app.openPath(`policies/${policy.id}`);
    await expect(app.getText('المتبقي ٩٠ يومًا')).toBeVisible();
    await expect(app.getButton('جدّد الوثيقة')).toBeHidden();
  });

  test.describe('on its page', () => {
    test.beforeEach(({ app }) => app.openPath(`policies/${policy.id}`));

    test('the shared sum insured is stated once', async ({ app, page }) => {
      await expect(app.getButton(/ضمن القيمة التأمينية/)).toHaveCount(4);
      await expect(page.getByText('٨٥٬٠٠٠ ر.س')).toHaveCount(1);
    });

    test('a coverage item opens its explanation', async ({ app }) => {
      await app.pressButton('السحب والتخزين حسب الوثيقة');
      await expect(app.getText('نقل مركبتك وحفظها بعد الحادث.')).toBeVisible();
    });

    test("the deductible's example uses the policy's figures", async ({ app }) => {
      await expect(app.getByRole('main')).toContainText(
        'تدفع أنت١٬٥٠٠ ر.ستدفع شركة التأمين٣٬٥٠٠ ر.س',
      );
    });

    test('the number can be copied', async ({ app, page, context }) => {
      await context.grantPermissions(['clipboard-read', 'clipboard-write']);
      await app.pressButton(/^نسخ رقم الوثيقة/);
      await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toBe(policy.policyNumber);
    });

    test('the summary downloads as a PDF', async ({ app }) => {
      const bytes = await readFile(await app.downloadFile(/^ملخص الوثيقة/));
      expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
    });
  });
});
