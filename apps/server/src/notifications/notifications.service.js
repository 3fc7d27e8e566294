import { Dependencies, Injectable } from '@nestjs/common';
import { countRows } from '../common/database/count-rows.js';
import { fetchPage } from '../common/database/pagination.js';
import { CLOCK, DATABASE } from '../common/injection-tokens.js';
import { NotificationDeliveryService } from './notification-delivery.service.js';
import { buildNotificationText } from './notification-texts.js';

const NOTIFICATION_FIELDS = [
  'id',
  'userId',
  'kind',
  'applicationId',
  'policyId',
  'title',
  'body',
  'readAt',
  'createdAt',
];

@Injectable()
@Dependencies(DATABASE, CLOCK, NotificationDeliveryService)
export class NotificationsService {
  constructor(database, clock, delivery) {
    this.database = database;
    this.clock = clock;
    this.delivery = delivery;
  }

  /** Stores a notification and queues its delivery, both in `transaction`. */
  async createNotification(transaction, { textValues, ...columns }) {
    const row = {
      ...columns,
      ...buildNotificationText(columns.kind, textValues),
      createdAt: this.clock.getCurrentTime(),
    };
    const [notification] = await transaction('notifications').insert(row, ['id', 'userId', 'kind']);
    await this.delivery.enqueueDelivery(transaction, notification);
  }

  async listNotifications(userId, pageQuery) {
    const query = this.database('notifications').where({ userId }).select(NOTIFICATION_FIELDS);
    const page = await fetchPage(query, { ...pageQuery, timeColumn: 'createdAt' });
    return { ...page, unreadCount: await countRows(this.#queryUnread(userId)) };
  }

  async markNotificationsRead(userId, { applicationId }) {
    const query = this.#queryUnread(userId);
    if (applicationId) query.where({ applicationId });
    await query.update({ readAt: this.clock.getCurrentTime() });
    return { unreadCount: await countRows(this.#queryUnread(userId)) };
  }

  #queryUnread(userId) {
    return this.database('notifications').where({ userId, readAt: null });
  }
}
