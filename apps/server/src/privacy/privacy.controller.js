import { Bind, Controller, Delete, Dependencies, Get, HttpCode } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { ApplicationsService } from '../applications/applications.service.js';
import { AllowUsers } from '../common/http/access.js';
import { createFileResponse } from '../common/http/file-response.js';
import { Caller } from '../common/http/parameters.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { DataExportService } from './data-export.service.js';

@Controller('me')
@Dependencies(
  UsersService,
  ApplicationsService,
  DataExportService,
  AccountDeletionService,
  RateLimitsService,
)
export class PrivacyController {
  constructor(users, applications, dataExport, accountDeletion, rateLimits) {
    this.users = users;
    this.applications = applications;
    this.dataExport = dataExport;
    this.accountDeletion = accountDeletion;
    this.rateLimits = rateLimits;
  }

  @Get('consents')
  @AllowUsers()
  @Bind(Caller())
  async listConsents(caller) {
    const { readingConsentAt } = await this.users.getUser(caller.id);
    return { readingConsentAt, sharing: await this.applications.listSharingConsents(caller.id) };
  }

  @Get('export')
  @AllowUsers()
  @ApiProduces('application/zip')
  @Bind(Caller())
  async exportData(caller) {
    await this.rateLimits.consumePoint('dataExport', caller.id);
    const stream = await this.dataExport.createArchive(caller.id);
    return createFileResponse({
      stream,
      mimeType: 'application/zip',
      fileName: 'mizalla-data.zip',
    });
  }

  @Delete()
  @HttpCode(204)
  @AllowUsers()
  @Bind(Caller())
  deleteAccount(caller) {
    return this.accountDeletion.deleteAccount(caller.id);
  }
}
