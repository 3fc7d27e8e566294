import { formatDate } from '@mizalla/rules/formatting';
import { ApiUser, createPolicyNumber, REVIEWER_EMAIL } from '../support/api-user.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

let application;

test.beforeEach(async ({ applicant }) => {
  application = await applicant.submitApplication({ type: 'comprehensive' });
});

test('check 9: an acceptance reaches the applicant as a push, a status and a policy', async ({
  app,
  desk,
  applicant,
}) => {
  await app.signIn(applicant.email);
  await expect(app.getByRole('tab', 'طلباتي، إشعار جديد')).toBeVisible();
  await desk.openCase(application.reference);
  await desk.fillAcceptance();
  await desk.pressButton('مركبة بديلة');
  await desk.confirmAcceptance();

  await app.pressButton(/تم قبول طلبك/);
  await expect(app.getText('قبلنا طلبك وصدرت وثيقتك')).toBeVisible();
  await app.pressButton('رجوع');
  await app.openTab('وثائقي');
  const [year, month, day] = application.requestedStart.split('-').map(Number);
  const expectedEndDate = new Date(Date.UTC(year + 1, month - 1, day - 1))
    .toISOString()
    .slice(0, 10);
  await app.pressButton(new RegExp(`تنتهي في ${formatDate(expectedEndDate)}`));
  await expect(app.getText('٢٬٤٥٠ ر.س')).toBeVisible();
  await expect(app.getButton('مركبة بديلة حسب الوثيقة')).toBeVisible();
});

test('check 10: a rejection needs a reason, which the applicant then sees', async ({
  app,
  desk,
  applicant,
}) => {
  await app.signIn(applicant.email);
  await app.openPath(`applications/${application.id}`);
  await desk.openCase(application.reference);
  await desk.chooseOption(/^رفض/);
  await desk.pressButton('رفض الطلب');
  await expect(desk.getField('سبب الرفض')).toHaveAccessibleDescription('هذا الحقل مطلوب.');
  await expect(app.getText('طلبك قيد المراجعة')).toBeVisible();

  await desk.fillFields({ 'سبب الرفض': 'الصورة <b>غير</b> واضحة' });
  await desk.pressButton('رفض الطلب');
  await desk.pressButton('ارفض الطلب');
  await expect(app.getText('السبب: الصورة <b>غير</b> واضحة')).toBeVisible();
});

test('a case is rejected on a phone with a starting reason', async ({ app, applicant }) => {
  await app.signIn(REVIEWER_EMAIL);
  await app.openCase(application.reference);
  await app.pressButton('رفض');
  await app.pickFromSheet('أسباب جاهزة', 'رخصة القيادة منتهية');
  await app.pressButton('رفض الطلب');
  await app.pressButton('ارفض الطلب');

  await expect(app.getText('رفضت الطلب')).toBeVisible();
  const { rejectionReason } = await applicant.sendRequest('GET', `/applications/${application.id}`);
  expect(rejectionReason).toBe('رخصة القيادة منتهية. جدّدها ثم قدّم من جديد.');
});

