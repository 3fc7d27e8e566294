import { Dependencies, Injectable } from '@nestjs/common';
import { publishLiveMessage } from '../live/live-events.js';
import { NotificationsService } from '../notifications/notifications.service.js';

@Injectable()
@Dependencies(NotificationsService)
export class StatusChangesService {
  constructor(notifications) {
    this.notifications = notifications;
  }

  /** Writes the event, notification and live message for an application row's current status. */
  async recordStatusChange(
    transaction,
    { id, ownerId, reference, status, submittedAt, decidedAt },
  ) {
    await transaction('status_events').insert({
      applicationId: id,
      status,
      at: decidedAt ?? submittedAt,
    });
    await this.notifications.createNotification(transaction, {
      userId: ownerId,
      kind: status === 'under_review' ? 'submitted' : status,
      applicationId: id,
      textValues: { reference },
    });
    const message = { type: 'application', id, status };
    await publishLiveMessage(transaction, { userId: ownerId, includesReviewers: true, message });
  }
}
