import { Module } from '@nestjs/common';
import { ApplicationsModule } from './applications/applications.module.js';
import { AuthModule } from './auth/auth.module.js';
import { ExtractionsModule } from './extractions/extractions.module.js';
import { HealthModule } from './health/health.module.js';
import { InsurersModule } from './insurers/insurers.module.js';
import { LiveModule } from './live/live.module.js';
import { MediaModule } from './media/media.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PoliciesModule } from './policies/policies.module.js';
import { PrivacyModule } from './privacy/privacy.module.js';
import { SiteModule } from './site/site.module.js';
import { SupportModule } from './support/support.module.js';
import { UsersModule } from './users/users.module.js';
import { VehiclesModule } from './vehicles/vehicles.module.js';

@Module({
  imports: [
    ApplicationsModule,
    AuthModule,
    ExtractionsModule,
    HealthModule,
    InsurersModule,
    LiveModule,
    MediaModule,
    NotificationsModule,
    PoliciesModule,
    PrivacyModule,
    SiteModule,
    SupportModule,
    UsersModule,
    VehiclesModule,
  ],
})
export class AppModule {}
