import { convertToArabicDigits } from '@mizalla/rules/text';
import { ApiUser, createEmail } from '../support/api-user.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

async function fillProfile(app, overrides) {
  await app.fillFields({
    'الاسم الكامل': 'ريم خالد السالم',
    'رقم الهوية أو الإقامة': '١٠٠٠٠٠١٢٣٨',
    'رقم الجوال': '+966 55 000 0123',
    'تاريخ الميلاد': '١٥/٠٣/١٩٩٠',
    ...overrides,
  });
  await app.pickFromSheet('المدينة', 'جدة', 'jed');
}

test('check 1: a new account completes its profile and sees three empty tabs', async ({ app }) => {
  await app.openPath();
  await app.pressButton('إنشاء حساب');
  await app.submitCredentials(createEmail());
  await fillProfile(app);
  await app.pressButton('حفظ ومتابعة');

  await expect(app.getText('لا توجد مركبات بعد')).toBeVisible();
  await app.openTab('طلباتي');
  await expect(app.getText('لا توجد طلبات بعد')).toBeVisible();
  await app.openTab('وثائقي');
  await expect(app.getText('لا توجد وثائق بعد')).toBeVisible();
});

test('check 2: a national ID that starts with 3 blocks saving', async ({ app, page }) => {
  await app.signIn(createEmail());
  await fillProfile(app, { 'رقم الهوية أو الإقامة': '3000001234' });
  await app.pressButton('حفظ ومتابعة');

  await expect(app.getField('رقم الهوية أو الإقامة')).toHaveAccessibleDescription(
    /يبدأ رقم الهوية/,
  );
  await page.reload();
  await expect(app.getByRole('heading', 'أكمل بياناتك')).toBeVisible();
});

test('the code can be typed key by key in Arabic digits', async ({ app, page, applicant }) => {
  await app.openPath('sign-in');
  const code = await app.requestCode(applicant.email);
  await page.keyboard.type(convertToArabicDigits(code));

  await expect(app.getByRole('heading', 'مركباتي')).toBeVisible();
});

test('a wrong code gets a field error, and the right one still works', async ({
  app,
  page,
  applicant,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(FAILED_REQUEST_LOG);
  await app.openPath('sign-in');
  const code = await app.requestCode(applicant.email);
  await page.keyboard.insertText(code === '000000' ? '111111' : '000000');
  await expect(app.getText('الرمز غير صحيح')).toBeVisible();

  await page.keyboard.insertText(`\u202A${code.slice(0, 3)} ${code.slice(3)}\u202C`);
  await expect(app.getByRole('heading', 'مركباتي')).toBeVisible();
});

test('an unreachable server keeps the email and invites a retry', async ({
  app,
  page,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(FAILED_REQUEST_LOG);
  await page.route('**/auth/email-code', (route) => route.abort());
  await app.openPath('sign-in');
  await app.fillFields({ 'البريد الإلكتروني': 'reem@example.com' });
  await app.pressButton('أرسل الرمز');

  await expect(app.getText('تعذّر الاتصال بالخادم')).toBeVisible();
  await expect(app.getField('البريد الإلكتروني')).toHaveValue('reem@example.com');
});

test.describe('when the session ends during an application', () => {
  test.beforeEach(async ({ app, applicant, consoleErrors }) => {
    consoleErrors.allowPattern(FAILED_REQUEST_LOG);
    await applicant.addVehicle();
    await app.signIn(applicant.email);
    await app.openDocumentsStep();
    await app.uploadAndReadDocuments({ kinds: ['license'] });
    await applicant.sendRequest('POST', '/auth/sign-out-all');
    await expect(app.getText('انتهت جلستك')).toBeVisible();
  });

  test('the same person returns to their draft', async ({ app, applicant }) => {
    await app.submitCredentials(applicant.email);
    await expect(app.getDocumentCard('license')).toContainText('تمت القراءة');
  });

  test('another person does not get the draft', async ({ app, server }) => {
    await app.submitCredentials((await ApiUser.register(server)).email);
    await app.openTab('طلباتي');
    await expect(app.getText('لا توجد طلبات بعد')).toBeVisible();
    await expect(app.getText('أكمل طلبك')).toBeHidden();
  });
});
