import { readFileSync } from 'node:fs';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

const TYPED_CASES = JSON.parse(
  readFileSync(new URL('../../packages/rules/test/typed-input.json', import.meta.url), 'utf8'),
);

/** Submits each case of the labelled fields. Requests are refused, so that the form stays open. */
async function assertTypedCases(app, { labels, submitButton, requestPattern }) {
  const sentBodies = [];
  await app.page.route(requestPattern, (route) => {
    if (route.request().method() === 'GET') return route.continue();
    sentBodies.push(route.request().postDataJSON());
    return route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });

  for (const { field, typed, expect: expected, why } of TYPED_CASES.filter(
    (typedCase) => labels[typedCase.field],
  )) {
    const input = app.getField(labels[field]);
    const originalText = await input.inputValue();
    await input.fill(typed);
    const enteredText = await input.inputValue();
    await app.pressButton(submitButton);

    if (expected === null) await expect(input, why).toHaveAttribute('aria-invalid', 'true');
    else await expect.poll(() => sentBodies.pop()?.[field], why).toBe(expected);
    await expect(input).toHaveValue(enteredText);
    await input.fill(originalText);
  }
}

test.beforeEach(({ consoleErrors }) => consoleErrors.allowPattern(FAILED_REQUEST_LOG));

test('the sign-in form normalises or refuses every typed email', async ({ app }) => {
  await app.openPath('sign-in');
  await assertTypedCases(app, {
    labels: { email: 'البريد الإلكتروني' },
    submitButton: 'أرسل الرمز',
    requestPattern: '**/auth/email-code',
  });
});

test('the profile form normalises or refuses every typed case', async ({ app, applicant }) => {
  await app.signIn(applicant.email);
  await app.openPath('account/details');
  await assertTypedCases(app, {
    labels: {
      fullName: 'الاسم الكامل',
      nationalId: 'رقم الهوية أو الإقامة',
      mobile: 'رقم الجوال',
      birthDate: 'تاريخ الميلاد',
    },
    submitButton: 'حفظ',
    requestPattern: '**/me',
  });
});

test('the vehicle form normalises or refuses every typed case', async ({ app, applicant }) => {
  const { id } = await applicant.addVehicle();
  await app.signIn(applicant.email);
  await app.openPath(`vehicle-form?vehicleId=${id}`);
  await assertTypedCases(app, {
    labels: {
      plateLetters: 'حروف اللوحة',
      plateNumber: 'أرقام اللوحة',
      vin: 'رقم الهيكل',
      sequenceNumber: 'الرقم التسلسلي',
      year: 'سنة الصنع',
      valueSar: 'القيمة التقديرية',
    },
    submitButton: 'حفظ المركبة',
    requestPattern: `**/vehicles/${id}`,
  });
});
