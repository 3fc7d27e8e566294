import { APPLICATION_STATUSES } from '@mizalla/rules/constants';
import { Dependencies, Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit/object';
import { fetchPage } from '../common/database/pagination.js';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { requireFound } from '../common/http/api-error.js';
import { DATABASE, KEYRING } from '../common/injection-tokens.js';
import { MEDIA_FILE_FIELDS, presentMediaFile } from '../media/media-file.js';

const APPLICATION_FIELDS = [
  'id',
  'reference',
  'ownerId',
  'vehicleId',
  'type',
  'requestedStart',
  'status',
  'consentAt',
  'reviewerId',
  'submittedAt',
  'decidedAt',
  'policyId',
  'vehicle',
];

const POLICY_ID_SQL =
  '(select id from policies where "applicationId" = applications.id) as "policyId"';

@Injectable()
@Dependencies(DATABASE, KEYRING)
export class ApplicationsService {
  constructor(database, keyring) {
    this.database = database;
    this.keyring = keyring;
  }

  async listApplications(ownerId, { status, vehicleId, ...pageQuery }) {
    const scope = vehicleId ? { ownerId, vehicleId } : { ownerId };
    const query = this.#queryApplications().where(status ? { ...scope, status } : scope);
    const page = await fetchPage(query, { ...pageQuery, timeColumn: 'submittedAt' });
    return {
      ...page,
      items: await this.#presentApplications(page.items),
      counts: await this.#countByStatus(scope),
    };
  }

  /** An application is visible to its owner and to reviewers. */
  async getApplication(caller, applicationId) {
    const query = this.#queryApplications().where({ id: applicationId });
    if (caller.role !== 'reviewer') query.where({ ownerId: caller.id });
    const [application] = await this.#presentApplications([requireFound(await query.first())]);
    return application;
  }

  listSharingConsents(ownerId) {
    return this.database('applications')
      .where({ ownerId })
      .select('id as applicationId', 'reference', 'consentAt')
      .orderBy('submittedAt', 'desc');
  }

  #queryApplications() {
    return this.database('applications').select('*', this.database.raw(POLICY_ID_SQL));
  }

  async #countByStatus(scope) {
    const rows = await this.database('applications')
      .where(scope)
      .select('status')
      .count()
      .groupBy('status');
    const counts = Object.fromEntries(
      ['all', ...APPLICATION_STATUSES].map((status) => [status, 0]),
    );
    for (const { status, count } of rows) {
      counts[status] = Number(count);
      counts.all += Number(count);
    }
    return counts;
  }

  async #presentApplications(rows) {
    const applicationIds = rows.map((row) => row.id);
    const documents = await this.database('application_documents')
      .join('media_files', 'media_files.id', 'mediaFileId')
      .whereRaw('"applicationId" = any(?)', [applicationIds])
      .select('applicationId', ...MEDIA_FILE_FIELDS)
      .orderBy('kind');
    const events = await this.database('status_events')
      .whereRaw('"applicationId" = any(?)', [applicationIds])
      .orderBy('status');

    return rows.map((row) => {
      const belongsToRow = ({ applicationId }) => applicationId === row.id;
      return this.#presentApplication(
        row,
        documents.filter(belongsToRow),
        events.filter(belongsToRow),
      );
    });
  }

  #presentApplication(row, documents, events) {
    const rejectionReason = this.keyring.decryptColumn(ENCRYPTED_COLUMNS.rejectionReason, row);
    return {
      ...pick(row, APPLICATION_FIELDS),
      applicant: this.keyring.decryptColumn(ENCRYPTED_COLUMNS.applicant, row),
      applicantData: this.keyring.decryptColumn(ENCRYPTED_COLUMNS.applicantData, row),
      rejectionReason,
      documents: Object.fromEntries(documents.map((file) => [file.kind, presentMediaFile(file)])),
      events: events
        // A decision may have committed between the two queries.
        .filter(({ status }) => status === 'under_review' || status === row.status)
        .map((event) => ({ ...event, note: event.status === 'rejected' ? rejectionReason : null })),
    };
  }
}