test.describe('on the desk', () => {
  test.beforeEach(({ desk }) => desk.openCase(application.reference));

  test('the next case opens after a decision, with an empty form', async ({ desk }) => {
    await desk.fillAcceptance();
    await desk.confirmAcceptance();
    await expect(desk.getField('رقم الوثيقة')).toHaveValue('');
    await expect(desk.page).not.toHaveURL(new RegExp(application.id));
  });

  test("a colleague's decision is announced, and the desk moves on", async ({ desk, server }) => {
    await (await ApiUser.registerReviewer(server)).rejectApplication(application);
    await expect(desk.getText('سبقك زميل إلى القرار')).toBeVisible();
    await expect(desk.page).not.toHaveURL(new RegExp(application.id));
  });

  test('of two simultaneous decisions the first stands', async ({
    desk,
    server,
    applicant,
    consoleErrors,
  }) => {
    consoleErrors.allowPattern(FAILED_REQUEST_LOG);
    const colleague = await ApiUser.registerReviewer(server);
    await desk.page.route('**/accept', async (route) => {
      await colleague.rejectApplication(application);
      await route.continue();
    });
    await desk.fillAcceptance();
    const [response] = await Promise.all([
      desk.page.waitForResponse('**/accept'),
      desk.confirmAcceptance(),
    ]);

    expect(response.status()).toBe(409);
    await expect(desk.getText('سبقك زميل إلى القرار')).toBeVisible();
    expect((await applicant.sendRequest('GET', '/policies')).items).toEqual([]);
  });

  test('typed terms are kept while another case is looked at', async ({ desk, applicant }) => {
    const otherApplication = await applicant.submitApplication({
      vehicleId: application.vehicleId,
    });
    await desk.fillAcceptance();
    await desk.openCase(otherApplication.reference);
    await desk.openCase(application.reference);
    await expect(desk.getField('قسط التأمين')).toHaveValue('٢٬٤٥٠');
  });

  test('invalid amounts are refused on their fields', async ({ desk }) => {
    await desk.fillAcceptance({ 'قسط التأمين': '-5', 'مبلغ التحمل': '١٠٫٥' });
    await desk.pressButton('قبول الطلب وإصدار الوثيقة');
    await expect(desk.getField('قسط التأمين')).toHaveAccessibleDescription(/سالبًا/);
    await expect(desk.getField('مبلغ التحمل')).toHaveAccessibleDescription(/دون هللات/);
  });

  test('an acceptance with no coverage rows is refused', async ({ desk }) => {
    await desk.fillAcceptance();
    const rows = desk.getButton(/^تعديل /);
    while ((await rows.count()) > 0) {
      await rows.first().click();
      await desk.pressButton('حذف التغطية');
    }
    await desk.pressButton('قبول الطلب وإصدار الوثيقة');
    await expect(desk.getText('أضف تغطية واحدة على الأقل.')).toBeVisible();
  });

  test('an added coverage row reaches the policy', async ({ desk, applicant }) => {
    await desk.pressButton('إضافة تغطية');
    await desk.fillAcceptance({ 'اسم التغطية': 'كسر الزجاج', 'حد التغطية': '٣٬٠٠٠' });
    await desk.confirmAcceptance();
    await expect(desk.getText('قبلت الطلب')).toBeVisible();
    const [policy] = (await applicant.sendRequest('GET', '/policies')).items;
    expect(policy.coverage.at(-1)).toEqual({ item: 'كسر الزجاج', limitSar: 3000 });
  });

  test('a used policy number is refused, and the form keeps its content', async ({
    desk,
    applicant,
    reviewer,
    consoleErrors,
  }) => {
    consoleErrors.allowPattern(FAILED_REQUEST_LOG);
    const policyNumber = createPolicyNumber();
    await reviewer.acceptApplication(
      await applicant.submitApplication({ vehicleId: application.vehicleId }),
      { policyNumber },
    );
    await desk.fillAcceptance({ 'رقم الوثيقة': policyNumber });
    await desk.confirmAcceptance();

    await expect(desk.getByRole('dialog')).toBeHidden();
    await expect(desk.getField('رقم الوثيقة')).toHaveAccessibleDescription(
      /مستخدم لدى شركة التأمين/,
    );
    await expect(desk.getField('قسط التأمين')).toHaveValue('٢٬٤٥٠');
  });

  test('a case is accepted by keyboard alone', async ({ desk }) => {
    const { keyboard } = desk.page;
    async function tabTo(locator) {
      await expect(async () => {
        await keyboard.press('Tab');
        expect(await locator.evaluate((element) => element === document.activeElement)).toBe(true);
      }).toPass({ intervals: [0], timeout: 20_000 });
    }
    async function activate(locator) {
      await tabTo(locator);
      await keyboard.press('Enter');
    }

    await activate(desk.getButton(/^شركة التأمين:/));
    await activate(desk.getByRole('dialog').getByRole('radio').first());
    await expect(desk.getByRole('dialog')).toBeHidden();
    for (const [label, text] of [
      ['رقم الوثيقة', createPolicyNumber()],
      ['قسط التأمين', '2000'],
      ['مبلغ التحمل', '500'],
    ]) {
      await tabTo(desk.getField(label));
      await keyboard.type(text);
    }
    await activate(desk.getButton('قبول الطلب وإصدار الوثيقة'));
    await activate(desk.getButton('أصدر الوثيقة'));
    await expect(desk.getText('قبلت الطلب')).toBeVisible();
  });

  test('nothing of a case is written to the device', async ({ desk }) => {
    await expect(desk.getByRole('img', 'رخصة القيادة')).toBeVisible();
    await desk.fillAcceptance();
    expect(await desk.countCachedImages()).toBe(0);
    expect(
      (await desk.readStoredKeys()).filter((key) => /getApplication$|Review|Insurers/.test(key)),
    ).toEqual([]);
  });
});
