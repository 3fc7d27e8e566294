// Tours that reach every screen in every state. Each calls `visitState(name)` once a state shows;
// the screenshot command photographs it, and the accessibility test audits it.
import {
  DEMO_APPLICANT_EMAIL,
  ApiUser,
  createEmail,
  createVin,
  REVIEWER_EMAIL,
} from './api-user.js';
import { DESKTOP_VIEWPORT } from './browser.js';
import { expect } from './fixtures.js';
import { getSpecimen } from './specimens.js';

const TAB_NAMES = { vehicles: 'مركباتي', applications: 'طلباتي', policies: 'وثائقي' };
const LIST_REQUESTS = /:\d+\/(vehicles|applications|policies|notifications|review)\b/;

async function visitTabs(app, visitState, state) {
  for (const [tab, name] of Object.entries(TAB_NAMES)) {
    await app.openTab(name);
    await visitState(`${tab}-${state}`);
  }
}

async function visitAndReturn(app, visitState, buttonName, stateName, returnButtonName = 'رجوع') {
  await app.getButton(buttonName).first().click();
  await visitState(stateName);
  await app.getButton(returnButtonName).last().click();
}

async function tourNewAccount({ app }, visitState) {
  await app.openPath();
  await visitState('welcome');
  await visitAndReturn(app, visitState, 'إشعار الخصوصية', 'privacy-notice');
  await app.pressButton('إنشاء حساب');
  await visitState('sign-in-email');
  const code = await app.requestCode(createEmail());
  await app.pressButton('تأكيد');
  await visitState('sign-in-code-error');
  await app.getField('رمز التحقق').first().fill(code);
  await expect(app.getButton('حفظ ومتابعة')).toBeVisible();
  await visitState('profile-setup');
  await app.fillFields({
    'الاسم الكامل': 'ريم خالد السالم',
    'رقم الهوية أو الإقامة': '٣٠٠٠٠٠١٢٣٤',
    'رقم الجوال': '٠٥٠٠٠٠٠١٢٣',
    'تاريخ الميلاد': '١٥/٠١/١٤٢١',
  });
  await app.pressButton('حفظ ومتابعة');
  await visitState('profile-setup-error');
  await app.fillFields({ 'رقم الهوية أو الإقامة': '١٠٠٠٠٠١٢٣٨' });
  await app.pickFromSheet('المدينة', 'جدة');
  await app.pressButton('حفظ ومتابعة');
  await visitTabs(app, visitState, 'empty');
  await visitAndReturn(app, visitState, 'اطلب تأمينًا', 'wizard-vehicle-empty');
  await app.openTab('طلباتي');
  await visitAndReturn(app, visitState, 'الإشعارات', 'notifications-empty');
}

async function tourVehicles({ app, applicant }, visitState) {
  await app.signIn(applicant.email);
  await app.pressButton('إضافة مركبة');
  await visitState('vehicle-form-empty');
  await visitAndReturn(app, visitState, /^الماركة:/, 'vehicle-form-makes', 'إغلاق');
  await app.pressButton('حفظ المركبة');
  await visitState('vehicle-form-error');
  await app.uploadAndReadDocuments({ kinds: ['registration'] });
  await visitState('vehicle-form-prefilled');
  await visitAndReturn(app, visitState, 'رجوع', 'vehicle-form-unsaved', 'تابع التعديل');
  await app.pressButton('حفظ المركبة');
  await app.openFirstVehicle();
  await app.chooseFiles('الصور، صور المركبة', Array(3).fill(getSpecimen('other-car').path));
  await expect(app.getButton('الصورة ٣ من ٣')).toBeVisible();
  await visitState('vehicle-detail-photos');
  await visitAndReturn(app, visitState, 'الصورة ٢ من ٣', 'photo-viewer');
}

