import { addDays, getRiyadhDate } from '@mizalla/rules/dates';
import { getDueReminderDays, RENEWAL_REMINDER_DAYS } from '@mizalla/rules/policy-dates';
import { Dependencies, Injectable } from '@nestjs/common';
import { runWithOwnerLock } from '../common/database/lock-owner.js';
import { CLOCK, DATABASE } from '../common/injection-tokens.js';
import { JobsService } from '../common/jobs.service.js';
import { publishLiveMessage } from '../live/live-events.js';
import { NotificationsService } from '../notifications/notifications.service.js';

const BATCH_SIZE = 500;

// Hourly from 09:00 to 20:00 in Riyadh, so that no phone rings at night.
const CRON_PATTERN = '0 6-17 * * *';

/** Excludes policies with this or a later reminder, with later cover, or with an open application. */
function queryUnremindedPolicies(transaction, reminderDays) {
  return transaction('policies').whereRaw(
    `not exists (select from notifications where "policyId" = policies.id and "reminderDays" <= ?)
     and not exists (select from policies later
       where later."vehicleId" = policies."vehicleId" and later."endDate" > policies."endDate")
     and not exists (select from applications
       where "vehicleId" = policies."vehicleId" and status = 'under_review')`,
    [reminderDays],
  );
}

@Injectable()
@Dependencies(DATABASE, CLOCK, JobsService, NotificationsService)
export class RenewalRemindersService {
  constructor(database, clock, jobs, notifications) {
    this.database = database;
    this.clock = clock;
    this.jobs = jobs;
    this.notifications = notifications;
  }

  onModuleInit() {
    this.jobs.registerPeriodicTask('send_renewal_reminders', CRON_PATTERN, () =>
      this.sendDueReminders(),
    );
  }

  async sendDueReminders() {
    const today = getRiyadhDate(this.clock.getCurrentTime());
    let remainingCount = BATCH_SIZE;
    for (let daysLeft = 0; daysLeft <= Math.max(...RENEWAL_REMINDER_DAYS); daysLeft += 1) {
      const endDate = addDays(today, daysLeft);
      const reminderDays = getDueReminderDays({ startDate: today, endDate }, today);
      const policies = await queryUnremindedPolicies(this.database, reminderDays)
        .where({ endDate })
        .select('id', 'ownerId')
        .limit(remainingCount);
      for (const policy of policies) await this.#sendReminder(policy, reminderDays);
      remainingCount -= policies.length;
      if (remainingCount === 0) return { hasMore: true };
    }
    return { hasMore: false };
  }

  #sendReminder({ id, ownerId }, reminderDays) {
    return runWithOwnerLock(this.database, ownerId, async (transaction) => {
      // Checked again under the lock, because another instance may have sent it.
      const policy = await queryUnremindedPolicies(transaction, reminderDays).where({ id }).first();
      if (!policy) return;
      await this.notifications.createNotification(transaction, {
        userId: ownerId,
        kind: 'renewal',
        applicationId: policy.applicationId,
        policyId: id,
        reminderDays,
        textValues: policy,
      });
      await publishLiveMessage(transaction, { userId: ownerId, message: { type: 'notification' } });
    });
  }
}
