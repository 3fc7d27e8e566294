import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@mizalla/rules/constants';
import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError, createFieldError } from '../common/http/api-error.js';
import { CLOCK, DATABASE, KEYRING, MAILER } from '../common/injection-tokens.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { renderMail } from '../common/render-mail.js';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 3;

function renderCodeMail(code) {
  return renderMail({
    title: 'رمز التحقق',
    highlight: code,
    paragraphs: [
      'اكتب هذا الرمز في التطبيق لتسجيل الدخول. يصلح لمرة واحدة خلال عشر دقائق، فلا تشاركه مع أحد.',
      'إن لم تطلب الرمز فتجاهل هذه الرسالة.',
    ],
  });
}

@Injectable()
@Dependencies(DATABASE, KEYRING, CLOCK, MAILER, RateLimitsService)
export class SignInCodesService {
  constructor(database, keyring, clock, mailer, rateLimits) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
    this.mailer = mailer;
    this.rateLimits = rateLimits;
  }

  async sendCode(email, ipAddress) {
    await this.rateLimits.consumePoint('codeSendPerIp', ipAddress);
    await this.rateLimits.consumePoint('codeResend', email);
    await this.rateLimits.consumePoint('codeSend', email);

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    await this.database('sign_in_codes')
      .insert({
        emailHash: this.#hashEmail(email),
        codeHash: this.keyring.computeHash('signInCode', `${email}:${code}`),
        remainingAttemptCount: MAX_ATTEMPT_COUNT,
        expiresAt: new Date(this.clock.getCurrentTime().getTime() + CODE_LIFETIME_MS),
      })
      .onConflict('emailHash')
      .merge();

    try {
      await this.mailer.sendMail({ to: email, ...renderCodeMail(code) });
    } catch (error) {
      await this.deleteCode(email);
      await this.rateLimits.refundPoint('codeSend', email);
      if (error.isRecipientRejected) throw createFieldError(400, 'email', 'email_rejected');
      throw new ApiError(503, 'mail_unavailable', { cause: error });
    }
  }

  /** Throws unless `code` is the address's current code, which it then invalidates. */
  async consumeCode({ email, code }, ipAddress) {
    await this.rateLimits.consumePoint('codeAttemptPerIp', ipAddress);

    // The attempt is spent before the comparison, so parallel guesses cannot exceed the limit.
    const [storedCode] = await this.database('sign_in_codes')
      .where({ emailHash: this.#hashEmail(email) })
      .where('remainingAttemptCount', '>', 0)
      .where('expiresAt', '>', this.clock.getCurrentTime())
      .decrement('remainingAttemptCount')
      .returning(['emailHash', 'codeHash']);
    if (!storedCode) throw createFieldError(400, 'code', 'code_incorrect');
    await this.rateLimits.consumePoint('codeAttempt', email);

    const isCorrect = this.keyring.verifyHash(
      'signInCode',
      `${email}:${code}`,
      storedCode.codeHash,
    );
    const isFirstUse =
      isCorrect && (await this.database('sign_in_codes').where(storedCode).delete()) === 1;
    if (!isFirstUse) throw createFieldError(400, 'code', 'code_incorrect');
    await this.rateLimits.clearCounts(email);
  }

  async deleteCode(email, transaction = this.database) {
    await transaction('sign_in_codes')
      .where({ emailHash: this.#hashEmail(email) })
      .delete();
  }

  async deleteExpiredCodes() {
    await this.database('sign_in_codes')
      .where('expiresAt', '<=', this.clock.getCurrentTime())
      .delete();
  }

  #hashEmail(email) {
    return this.keyring.computeHash('signInEmail', email);
  }
}
