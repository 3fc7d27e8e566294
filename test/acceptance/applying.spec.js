import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { addDays, getRiyadhDate } from '@mizalla/rules/dates';
import { formatDate } from '@mizalla/rules/formatting';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

const DAY_MS = 86_400_000;

let vehicle;

test.beforeEach(async ({ app, applicant }) => {
  vehicle = await applicant.addVehicle({ valueSar: null });
  await app.signIn(applicant.email);
  await app.openDocumentsStep();
});

test('check 5: after a failed extraction the fields are typed and the application is sent', async ({
  app,
  server,
  applicant,
}) => {
  await app.uploadAndReadDocuments({ kinds: ['registration', 'identity'] });
  await server.setReaderMode('failing');
  await app.uploadDocument('license');

  await expect(app.getDocumentCard('license')).toContainText('تعذّرت قراءة المستند');
  await expect(app.getField('الاسم الكامل')).toHaveValue(/لطيفة/);
  await app.fillFields({ 'تاريخ الانتهاء': '١٨/٠٦/٢٠٤١' });
  await app.advanceToSendStep();
  await app.submitDraft();
  const { items } = await applicant.sendRequest('GET', '/applications');
  expect(items[0].applicantData.license.expiryDate).toBe('2041-06-18');
});

test('check 6: a missing registration disables Submit and is named', async ({ app }) => {
  await app.uploadAndReadDocuments({ kinds: ['license', 'identity'] });
  await app.advanceToSendStep();
  await app.grantSharingConsent();

  await expect(app.getButton('أرسل الطلب')).toBeDisabled();
  await expect(app.getText('تنقصك استمارة المركبة')).toBeVisible();
});

