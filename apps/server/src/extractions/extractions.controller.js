import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { AllowUsers } from '../common/http/access.js';
import { Caller, PathId } from '../common/http/parameters.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { ExtractionsService } from './extractions.service.js';

@Controller()
@Dependencies(ExtractionsService, RateLimitsService)
export class ExtractionsController {
  constructor(extractions, rateLimits) {
    this.extractions = extractions;
    this.rateLimits = rateLimits;
  }

  @Post('media/:id/extract')
  @HttpCode(200)
  @AllowUsers()
  @Bind(Caller(), PathId())
  async extractFields(caller, mediaId) {
    await this.rateLimits.consumePoint('extraction', caller.id);
    return this.extractions.extractFields(caller.id, mediaId);
  }
}
