import { Module } from '@nestjs/common';
import { InsurersModule } from '../insurers/insurers.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PoliciesController } from './policies.controller.js';
import { PoliciesService } from './policies.service.js';
import { PolicySummariesService } from './policy-summaries.service.js';
import { RenewalRemindersService } from './renewal-reminders.service.js';

@Module({
  imports: [InsurersModule, NotificationsModule],
  controllers: [PoliciesController],
  providers: [PoliciesService, PolicySummariesService, RenewalRemindersService],
  exports: [PoliciesService],
})
export class PoliciesModule {}
