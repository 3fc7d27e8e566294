import { expect, test } from '../support/fixtures.js';

const MAX_TAP_COUNT = 8;

test('a returning user applies in at most 8 taps and types nothing', async ({
  app,
  page,
  applicant,
}) => {
  const earlierApplication = await applicant.submitApplication();
  await app.signIn(applicant.email);
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await app.openDocumentsStep('تأمين شامل');
  await app.pressButton('استخدم المستندات المحفوظة');
  await app.pressButton('التالي');
  await app.submitDraft();

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const { items } = await applicant.sendRequest('GET', '/applications');
  expect(items[0]).toMatchObject({
    type: 'comprehensive',
    applicantData: earlierApplication.applicantData,
  });
});

test("a vehicle's saved registration is read when reused, so another's card warns", async ({
  app,
  applicant,
}) => {
  const vehicle = await applicant.addVehicle({ plateNumber: '77' });
  await applicant.uploadFile(
    'registration',
    applicant.getSpecimen('registration').path,
    vehicle.id,
  );
  await app.signIn(applicant.email);
  await app.openDocumentsStep();
  await app.grantReadingConsent();
  await app.pressButton('استخدم المستندات المحفوظة');
  await app.pressButton('التالي');

  await expect(app.getText('اللوحة في الاستمارة تختلف')).toBeVisible();
});

test('a rejection over the value opens the draft at the value', async ({
  app,
  applicant,
  reviewer,
}) => {
  const application = await applicant.submitApplication({ type: 'comprehensive' });
  await reviewer.rejectApplication(application, 'القيمة التقديرية بعيدة عن سعر السوق.');
  await app.signIn(applicant.email);
  await app.openPath(`applications/${application.id}`);
  await app.pressButton('صحّح وقدّم من جديد');
  await app.fillFields({ 'القيمة التقديرية': '70000' });
  await app.pressButton('التالي');
  await app.advanceToSendStep();
  await app.submitDraft();

  const { items } = await applicant.sendRequest('GET', '/applications');
  expect(items[0].vehicle.valueSar).toBe(70000);
});

test.describe('after a rejection', () => {
  let rejectedApplication;

  test.beforeEach(async ({ app, applicant, reviewer }) => {
    rejectedApplication = await reviewer.rejectApplication(await applicant.submitApplication());
    await app.signIn(applicant.email);
  });

  test('the filled draft shows the reason, and one document can be replaced', async ({
    app,
    applicant,
  }) => {
    await app.openPath(`applications/${rejectedApplication.id}`);
    await app.pressButton('صحّح وقدّم من جديد');
    await expect(
      app.getText(`سبب رفض طلبك السابق: ${rejectedApplication.rejectionReason}`),
    ).toBeVisible();
    await app.pressButton('استبدال، رخصة القيادة');
    await app.uploadAndReadDocuments({ kinds: ['license'] });
    await app.advanceToSendStep();
    await app.submitDraft();

    const [{ documents }] = (await applicant.sendRequest('GET', '/applications')).items;
    expect(documents.license.id).not.toBe(rejectedApplication.documents.license.id);
    expect(documents.identity.id).toBe(rejectedApplication.documents.identity.id);
  });

  test('a deleted vehicle is added again without typing', async ({ app, applicant }) => {
    await applicant.sendRequest('DELETE', `/vehicles/${rejectedApplication.vehicleId}`);
    await app.openPath(`applications/${rejectedApplication.id}`);
    await app.pressButton('أضف المركبة من جديد');
    await app.pressButton('حفظ المركبة');
    await app.pressButton('صحّح وقدّم من جديد');
    await app.advanceToSendStep();

    expect(await app.submitDraft()).not.toBe(rejectedApplication.reference);
  });
});
