import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { ExtractionsModule } from '../extractions/extractions.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PoliciesModule } from '../policies/policies.module.js';
import { SupportModule } from '../support/support.module.js';
import { UsersModule } from '../users/users.module.js';
import { VehiclesModule } from '../vehicles/vehicles.module.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { DataExportService } from './data-export.service.js';
import { PrivacyController } from './privacy.controller.js';
import { RetentionService } from './retention.service.js';

@Module({
  imports: [
    ApplicationsModule,
    AuthModule,
    ExtractionsModule,
    MediaModule,
    NotificationsModule,
    PoliciesModule,
    SupportModule,
    UsersModule,
    VehiclesModule,
  ],
  controllers: [PrivacyController],
  providers: [AccountDeletionService, DataExportService, RetentionService],
})
export class PrivacyModule {}
