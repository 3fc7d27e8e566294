import { Module } from '@nestjs/common';
import { ExtractionsModule } from '../extractions/extractions.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PoliciesModule } from '../policies/policies.module.js';
import { VehiclesModule } from '../vehicles/vehicles.module.js';
import { ApplicationsController } from './applications.controller.js';
import { ApplicationsService } from './applications.service.js';
import { DecisionsService } from './decisions.service.js';
import { ReusableDocumentsService } from './reusable-documents.service.js';
import { ReviewDetailsService } from './review-details.service.js';
import { ReviewQueueService } from './review-queue.service.js';
import { ReviewController } from './review.controller.js';
import { StatusChangesService } from './status-changes.service.js';
import { SubmissionsService } from './submissions.service.js';

@Module({
  imports: [ExtractionsModule, NotificationsModule, PoliciesModule, VehiclesModule],
  controllers: [ApplicationsController, ReviewController],
  providers: [
    ApplicationsService,
    DecisionsService,
    ReusableDocumentsService,
    ReviewDetailsService,
    ReviewQueueService,
    StatusChangesService,
    SubmissionsService,
  ],
  exports: [ApplicationsService],
})
export class ApplicationsModule {}
