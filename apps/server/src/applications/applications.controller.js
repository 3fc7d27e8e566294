import {
  applicationsQuerySchema,
  createApplicationSchema,
  reusableDocumentsQuerySchema,
} from '@mizalla/rules/schemas';
import { Bind, Body, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { AllowUsers } from '../common/http/access.js';
import { convertToJsonSchema } from '../common/http/openapi.js';
import { Caller, IdempotencyKey, PathId, ValidQuery } from '../common/http/parameters.js';
import { ApplicationsService } from './applications.service.js';
import { ReusableDocumentsService } from './reusable-documents.service.js';
import { ReviewDetailsService } from './review-details.service.js';
import { SubmissionsService } from './submissions.service.js';

@Controller('applications')
@Dependencies(
  ApplicationsService,
  SubmissionsService,
  ReusableDocumentsService,
  ReviewDetailsService,
)
export class ApplicationsController {
  constructor(applications, submissions, reusableDocuments, reviewDetails) {
    this.applications = applications;
    this.submissions = submissions;
    this.reusableDocuments = reusableDocuments;
    this.reviewDetails = reviewDetails;
  }

  @Post()
  @AllowUsers()
  @ApiBody({ schema: convertToJsonSchema(createApplicationSchema) })
  @Bind(Caller(), Body(), IdempotencyKey())
  async submitApplication(caller, body, idempotencyKey) {
    const applicationId = await this.submissions.submitApplication(caller.id, body, idempotencyKey);
    return this.applications.getApplication(caller, applicationId);
  }

  @Get()
  @AllowUsers()
  @Bind(Caller(), ValidQuery(applicationsQuerySchema))
  listApplications(caller, query) {
    return this.applications.listApplications(caller.id, query);
  }

  @Get('reusable-documents')
  @AllowUsers()
  @Bind(Caller(), ValidQuery(reusableDocumentsQuerySchema))
  findReusableDocuments(caller, { vehicleId }) {
    return this.reusableDocuments.findReusableDocuments(caller.id, vehicleId);
  }

  @Get(':id')
  @AllowUsers()
  @Bind(Caller(), PathId())
  async getApplication(caller, applicationId) {
    const application = await this.applications.getApplication(caller, applicationId);
    if (application.ownerId === caller.id) return application;
    return {
      ...application,
      review: await this.reviewDetails.openForReview(caller.id, application),
    };
  }
}
