import { createProfileSchema, readingConsentSchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { AllowUsers } from '../common/http/access.js';
import { Caller, ValidBody } from '../common/http/parameters.js';
import { UsersService } from './users.service.js';

@Controller('me')
@Dependencies(UsersService)
export class UsersController {
  constructor(users) {
    this.users = users;
  }

  @Get()
  @AllowUsers()
  @Bind(Caller())
  getUser(caller) {
    return this.users.getUser(caller.id);
  }

  @Put()
  @AllowUsers()
  @Bind(Caller(), ValidBody(createProfileSchema))
  updateProfile(caller, profile) {
    return this.users.updateProfile(caller.id, profile);
  }

  @Put('reading-consent')
  @AllowUsers()
  @Bind(Caller(), ValidBody(readingConsentSchema))
  setReadingConsent(caller, { granted }) {
    return this.users.setReadingConsent(caller.id, granted);
  }
}
