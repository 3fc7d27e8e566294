import { Dependencies, Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './http/api-error.js';
import { DATABASE, KEYRING } from './injection-tokens.js';

const HOUR_SECONDS = 60 * 60;

/** `points` requests are allowed per `duration` seconds, for one address, IP or user. */
export const RATE_LIMITS = {
  codeResend: { points: 1, duration: 60 },
  codeSend: { points: 5, duration: HOUR_SECONDS },
  codeAttempt: { points: 10, duration: 24 * HOUR_SECONDS },
  // Carriers put many phones behind one IP address.
  codeSendPerIp: { points: 1000, duration: HOUR_SECONDS },
  codeAttemptPerIp: { points: 3000, duration: HOUR_SECONDS },
  upload: { points: 1000, duration: HOUR_SECONDS },
  extraction: { points: 300, duration: HOUR_SECONDS },
  pdfPreview: { points: 600, duration: HOUR_SECONDS },
  policySummary: { points: 300, duration: HOUR_SECONDS },
  supportTicket: { points: 30, duration: HOUR_SECONDS },
  dataExport: { points: 20, duration: HOUR_SECONDS },
};

@Injectable()
@Dependencies(DATABASE, KEYRING)
export class RateLimitsService {
  constructor(database, keyring) {
    this.database = database;
    this.keyring = keyring;
    const storeOptions = {
      storeClient: database,
      storeType: 'knex',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    };
    this.limiters = Object.fromEntries(
      Object.entries(RATE_LIMITS).map(([name, limit]) => [
        name,
        new RateLimiterPostgres({ ...storeOptions, ...limit, keyPrefix: name }),
      ]),
    );
  }

  /** Throws 429 once `subject` has exceeded the limit. */
  async consumePoint(limitName, subject) {
    try {
      await this.limiters[limitName].consume(this.#hashSubject(subject));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError(429, 'too_many_requests', { retryAfterSeconds });
    }
  }

  async refundPoint(limitName, subject) {
    await this.limiters[limitName].reward(this.#hashSubject(subject));
  }

  async clearCounts(subject, transaction = this.database) {
    const subjectHash = this.#hashSubject(subject);
    const keys = Object.values(this.limiters).map((limiter) => limiter.getKey(subjectHash));
    await transaction('rate_limits').whereIn('key', keys).delete();
  }

  async deleteExpiredCounts() {
    await this.database('rate_limits').where('expire', '<', Date.now()).delete();
  }

  #hashSubject(subject) {
    return this.keyring.computeHash('rateLimit', subject).toString('base64url');
  }
}
