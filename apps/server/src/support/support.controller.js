import { supportTicketSchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { AllowAnyone, AllowUsers } from '../common/http/access.js';
import { Caller, IdempotencyKey, ValidBody } from '../common/http/parameters.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { SupportService } from './support.service.js';

@Controller('support')
@Dependencies(SupportService, RateLimitsService)
export class SupportController {
  constructor(support, rateLimits) {
    this.support = support;
    this.rateLimits = rateLimits;
  }

  @Get('contact')
  @AllowAnyone()
  getContact() {
    return this.support.getContact();
  }

  @Post()
  @AllowUsers()
  @Bind(Caller(), ValidBody(supportTicketSchema), IdempotencyKey())
  async createTicket(caller, content, idempotencyKey) {
    await this.rateLimits.consumePoint('supportTicket', caller.id);
    return this.support.createTicket(caller.id, content, idempotencyKey);
  }
}
