import { getRiyadhDate } from '@mizalla/rules/dates';
import { getPolicyEndDate, sortPolicies } from '@mizalla/rules/policy-dates';
import { Dependencies, Injectable } from '@nestjs/common';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { createFieldError, requireFound } from '../common/http/api-error.js';
import { CLOCK, DATABASE, KEYRING } from '../common/injection-tokens.js';
import { InsurersService } from '../insurers/insurers.service.js';

@Injectable()
@Dependencies(DATABASE, KEYRING, CLOCK, InsurersService)
export class PoliciesService {
  constructor(database, keyring, clock, insurers) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
    this.insurers = insurers;
  }

  async createPolicy(transaction, application, terms) {
    try {
      await transaction('policies').insert({
        ...terms,
        // pg would send a JavaScript array as a PostgreSQL array, not as JSON.
        coverage: JSON.stringify(terms.coverage),
        applicationId: application.id,
        ownerId: application.ownerId,
        vehicleId: application.vehicleId,
        type: application.type,
        startDate: application.requestedStart,
        endDate: getPolicyEndDate(application.requestedStart),
      });
    } catch (error) {
      if (error.constraint === 'policies_insurer') {
        throw createFieldError(400, 'insurerId', 'insurer_unknown');
      }
      if (error.constraint === 'policies_number_per_insurer') {
        throw createFieldError(409, 'policyNumber', 'policy_number_duplicate');
      }
      throw error;
    }
  }

  /** The order depends on today's date, so it comes from sortPolicies, which the app shares. */
  async listPolicies(ownerId, { limit, cursor }) {
    const policyDates = await this.database('policies')
      .where({ ownerId })
      .select('id', 'startDate', 'endDate')
      .orderBy('id');
    const today = getRiyadhDate(this.clock.getCurrentTime());
    const sortedIds = sortPolicies(policyDates, today).map((policy) => policy.id);

    const startIndex = cursor ? sortedIds.indexOf(cursor) : 0;
    if (startIndex === -1) throw createFieldError(400, 'cursor', 'invalid_value');
    const items = await this.#loadPolicies(
      ownerId,
      sortedIds.slice(startIndex, startIndex + limit),
    );
    return { items, nextCursor: sortedIds[startIndex + limit] ?? null };
  }

  async getPolicy(ownerId, policyId) {
    const [policy] = await this.#loadPolicies(ownerId, [policyId]);
    return requireFound(policy);
  }

  /** Returns Policies in the order of `policyIds`. */
  async #loadPolicies(ownerId, policyIds) {
    const rows = await this.database('policies')
      .join('applications', 'applications.id', 'policies.applicationId')
      .where('policies.ownerId', ownerId)
      .whereRaw('policies.id = any(?)', [policyIds])
      .orderByRaw('array_position(?, policies.id)', [policyIds])
      .select('policies.*', 'reference as applicationReference', 'vehicle', 'encryptedApplicant');
    const insurers = await this.insurers.findInsurers(rows.map((row) => row.insurerId));

    return rows.map(({ encryptedApplicant, ...policy }) => {
      const application = { id: policy.applicationId, encryptedApplicant };
      const applicant = this.keyring.decryptColumn(ENCRYPTED_COLUMNS.applicant, application);
      return { ...policy, holderName: applicant.fullName, insurer: insurers.get(policy.insurerId) };
    });
  }
}
