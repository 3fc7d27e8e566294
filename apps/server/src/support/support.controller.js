import { supportTicketSchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { AllowAnyone, AllowUsers } from '../common/http/access.js';
import { Caller, IdempotencyKey, ValidBody } from '../common/http/parameters.js';
import { SupportService } from './support.service.js';

@Controller('support')
@Dependencies(SupportService)
export class SupportController {
  constructor(support) {
    this.support = support;
  }

  @Get('contact')
  @AllowAnyone()
  getContact() {
    return this.support.getContact();
  }

  @Post()
  @AllowUsers()
  @Bind(Caller(), ValidBody(supportTicketSchema), IdempotencyKey())
  createTicket(caller, content, idempotencyKey) {
    return this.support.createTicket(caller.id, content, idempotencyKey);
  }
}
