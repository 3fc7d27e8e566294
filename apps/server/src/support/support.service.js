import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { PRODUCT_NAME } from '../common/brand.js';
import { createRequestHashes, findEarlierResult } from '../common/database/idempotency.js';
import { runWithOwnerLock } from '../common/database/lock-owner.js';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { CLOCK, DATABASE, KEYRING, MAILER, SETTINGS } from '../common/injection-tokens.js';
import { JobsService } from '../common/jobs.service.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';

const MAIL_TASK = 'send_ticket_mail';

@Injectable()
@Dependencies(
  DATABASE,
  KEYRING,
  CLOCK,
  SETTINGS,
  MAILER,
  JobsService,
  UsersService,
  RateLimitsService,
)
export class SupportService {
  constructor(database, keyring, clock, settings, mailer, jobs, users, rateLimits) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
    this.settings = settings;
    this.mailer = mailer;
    this.jobs = jobs;
    this.users = users;
    this.rateLimits = rateLimits;
  }

  onModuleInit() {
    this.jobs.registerTask(MAIL_TASK, (payload) => this.#sendTicketMail(payload));
  }

  getContact() {
    return { email: this.settings.supportEmail, phone: this.settings.supportPhone };
  }

  async createTicket(userId, content, idempotencyKey) {
    const requestHashes = createRequestHashes(userId, idempotencyKey, content);
    const isRepeat = await findEarlierResult(this.database('support_tickets'), requestHashes);
    if (!isRepeat) await this.rateLimits.consumePoint('supportTicket', userId);

    return runWithOwnerLock(this.database, userId, async (transaction) => {
      const earlierTicket = await findEarlierResult(transaction('support_tickets'), requestHashes);
      if (earlierTicket) return this.#presentTicket(earlierTicket);

      const id = randomUUID();
      const row = {
        id,
        userId,
        ...this.keyring.encryptColumn(ENCRYPTED_COLUMNS.ticketContent, id, content),
        ...requestHashes,
        createdAt: this.clock.getCurrentTime(),
      };
      await transaction('support_tickets').insert(row);
      await this.jobs.enqueueUserJob(transaction, userId, MAIL_TASK, { ticketId: id });
      return this.#presentTicket(row);
    });
  }

  async listTickets(userId) {
    const rows = await this.database('support_tickets').where({ userId }).orderBy('createdAt');
    return rows.map((row) => this.#presentTicket(row));
  }

  /** The user's text goes only in a plain-text body, never in a header or HTML. */
  async #sendTicketMail({ ticketId }) {
    const row = await this.database('support_tickets').where({ id: ticketId }).first();
    const user = row && (await this.users.findUser(row.userId));
    if (!user) return;

    const { subject, message } = this.#presentTicket(row);
    await this.mailer.sendMail({
      id: ticketId,
      to: this.settings.supportEmail,
      replyTo: user.email,
      subject: `${PRODUCT_NAME}: رسالة دعم ${ticketId.slice(0, 8)}`,
      text: `المرسل: ${user.email}\nالموضوع: ${subject}\n\n${message}`,
    });
  }

  #presentTicket(row) {
    const content = this.keyring.decryptColumn(ENCRYPTED_COLUMNS.ticketContent, row);
    return { id: row.id, userId: row.userId, ...content, createdAt: row.createdAt };
  }
}
