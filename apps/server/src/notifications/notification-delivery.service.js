import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK, DATABASE, LOGGER, MAILER, PUSH_GATEWAY } from '../common/injection-tokens.js';
import { JobsService } from '../common/jobs.service.js';
import { renderMail } from '../common/render-mail.js';
import { UsersService } from '../users/users.service.js';

const MAIL_TASK = 'send_notification_mail';
const PUSH_TASK = 'send_notification_push';

/** Sends notifications by mail and push, one job per recipient so that retries repeat no other. */
@Injectable()
@Dependencies(DATABASE, CLOCK, MAILER, PUSH_GATEWAY, JobsService, UsersService, LOGGER)
export class NotificationDeliveryService {
  constructor(database, clock, mailer, pushGateway, jobs, users, logger) {
    this.database = database;
    this.clock = clock;
    this.mailer = mailer;
    this.pushGateway = pushGateway;
    this.jobs = jobs;
    this.users = users;
    this.logger = logger;
  }

  onModuleInit() {
    this.jobs.registerTask(MAIL_TASK, (payload) => this.#sendMail(payload));
    if (this.pushGateway) this.jobs.registerTask(PUSH_TASK, (payload) => this.#sendPush(payload));
  }

  async enqueueDelivery(transaction, { id: notificationId, userId, kind }) {
    if (kind !== 'submitted') {
      await this.jobs.enqueueUserJob(transaction, userId, MAIL_TASK, { notificationId });
    }
    if (!this.pushGateway) return;
    for (const sessionId of await this.#queryPhoneSessions(transaction)
      .where({ userId })
      .pluck('id')) {
      await this.jobs.enqueueUserJob(transaction, userId, PUSH_TASK, { notificationId, sessionId });
    }
  }

  async #sendMail({ notificationId }) {
    const notification = await this.database('notifications').where({ id: notificationId }).first();
    const user = notification && (await this.users.findUser(notification.userId));
    if (!user) return;

    const mail = renderMail({ title: notification.title, paragraphs: [notification.body] });
    try {
      await this.mailer.sendMail({ id: notificationId, to: user.email, ...mail });
    } catch (error) {
      if (!error.isRecipientRejected) throw error;
      this.logger.warn({ err: error, notificationId }, 'notification mail refused permanently');
    }
  }

  async #sendPush({ notificationId, sessionId }) {
    const notification = await this.database('notifications').where({ id: notificationId }).first();
    // Read now, not when queued: the user may have signed out of that phone since.
    const session = await this.#queryPhoneSessions(this.database).where({ id: sessionId }).first();
    if (!notification || !session) return;

    const { pushToken, pushPlatform } = session;
    try {
      await this.pushGateway.sendPush({ token: pushToken, platform: pushPlatform, notification });
    } catch (error) {
      if (!error.isRecipientRejected) throw error;
      await this.database('sessions').where({ pushToken }).update({ pushToken: null });
    }
  }

  #queryPhoneSessions(transaction) {
    return transaction('sessions')
      .whereNotNull('pushToken')
      .whereIn('pushPlatform', ['ios', 'android'])
      .where('expiresAt', '>', this.clock.getCurrentTime());
  }
}
