import { pageQuerySchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { AllowUsers } from '../common/http/access.js';
import { createFileResponse } from '../common/http/file-response.js';
import { Caller, PathId, ValidQuery } from '../common/http/parameters.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { InsurersService } from '../insurers/insurers.service.js';
import { PoliciesService } from './policies.service.js';
import { renderPolicySummary } from './summary/render-policy-summary.js';

@Controller('policies')
@Dependencies(PoliciesService, InsurersService, RateLimitsService)
export class PoliciesController {
  constructor(policies, insurers, rateLimits) {
    this.policies = policies;
    this.insurers = insurers;
    this.rateLimits = rateLimits;
  }

  @Get()
  @AllowUsers()
  @Bind(Caller(), ValidQuery(pageQuerySchema))
  listPolicies(caller, pageQuery) {
    return this.policies.listPolicies(caller.id, pageQuery);
  }

  @Get(':id')
  @AllowUsers()
  @Bind(Caller(), PathId())
  getPolicy(caller, policyId) {
    return this.policies.getPolicy(caller.id, policyId);
  }

  @Get(':id/summary')
  @AllowUsers()
  @ApiProduces('application/pdf')
  @Bind(Caller(), PathId())
  async getSummary(caller, policyId) {
    const policy = await this.policies.getPolicy(caller.id, policyId);
    await this.rateLimits.consumePoint('policySummary', caller.id);
    const insurerLogo = policy.insurer.logoUrl && (await this.insurers.getLogo(policy.insurerId));
    return createFileResponse({
      bytes: await renderPolicySummary(policy, insurerLogo),
      mimeType: 'application/pdf',
      fileName: `mizalla-policy-${policy.applicationReference}.pdf`,
    });
  }
}
