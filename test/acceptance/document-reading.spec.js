import { ApiUser } from '../support/api-user.js';
import { expect, test, USES_READER } from '../support/fixtures.js';

const READING_TIMEOUT = { timeout: 45_000 };

async function openWizardAs(app, server, specimenNumber) {
  const applicant = await ApiUser.register(server, { specimenNumber });
  await applicant.addVehicle();
  await server.setReaderMode('built-in');
  await app.signIn(applicant.email);
  await app.openDocumentsStep();
  return applicant;
}

for (const [specimenNumber, description] of [
  ['01', 'screenshots'],
  ['02', "a resident's cards"],
  ['06', 'photos'],
  ['05', 'PDFs'],
]) {
  test(
    `${description} go through the wizard to a decision with no field typed`,
    USES_READER,
    async ({ app, reviewer, server }) => {
      const applicant = await openWizardAs(app, server, specimenNumber);
      await app.uploadAndReadDocuments({ specimenNumber });
      await app.advanceToSendStep();
      await app.submitDraft();
      await app.pressButton('تابع الطلب');

      const [application] = (await applicant.sendRequest('GET', '/applications')).items;
      await reviewer.acceptApplication(application);

      await expect(app.getText('قبلنا طلبك')).toBeVisible();
      expect(application.applicantData.license.expiryDate).toBe(
        applicant.getSpecimen('license').fields.expiryDate,
      );
    },
  );
}

test('a document of the wrong kind is named', USES_READER, async ({ app, server }) => {
  await openWizardAs(app, server, '01');
  await app.grantReadingConsent();
  await app.uploadDocument('identity', 'license-01');
  await expect(app.getDocumentCard('identity')).toContainText(
    'يبدو أن هذه رخصة القيادة',
    READING_TIMEOUT,
  );
});

test(
  'a picture that is no document offers the camera and typing',
  USES_READER,
  async ({ app, server }) => {
    await openWizardAs(app, server, '01');
    await app.grantReadingConsent();
    await app.uploadDocument('license', 'other-car');

    await expect(app.getDocumentCard('license')).toContainText('لم نجد مستندًا', READING_TIMEOUT);
    await expect(app.getButton('الكاميرا، رخصة القيادة')).toBeEnabled();
    await expect(app.getField('تاريخ الانتهاء')).toHaveValue('');
  },
);
