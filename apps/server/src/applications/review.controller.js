import { acceptanceSchema, rejectionSchema, reviewQueueQuerySchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { AllowReviewers } from '../common/http/access.js';
import { Caller, PathId, ValidBody, ValidQuery } from '../common/http/parameters.js';
import { ApplicationsService } from './applications.service.js';
import { DecisionsService } from './decisions.service.js';
import { ReviewQueueService } from './review-queue.service.js';

@Controller()
@Dependencies(ReviewQueueService, DecisionsService, ApplicationsService)
export class ReviewController {
  constructor(reviewQueue, decisions, applications) {
    this.reviewQueue = reviewQueue;
    this.decisions = decisions;
    this.applications = applications;
  }

  @Get('review/applications')
  @AllowReviewers()
  @Bind(ValidQuery(reviewQueueQuerySchema))
  listQueue(query) {
    return this.reviewQueue.listQueue(query);
  }

  @Post('applications/:id/accept')
  @HttpCode(200)
  @AllowReviewers()
  @Bind(Caller(), PathId(), ValidBody(acceptanceSchema))
  async acceptApplication(caller, applicationId, policyTerms) {
    await this.decisions.acceptApplication(caller.id, applicationId, policyTerms);
    return this.applications.getApplication(caller, applicationId);
  }

  @Post('applications/:id/reject')
  @HttpCode(200)
  @AllowReviewers()
  @Bind(Caller(), PathId(), ValidBody(rejectionSchema))
  async rejectApplication(caller, applicationId, { reason }) {
    await this.decisions.rejectApplication(caller.id, applicationId, reason);
    return this.applications.getApplication(caller, applicationId);
  }
}