test('without reading consent no document is read', async ({ app, page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await app.uploadDocument('license');

  await expect(app.getField('تاريخ الانتهاء')).toBeEditable();
  expect(requestUrls.filter((url) => url.endsWith('/extract'))).toEqual([]);
});

test('a reading that arrives later keeps what was typed', async ({ app }) => {
  await app.uploadDocument('license');
  await app.fillFields({ 'تاريخ الانتهاء': '1/1/2040' });
  await app.grantReadingConsent();

  await expect(app.getDocumentCard('license')).toContainText('تمت القراءة');
  await expect(app.getDocumentCard('license')).toContainText('٠١/٠١/٢٠٤٠');
});

test('a failed upload is retried three times, and then offers Retry', async ({
  app,
  page,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(FAILED_REQUEST_LOG);
  let attemptCount = 0;
  await page.route('**/media', (route) => {
    attemptCount += 1;
    return route.fulfill({ status: 503, json: {} });
  });
  await app.uploadDocument('license');
  await expect(app.getButton('إعادة المحاولة')).toBeVisible();
  expect(attemptCount).toBe(4);

  await page.unroute('**/media');
  await app.pressButton('إعادة المحاولة');
  await expect(app.getButton('عرض رخصة القيادة')).toBeVisible();
});

test('a PDF opens at full size', async ({ app }) => {
  await app.uploadDocument('license', 'license-05');
  await app.pressButton('عرض رخصة القيادة');
  await expect(app.getByRole('img', 'رخصة القيادة')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a stalled upload can be cancelled', async ({ app, page }) => {
  await page.route('**/media', () => {});
  await app.uploadDocument('license');
  await app.pressButton('إلغاء رفع الملف');
  await expect(app.getButton('الكاميرا، رخصة القيادة')).toBeEnabled();
});

test('a field that the reader missed is prefilled but must be checked', async ({ app, page }) => {
  await page.route('**/extract', async (route) => {
    const extraction = await (await route.fetch()).json();
    delete extraction.fields.nationalId;
    await route.fulfill({ json: extraction });
  });
  await app.uploadAndReadDocuments({ kinds: ['identity'] });
  await app.pressButton('التالي');
  await expect(app.getField('رقم الهوية أو الإقامة')).toHaveAccessibleDescription(/لم يظهر بوضوح/);
});

test('retaking an unread document keeps what was typed', async ({ app, page }) => {
  await app.uploadDocument('license');
  await app.fillFields({ 'تاريخ الانتهاء': '1/1/2040' });
  await app.pressButton('استبدال، رخصة القيادة');
  await Promise.all([page.waitForResponse('**/media'), app.uploadDocument('license')]);
  await expect(app.getButton('استبدال، رخصة القيادة')).toBeVisible();
  await expect(app.getField('تاريخ الانتهاء')).toHaveValue('1/1/2040');
});

test('the draft survives a restart at every step', async ({ app, page }) => {
  await app.uploadAndReadDocuments();
  await page.reload();
  await expect(page.getByText('تمت القراءة')).toHaveCount(DOCUMENT_KINDS.length);
  await app.pressButton('التالي');
  await app.confirmHighlightedFields();
  await expect(app.getText('البيانات مكتملة')).toBeVisible();
  await page.reload();
  await expect(app.getText('البيانات مكتملة')).toBeVisible();
  await app.pressButton('التالي');
  await app.pressButton('إغلاق وحفظ المسودة');

  await app.openPath('applications');
  await app.pressButton(/^أكمل طلبك/);
  expect(await app.submitDraft()).toMatch(/^APP-/);
});

test('the draft can be discarded', async ({ app }) => {
  await app.openPath('applications');
  await app.pressButton('حذف المسودة');
  await app.pressButton('احذف المسودة');
  await expect(app.getText('أكمل طلبك')).toBeHidden();
});

test('starting another application asks before replacing a draft with documents', async ({
  app,
}) => {
  await app.uploadAndReadDocuments({ kinds: ['license'] });
  await app.pressButton('إغلاق وحفظ المسودة');
  await app.pressButton('اطلب تأمينًا');
  await app.pressButton('أكمل المسودة');
  await expect(app.getDocumentCard('license')).toContainText('تمت القراءة');
});

test("the browser's back button goes to the previous step", async ({ app, page }) => {
  await expect(page).toHaveURL(/apply\/documents/);
  await page.goBack();
  await expect(app.getByRole('radio', 'تأمين ضد الغير')).toBeChecked();
});

test('a double tap on Next advances one step', async ({ app, page }) => {
  await app.pressButton('رجوع');
  await app.getButton('التالي').dblclick();
  await app.getButton('التالي').click({ trial: true });
  await expect(page).toHaveURL(/apply\/documents/);
});

test('Space toggles a checkbox', async ({ app }) => {
  const checkbox = app.getByRole('checkbox', 'أوافق على قراءة');
  await checkbox.press('Space');
  await expect(checkbox).toBeChecked();
});

test('the start date is chosen in the calendar', async ({ app }) => {
  const nextMonthStart = `${addDays(`${getRiyadhDate(Date.now()).slice(0, 7)}-01`, 31).slice(0, 7)}-01`;
  await app.pressButton('رجوع');
  await app.pressButton(/^تاريخ بدء التأمين/);
  await app.pressButton('الشهر التالي');
  await app.chooseOption(formatDate(nextMonthStart));
  await expect(app.getButton(`تاريخ بدء التأمين: ${formatDate(nextMonthStart)}`)).toBeVisible();
});

test('comprehensive cover asks for the missing value and saves it on the vehicle', async ({
  app,
  applicant,
}) => {
  await app.uploadAndReadDocuments();
  await app.pressButton('رجوع');
  await app.chooseOption('تأمين شامل');
  await app.pressButton('التالي');
  await expect(app.getField('القيمة التقديرية')).toHaveAccessibleDescription('هذا الحقل مطلوب.');
  await app.fillFields({ 'القيمة التقديرية': '٦٤٬٠٠٠' });
  await app.pressButton('التالي');
  await app.advanceToSendStep();
  await app.submitDraft();

  expect(await applicant.sendRequest('GET', `/vehicles/${vehicle.id}`)).toMatchObject({
    valueSar: 64000,
  });
});

test('an expired licence warns but does not block', async ({ app }) => {
  await app.uploadAndReadDocuments();
  await app.pressButton('التالي');
  await app.confirmHighlightedFields();
  await app.pressButton(/^رخصة القيادة/);
  await app
    .getDocumentCard('license')
    .getByRole('button', { name: 'تعديل تاريخ الانتهاء' })
    .click();
  await app.fillFields({ 'تاريخ الانتهاء': '1/1/2020' });
  await app.pressButton('التالي');

  await expect(app.getText('رخصة القيادة منتهية.')).toBeVisible();
  expect(await app.submitDraft()).toMatch(/^APP-/);
});

test.describe('with a complete draft', () => {
  test.beforeEach(async ({ app }) => {
    await app.uploadAndReadDocuments();
    await app.advanceToSendStep();
  });

  test('check 7: the application is under review, with a reference and a timeline', async ({
    app,
  }) => {
    const reference = await app.submitDraft();
    await app.pressButton('العودة إلى طلباتي');
    await app.pressButton(new RegExp(`تأمين ضد الغير قيد المراجعة ${reference}`));
    await expect(app.getByRole('listitem').first()).toContainText(
      `استلمنا طلبك${formatDate(getRiyadhDate(Date.now()))}`,
    );
  });

  test('check 8: the same vehicle and type cannot be chosen again', async ({ app }) => {
    await app.submitDraft();
    await app.openPath(`vehicles/${vehicle.id}`);
    await app.pressButton('اطلب تأمينًا');

    await expect(app.getByRole('radio', 'تأمين ضد الغير')).toBeDisabled();
    await expect(app.getText('لهذه المركبة طلب من النوع نفسه قيد المراجعة.')).toBeVisible();
  });

  test('check 8: a duplicate sent from another device blocks Submit', async ({
    app,
    applicant,
  }) => {
    await app.grantSharingConsent();
    await applicant.submitApplication({ vehicleId: vehicle.id });

    await expect(app.getText('لهذه المركبة طلب من النوع نفسه قيد المراجعة.')).toBeVisible();
    await expect(app.getButton('أرسل الطلب')).toBeDisabled();
  });

  test.describe('whose reply is lost', () => {
    test.beforeEach(async ({ app, page, consoleErrors }) => {
      consoleErrors.allowPattern(FAILED_REQUEST_LOG);
      const dropReply = async (route) => {
        await route.fetch();
        await route.abort();
      };
      await page.route(/:\d+\/applications$/, dropReply, { times: 1 });
      await app.grantSharingConsent();
      await app.pressButton('أرسل الطلب');
      await expect(app.getText('تعذّر الاتصال بالخادم')).toBeVisible();
    });

    test('sending again ends in one application', async ({ app, applicant }) => {
      await app.pressButton('أرسل الطلب');
      await expect(app.getByRole('heading', 'تم إرسال طلبك')).toBeVisible();
      expect((await applicant.sendRequest('GET', '/applications')).items).toHaveLength(1);
    });

    test('the list shows the application and no draft', async ({ app }) => {
      await app.openPath('applications');
      await expect(app.getButton(/APP-/)).toBeVisible();
      await expect(app.getText('أكمل طلبك')).toBeHidden();
    });
  });

  test('a chosen start date that has passed blocks Submit', async ({ app, page }) => {
    await app.pressButton(/^تعديل مدة التغطية/);
    await app.pickFromSheet('تاريخ بدء التأمين', formatDate(getRiyadhDate(Date.now())));
    await page.clock.install({ time: Date.now() + 2 * DAY_MS });
    await app.openPath('apply/send');

    await expect(app.getText('تاريخ البدء مضى')).toBeVisible();
  });
});