async function tourWizard({ app, applicant, server }, visitState) {
  await applicant.addVehicle({ vin: createVin(), colour: 'أحمر' });
  await applicant.addVehicle();
  await app.signIn(applicant.email);
  await app.openTab('طلباتي');
  await app.pressButton('اطلب تأمينًا');
  await visitState('wizard-vehicle');
  await app.chooseOption('موديل');
  await app.chooseOption('تأمين شامل');
  await visitState('wizard-type');
  await visitAndReturn(app, visitState, /^تاريخ بدء التأمين/, 'wizard-calendar', 'إغلاق');
  await app.pressButton('التالي');
  await visitState('wizard-documents-empty');
  await app.uploadAndReadDocuments({ kinds: ['license', 'registration'] });
  await server.setReaderMode('failing');
  const heldExtraction = new Promise((resolve) => app.page.route('**/extract', resolve));
  await app.uploadDocument('identity');
  const extractionRoute = await heldExtraction;
  await visitState('wizard-documents-loading');
  await extractionRoute.continue();
  await visitState('wizard-documents-error');
  await app.pressButton('التالي');
  await visitState('wizard-review');
  await app.confirmHighlightedFields();
  await app.pressButton('التالي');
  await visitState('wizard-send');
  await app.submitDraft();
  await visitState('wizard-sent');
  await app.pressButton('العودة إلى طلباتي');
  await app.openTab('مركباتي');
  await app.openDocumentsStep();
  await expect(app.getButton('استخدم المستندات المحفوظة')).toBeVisible();
  await visitState('wizard-documents-reuse');
  await app.pressButton('رجوع');
  await visitState('wizard-type-open-application');
  await app.openPath('applications');
  await visitState('applications-draft');
}

async function tourDemoAccount({ app }, visitState) {
  await app.signIn(DEMO_APPLICANT_EMAIL);
  await app.getButton(/ينتهي التأمين/).click();
  await visitState('vehicle-detail');
  await visitAndReturn(app, visitState, 'حذف المركبة', 'vehicle-delete-blocked', 'إغلاق');
  await app.pressButton('رجوع');
  await visitTabs(app, visitState, 'full');
  await visitAndReturn(app, visitState, /تنتهي قريبًا/, 'policy-detail-renewal');
  await app.getButton(/تأمين شامل سارية/).click();
  await visitState('policy-detail');
  await visitAndReturn(app, visitState, 'بطاقة التأمين', 'insurance-card');
  await visitAndReturn(app, visitState, 'بعد الحادث', 'accident-steps');
  await app.pressButton('رجوع');
  await app.openTab('طلباتي');
  await visitAndReturn(app, visitState, /^الإشعارات/, 'notifications-full');
  await visitAndReturn(app, visitState, /مرفوض.*APP-/, 'application-rejected');
  await visitAndReturn(app, visitState, /مقبول.*APP-/, 'application-accepted');
  await app
    .getButton(/قيد المراجعة.*APP-/)
    .first()
    .click();
  await visitState('application-under-review');
  await visitAndReturn(app, visitState, 'عرض رخصة القيادة', 'document-viewer');
}

async function tourAccount({ app }, visitState) {
  await app.signIn(DEMO_APPLICANT_EMAIL);
  await app.openTab('حسابي');
  await visitState('account');
  await visitAndReturn(app, visitState, /^بياناتي الشخصية/, 'profile-details');
  await visitAndReturn(app, visitState, /^الخصوصية/, 'privacy');
  await visitAndReturn(app, visitState, 'حذف حسابي', 'account-deletion');
  await app.pressButton(/^الدعم الفني/);
  await visitState('support');
  await app.fillFields({ الموضوع: 'سؤال', الرسالة: 'متى يصدر القرار؟' });
  await app.pressButton('أرسل الرسالة');
  await visitState('support-sent');
}

async function tourNetworkStates({ app, page }, visitState) {
  const leaveUnanswered = () => {};
  await page.route(LIST_REQUESTS, leaveUnanswered);
  await app.signIn(DEMO_APPLICANT_EMAIL);
  await visitTabs(app, visitState, 'loading');

  const failRequest = (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } });
  await page.route(LIST_REQUESTS, failRequest);
  await page.reload();
  await visitTabs(app, visitState, 'error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.openPath('policies/unknown');
  await visitState('not-found');
  await app.pressButton('رجوع');
  await page.context().setOffline(true);
  await visitTabs(app, visitState, 'offline');
  await app.openTab('مركباتي');
  await visitAndReturn(app, visitState, /موديل/, 'vehicle-detail-offline');
  await app.openDocumentsStep();
  await visitState('wizard-documents-offline');
  await app.advanceToSendStep();
  await visitState('wizard-send-offline');
}

