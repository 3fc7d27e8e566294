import { fileURLToPath } from 'node:url';
import { Dependencies, Injectable } from '@nestjs/common';
import workerpool from 'workerpool';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { InsurersService } from '../insurers/insurers.service.js';

const WORKER_PATH = fileURLToPath(new URL('summary/summary-worker.js', import.meta.url));

@Injectable()
@Dependencies(InsurersService, RateLimitsService)
export class PolicySummariesService {
  // Shaping Arabic text would block other requests for hundreds of milliseconds.
  #workerPool = workerpool.pool(WORKER_PATH, { workerType: 'thread', maxWorkers: 1 });

  constructor(insurers, rateLimits) {
    this.insurers = insurers;
    this.rateLimits = rateLimits;
  }

  async createSummaryFile(policy) {
    await this.rateLimits.consumePoint('policySummary', policy.ownerId);
    const insurerLogo = policy.insurer.logoUrl && (await this.insurers.getLogo(policy.insurerId));
    return {
      bytes: await this.#workerPool.exec('renderPolicySummary', [policy, insurerLogo]),
      mimeType: 'application/pdf',
      fileName: `mizalla-policy-${policy.applicationReference}.pdf`,
    };
  }

  async onApplicationShutdown() {
    await this.#workerPool.terminate();
  }
}
