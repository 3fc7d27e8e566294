import { Dependencies, Injectable } from '@nestjs/common';
import Tinypool from 'tinypool';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { InsurersService } from '../insurers/insurers.service.js';

const WORKER_IDLE_TIMEOUT_MS = 10 * 60_000;

@Injectable()
@Dependencies(InsurersService, RateLimitsService)
export class PolicySummariesService {
  // Shaping Arabic text would block other requests for hundreds of milliseconds.
  #workerPool = new Tinypool({
    filename: new URL('summary/render-policy-summary.js', import.meta.url).href,
    name: 'renderPolicySummary',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  constructor(insurers, rateLimits) {
    this.insurers = insurers;
    this.rateLimits = rateLimits;
  }

  async createSummaryFile(policy) {
    await this.rateLimits.consumePoint('policySummary', policy.ownerId);
    const insurerLogo = policy.insurer.logoUrl && (await this.insurers.getLogo(policy.insurerId));
    return {
      bytes: await this.#workerPool.run({ policy, insurerLogo }),
      mimeType: 'application/pdf',
      fileName: `mizalla-policy-${policy.applicationReference}.pdf`,
    };
  }

  async onApplicationShutdown() {
    await this.#workerPool.destroy();
  }
}