async function tourUnexpectedError({ app, page, applicant, consoleErrors }, visitState) {
  consoleErrors.allowPattern(/TypeError/);
  const malformedPolicy = { id: 'malformed', startDate: '2020-01-01', endDate: '2020-12-31' };
  await page.route('**/policies?*', (route) =>
    route.fulfill({ json: { items: [malformedPolicy] } }),
  );
  await app.signIn(applicant.email);
  await app.openTab('وثائقي');
  await expect(app.getButton('العودة إلى البداية')).toBeVisible();
  await visitState('unexpected-error');
}

async function tourLongestTexts({ app, server, reviewer }, visitState) {
  const applicant = await ApiUser.register(server, {
    fullName:
      'عبدالرحمن بن عبدالعزيز بن عبدالمحسن بن عبداللطيف بن إبراهيم آل عبدالكريم التميمي القحطاني',
  });
  const vehicle = await applicant.addVehicle({
    make: 'مرسيدس بنز مايباخ',
    model: 'جي إل إس 600 فورماتيك الإصدار الليلي الخاص المحدود',
    colour: 'أزرق ليلي لؤلؤي بسقف فضي',
    valueSar: 1_234_567,
  });
  const application = await applicant.submitApplication({
    vehicleId: vehicle.id,
    type: 'comprehensive',
  });
  const coverage = Array.from({ length: 30 }, (_, index) => ({
    item: `تغطية الزجاج الأمامي والخلفي وفتحة السقف وحساسات الأمان، البند ${index + 1}`,
    limitSar: 12_345_678 - index,
  }));
  await reviewer.acceptApplication(application, {
    coverage,
    premiumSar: 987_654,
    policyNumber: `MOTOR/COMPREHENSIVE/2027/${application.reference}`,
  });
  await app.signIn(applicant.email);
  await visitAndReturn(app, visitState, /موديل/, 'vehicle-detail-long');
  await visitTabs(app, visitState, 'long');
  await app.pressButton(/تأمين شامل/);
  await visitState('policy-detail-long');
  await visitAndReturn(app, visitState, 'بطاقة التأمين', 'insurance-card-long');
}

async function tourReviewOnPhone({ app }, visitState) {
  await app.signIn(REVIEWER_EMAIL);
  await visitState('review-queue');
  await app.getButton(/^سارة/).first().click();
  await app.chooseOption('استمارة المركبة');
  await visitState('review-case');
  await app.pressButton('قبول');
  await visitState('review-accept');
  await app.chooseOption('رفض');
  await app.pressButton('رفض الطلب');
  await visitState('review-reject-error');
}

async function tourReviewDesk({ app, page }, visitState) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await app.signIn(REVIEWER_EMAIL);
  await app.getButton(/^سارة/).first().click();
  await expect(app.getByRole('heading', 'سارة')).toBeVisible();
  await app.chooseOption('استمارة المركبة');
  await app.fillAcceptance();
  await visitState('desk');
  await visitAndReturn(app, visitState, 'قبول الطلب وإصدار الوثيقة', 'desk-confirmation', 'إلغاء');
  await app.chooseOption('مرفوض');
  await app
    .getButton(/APP-.*مرفوض/)
    .first()
    .click();
  await visitState('desk-decided');
}

export const SCREEN_TOURS = [
  tourNewAccount,
  tourVehicles,
  tourWizard,
  tourDemoAccount,
  tourAccount,
  tourNetworkStates,
  tourUnexpectedError,
  tourLongestTexts,
  tourReviewOnPhone,
  tourReviewDesk,
];

const MODAL_TRANSITION_MS = 400;

/** Waits for content and for transitions, unless the state is itself a loading one. */
export async function waitUntilSettled(page, stateName) {
  await expect(page.getByRole('main')).toBeVisible();
  if (!stateName.endsWith('-loading'))
    await expect(page.getByRole('progressbar', { name: 'قيد التحميل' })).toHaveCount(0);
  await page.waitForTimeout(MODAL_TRANSITION_MS);
}
