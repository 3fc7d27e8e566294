import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { NotificationDeliveryService } from './notification-delivery.service.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsService } from './notifications.service.js';

@Module({
  imports: [UsersModule],
  controllers: [NotificationsController],
  providers: [NotificationDeliveryService, NotificationsService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
