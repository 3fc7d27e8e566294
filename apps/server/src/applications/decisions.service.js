import { Dependencies, Injectable } from '@nestjs/common';
import { runWithOwnerLock } from '../common/database/lock-owner.js';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { ApiError, requireFound } from '../common/http/api-error.js';
import { CLOCK, DATABASE, KEYRING } from '../common/injection-tokens.js';
import { PoliciesService } from '../policies/policies.service.js';
import { StatusChangesService } from './status-changes.service.js';

/** The only status transitions: under_review to accepted or rejected. Both are final. */
@Injectable()
@Dependencies(DATABASE, KEYRING, CLOCK, PoliciesService, StatusChangesService)
export class DecisionsService {
  constructor(database, keyring, clock, policies, statusChanges) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
    this.policies = policies;
    this.statusChanges = statusChanges;
  }

  acceptApplication(reviewerId, applicationId, policyTerms) {
    return this.#recordDecision(applicationId, { reviewerId, status: 'accepted' }, policyTerms);
  }

  rejectApplication(reviewerId, applicationId, reason) {
    const reasonColumn = this.keyring.encryptColumn(
      ENCRYPTED_COLUMNS.rejectionReason,
      applicationId,
      reason,
    );
    return this.#recordDecision(applicationId, { reviewerId, status: 'rejected', ...reasonColumn });
  }

  async #recordDecision(id, decision, policyTerms) {
    const { ownerId } = requireFound(
      await this.database('applications').where({ id }).first('ownerId'),
    );
    if (ownerId === decision.reviewerId) throw new ApiError(403, 'own_application');

    await runWithOwnerLock(this.database, ownerId, async (transaction) => {
      const [application] = await transaction('applications')
        .where({ id, status: 'under_review' })
        .update({ ...decision, decidedAt: this.clock.getCurrentTime() }, '*');
      if (!application) {
        const details = await transaction('applications').where({ id }).first('status');
        throw new ApiError(409, 'application_already_decided', { details });
      }
      if (policyTerms) await this.policies.createPolicy(transaction, application, policyTerms);
      await this.statusChanges.recordStatusChange(transaction, application);
    });
  }
}
