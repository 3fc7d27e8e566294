import { readFile } from 'node:fs/promises';
import { ApiUser } from '../support/api-user.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

async function openAccountPage(app, applicant, menuItem) {
  await app.signIn(applicant.email);
  await app.openTab('حسابي');
  await app.pressButton(menuItem);
}

test('check 12: a deleted account starts again with no data', async ({
  app,
  server,
  applicant,
}) => {
  await applicant.submitApplication();
  await openAccountPage(app, applicant, 'حذف حسابي');
  await app.pressButton('احذف حسابي نهائيًا');
  await app.pressButton('احذف الحساب');
  await expect(app.getText('حذفنا حسابك')).toBeVisible();
  expect(await app.readStoredKeys()).toEqual([]);

  await app.pressButton('تسجيل الدخول');
  await app.submitCredentials(applicant.email);
  await expect(app.getField('الاسم الكامل')).toHaveValue('');
  const newAccount = await ApiUser.signIn(server, applicant.email);
  expect((await newAccount.sendRequest('GET', '/vehicles')).items).toEqual([]);
  expect((await newAccount.sendRequest('GET', '/applications')).items).toEqual([]);
});

test('deletion warns that an active policy is not cancelled', async ({
  app,
  applicant,
  reviewer,
}) => {
  await reviewer.acceptApplication(await applicant.submitApplication());
  await openAccountPage(app, applicant, 'حذف حسابي');
  await expect(app.getText('حذف الحساب لا يلغيها')).toBeVisible();
});

test('a Hijri birth date shows its conversion and is saved as Gregorian', async ({
  app,
  applicant,
}) => {
  await openAccountPage(app, applicant, /^بياناتي الشخصية/);
  await app.fillFields({ 'تاريخ الميلاد': '15/01/1421' });
  await expect(app.getText('يوافق ٢٠/٠٤/٢٠٠٠ بالميلادي')).toBeVisible();
  await app.pressButton('حفظ');

  await expect(app.getByRole('heading', 'حسابي')).toBeVisible();
  expect(await applicant.sendRequest('GET', '/me')).toMatchObject({ birthDate: '2000-04-20' });
});

test('a city that is not listed can be typed', async ({ app, applicant }) => {
  await openAccountPage(app, applicant, /^بياناتي الشخصية/);
  await app.pickFromSheet('المدينة', 'استخدم', 'تنومة');
  await app.pressButton('حفظ');

  await expect(app.getByRole('heading', 'حسابي')).toBeVisible();
  await expect(app.getText('تنومة')).toBeVisible();
});

test('reading consent can be withdrawn', async ({ app, applicant }) => {
  await applicant.sendRequest('PUT', '/me/reading-consent', { granted: true });
  await openAccountPage(app, applicant, /^الخصوصية/);
  await expect(app.getText('وافقت في')).toBeVisible();
  await app.getByRole('checkbox', 'أوافق على قراءة').click();

  await expect(app.getText('لا توجد موافقة حاليًا')).toBeVisible();
  expect(await applicant.sendRequest('GET', '/me')).toMatchObject({ readingConsentAt: null });
});

test('the data export downloads as a zip', async ({ app, applicant }) => {
  await openAccountPage(app, applicant, /^الخصوصية/);
  const bytes = await readFile(await app.downloadFile(/^تنزيل بياناتي/));
  expect(bytes.toString('latin1', 0, 2)).toBe('PK');
});

test('signing out of all devices ends the other sessions', async ({ app, applicant }) => {
  await openAccountPage(app, applicant, /^الخصوصية/);
  await app.pressButton(/^الخروج من كل الأجهزة/);
  await app.pressButton('سجّل الخروج');

  await expect(app.getButton('إنشاء حساب')).toBeVisible();
  await expect(applicant.sendRequest('GET', '/me')).rejects.toThrow('401');
});

test('a ticket opened from an application is mailed with its reference', async ({
  app,
  server,
  applicant,
}) => {
  const { id, reference } = await applicant.submitApplication();
  await app.signIn(applicant.email);
  await app.openPath(`applications/${id}`);
  await app.pressButton('اسأل الدعم عن هذا الطلب');
  await app.fillFields({ الرسالة: 'متى يصدر القرار؟' });
  await app.pressButton('أرسل الرسالة');

  await expect(app.getText('وصلتنا رسالتك')).toBeVisible();
  await expect
    .poll(() => server.findMessages('support@mizalla.example'))
    .toContainEqual(
      expect.objectContaining({
        replyTo: applicant.email,
        text: expect.stringContaining(reference),
      }),
    );
});

test('a failed ticket keeps its text', async ({ app, page, applicant, consoleErrors }) => {
  consoleErrors.allowPattern(FAILED_REQUEST_LOG);
  await openAccountPage(app, applicant, /^الدعم الفني/);
  await page.route('**/support', (route) => route.fulfill({ status: 503, json: {} }));
  await app.fillFields({ الموضوع: 'سؤال', الرسالة: 'نص الرسالة' });
  await app.pressButton('أرسل الرسالة');

  await expect(app.getText('الخدمة غير متاحة الآن')).toBeVisible();
  await expect(app.getField('الرسالة')).toHaveValue('نص الرسالة');
});

test('an unexpected error shows a screen that leads back to the start', async ({
  app,
  page,
  applicant,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(/TypeError/);
  await page.route('**/policies?*', (route) =>
    route.fulfill({
      json: { items: [{ id: 'malformed', startDate: '2020-01-01', endDate: '2020-12-31' }] },
    }),
  );
  await app.signIn(applicant.email);
  await app.openTab('وثائقي');
  await app.pressButton('العودة إلى البداية');

  await expect(app.getByRole('heading', 'مركباتي')).toBeVisible();
});
