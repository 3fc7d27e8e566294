import { expect } from '@playwright/test';
import { createPolicyNumber, readSignInCode } from './api-user.js';
import { getSpecimen } from './specimens.js';

const DOCUMENT_NAMES = {
  license: 'رخصة القيادة',
  registration: 'استمارة المركبة',
  identity: 'الهوية أو الإقامة',
};

/** Drives the app as a user does: by the roles and Arabic names of what is on screen. */
export class AppPage {
  constructor(page, server) {
    Object.assign(this, { page, server });
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getDocumentCard(kind) {
    return this.getByRole('group', DOCUMENT_NAMES[kind]);
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  chooseOption(name) {
    return this.getByRole('radio', name).first().click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  openPath(path = '') {
    return this.page.goto(`${this.server.url}/app/${path}`);
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  async pickFromSheet(label, optionName, searchText) {
    await this.pressButton(new RegExp(`^${label}:`));
    const sheet = this.getByRole('dialog', label);
    if (searchText) await sheet.getByRole('searchbox').fill(searchText);
    await sheet.getByRole('radio', { name: optionName }).first().click();
    await expect(sheet).toBeHidden();
  }

  async chooseFiles(buttonName, files) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Returns the path of the downloaded file. */
  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return download.path();
  }

  readStoredKeys() {
    return this.page.evaluate(() => Object.keys(localStorage));
  }

  countCachedImages() {
    return this.page.evaluate(
      async () => (await (await caches.open('mizalla-thumbnails')).keys()).length,
    );
  }

  /** Waits until the lists and the app's own files are stored, so that it can restart offline. */
  async waitUntilCached() {
    const expectedKeys = ['getVehicles', 'getApplications', 'getPolicies'].map(
      (name) => `mizalla.v1.${name}`,
    );
    await expect.poll(() => this.readStoredKeys()).toEqual(expect.arrayContaining(expectedKeys));
    await this.page.evaluate(async () => {
      await navigator.serviceWorker.ready;
    });
  }

  async requestCode(email) {
    await this.fillFields({ 'البريد الإلكتروني': email });
    await this.pressButton('أرسل الرمز');
    await expect(this.getField('رمز التحقق').first()).toBeFocused();
    return readSignInCode(this.server, email);
  }

  async submitCredentials(email) {
    await this.page.keyboard.insertText(await this.requestCode(email));
    await expect(this.getByRole('heading', 'أدخل رمز التحقق')).toBeHidden();
    await expect(this.getByRole('main')).toBeVisible();
  }

  async signIn(email) {
    await this.openPath('sign-in');
    await this.submitCredentials(email);
  }

  async signOut() {
    await this.openTab('حسابي');
    await this.pressButton('تسجيل الخروج');
    await this.pressButton('سجّل الخروج');
    await expect(this.getButton('إنشاء حساب')).toBeVisible();
  }

  openFirstVehicle() {
    return this.getButton(/موديل/).first().click();
  }

  /** From the Vehicles tab to the wizard's third step. */
  async openDocumentsStep(typeName = 'تأمين ضد الغير') {
    await this.openFirstVehicle();
    await this.pressButton('اطلب تأمينًا');
    await this.chooseOption(typeName);
    await this.pressButton('التالي');
  }

  async grantReadingConsent() {
    const checkbox = this.getByRole('checkbox', 'أوافق على قراءة');
    await checkbox.click();
    await expect(checkbox).toBeChecked();
    await expect(checkbox).toBeEnabled();
  }

  uploadDocument(kind, specimenName = `${kind}-01`) {
    const { path } = getSpecimen(specimenName);
    return this.chooseFiles(
      `${path.endsWith('.pdf') ? 'ملف' : 'الصور'}، ${DOCUMENT_NAMES[kind]}`,
      path,
    );
  }

  async uploadAndReadDocuments({
    specimenNumber = '01',
    kinds = Object.keys(DOCUMENT_NAMES),
  } = {}) {
    await this.grantReadingConsent();
    for (const kind of kinds) await this.uploadDocument(kind, `${kind}-${specimenNumber}`);
    await expect(this.page.getByText('تمت القراءة')).toHaveCount(kinds.length, { timeout: 45_000 });
  }

  async confirmHighlightedFields() {
    await expect(this.getByRole('heading', 'راجع بياناتك')).toBeVisible();
    const confirmButtons = this.getButton(/^صحيح،/);
    while ((await confirmButtons.count()) > 0) await confirmButtons.first().click();
  }

  /** From the wizard's third step to its last. */
  async advanceToSendStep() {
    await this.pressButton('التالي');
    await this.confirmHighlightedFields();
    await this.pressButton('التالي');
  }

  grantSharingConsent() {
    return this.getByRole('checkbox', 'أوافق على مشاركة').click();
  }

  /** Submits from the wizard's last step, and returns the reference. */
  async submitDraft() {
    await this.grantSharingConsent();
    await this.pressButton('أرسل الطلب');
    await expect(this.getByRole('heading', 'تم إرسال طلبك')).toBeVisible();
    return this.getText(/^APP-\w{6}$/).textContent();
  }

  async openCase(reference) {
    await this.getByRole('searchbox').fill(reference);
    await expect(this.getButton(/^(?!نسخ).*APP-/)).toHaveCount(1);
    await this.pressButton(new RegExp(reference));
    await expect(this.getText(new RegExp(`الطلب .${reference}.،`))).toBeVisible();
  }

  async fillAcceptance(overrides) {
    await this.pickFromSheet('شركة التأمين', 'للتأمين');
    await this.fillFields({
      'رقم الوثيقة': createPolicyNumber(),
      'قسط التأمين': '٢٬٤٥٠',
      'مبلغ التحمل': '1,500',
      ...overrides,
    });
  }

  async confirmAcceptance() {
    await this.pressButton('قبول الطلب وإصدار الوثيقة');
    await this.pressButton('أصدر الوثيقة');
  }
}
