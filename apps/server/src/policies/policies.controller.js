import { pageQuerySchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { AllowUsers } from '../common/http/access.js';
import { createFileResponse } from '../common/http/file-response.js';
import { Caller, PathId, ValidQuery } from '../common/http/parameters.js';
import { PoliciesService } from './policies.service.js';
import { PolicySummariesService } from './policy-summaries.service.js';

@Controller('policies')
@Dependencies(PoliciesService, PolicySummariesService)
export class PoliciesController {
  constructor(policies, summaries) {
    this.policies = policies;
    this.summaries = summaries;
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
    return createFileResponse(await this.summaries.createSummaryFile(policy));
  }
}
