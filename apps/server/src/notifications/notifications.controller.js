import { markReadSchema, pageQuerySchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { AllowUsers } from '../common/http/access.js';
import { Caller, ValidBody, ValidQuery } from '../common/http/parameters.js';
import { NotificationsService } from './notifications.service.js';

@Controller('notifications')
@Dependencies(NotificationsService)
export class NotificationsController {
  constructor(notifications) {
    this.notifications = notifications;
  }

  @Get()
  @AllowUsers()
  @Bind(Caller(), ValidQuery(pageQuerySchema))
  listNotifications(caller, pageQuery) {
    return this.notifications.listNotifications(caller.id, pageQuery);
  }

  @Post('read')
  @HttpCode(200)
  @AllowUsers()
  @Bind(Caller(), ValidBody(markReadSchema))
  markNotificationsRead(caller, filter) {
    return this.notifications.markNotificationsRead(caller.id, filter);
  }
}
