import { Dependencies, Injectable } from '@nestjs/common';
import { SignInCodesService } from '../auth/sign-in-codes.service.js';
import { DATABASE } from '../common/injection-tokens.js';
import { JobsService } from '../common/jobs.service.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';

@Injectable()
@Dependencies(DATABASE, UsersService, SignInCodesService, RateLimitsService, JobsService)
export class AccountDeletionService {
  constructor(database, users, signInCodes, rateLimits, jobs) {
    this.database = database;
    this.users = users;
    this.signInCodes = signInCodes;
    this.rateLimits = rateLimits;
    this.jobs = jobs;
  }

  /** Foreign keys cascade to the user's rows, and a trigger queues the purge of their files. */
  async deleteAccount(userId) {
    const { email } = await this.users.getUser(userId);
    await this.database.transaction(async (transaction) => {
      // The cascades of an owner and of a reviewer reach the same applications in different orders.
      await transaction.raw("select pg_advisory_xact_lock(hashtext('account_deletion'))");
      await transaction('users').where({ id: userId }).delete();
      await this.jobs.deleteUserJobs(transaction, userId);
      await this.signInCodes.deleteCode(email, transaction);
      await this.rateLimits.clearCounts(email, transaction);
      await this.rateLimits.clearCounts(userId, transaction);
    });
  }
}
