import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.js';
import { SignInCodesService } from '../auth/sign-in-codes.service.js';
import { JobsService } from '../common/jobs.service.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { MediaService } from '../media/media.service.js';

@Injectable()
@Dependencies(JobsService, SessionsService, SignInCodesService, RateLimitsService, MediaService)
export class RetentionService {
  constructor(jobs, sessions, signInCodes, rateLimits, media) {
    this.jobs = jobs;
    this.sessions = sessions;
    this.signInCodes = signInCodes;
    this.rateLimits = rateLimits;
    this.media = media;
  }

  onModuleInit() {
    this.jobs.registerPeriodicTask('delete_expired_records', '*/15 * * * *', () =>
      this.deleteExpiredRecords(),
    );
  }

  async deleteExpiredRecords() {
    await this.sessions.deleteExpiredSessions();
    await this.signInCodes.deleteExpiredCodes();
    await this.rateLimits.deleteExpiredCounts();
    await this.jobs.deleteExhaustedJobs();
    return this.media.deleteAbandonedUploads();
  }
}
