import { parseNationalId } from '@mizalla/rules/person-fields';
import { parsePlate } from '@mizalla/rules/plate';
import { parseApplicationReference } from '@mizalla/rules/reference-fields';
import { parseVin } from '@mizalla/rules/vehicle-fields';
import { Dependencies, Injectable } from '@nestjs/common';
import { countRows } from '../common/database/count-rows.js';
import { fetchPage } from '../common/database/pagination.js';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { DATABASE, KEYRING } from '../common/injection-tokens.js';

// An exact count would grow with the backlog.
const MAX_UNDER_REVIEW_COUNT = 1000;

const QUEUE_ITEM_COLUMNS = [
  'id',
  'reference',
  'ownerId',
  'type',
  'status',
  'requestedStart',
  'submittedAt',
  'decidedAt',
  'vehicle',
  'encryptedApplicant',
];

function getOrdering(status) {
  if (status === 'under_review') return { timeColumn: 'submittedAt', direction: 'asc' };
  return { timeColumn: status ? 'decidedAt' : 'submittedAt', direction: 'desc' };
}

@Injectable()
@Dependencies(DATABASE, KEYRING)
export class ReviewQueueService {
  constructor(database, keyring) {
    this.database = database;
    this.keyring = keyring;
  }

  async listQueue({ q: searchText, status: requestedStatus, ...pageQuery }) {
    const status = requestedStatus ?? (searchText ? null : 'under_review');
    const query = this.database('applications').select(QUEUE_ITEM_COLUMNS);
    if (status) query.where({ status });
    if (searchText) query.where((conditions) => this.#addSearchConditions(conditions, searchText));

    const page = await fetchPage(query, { ...pageQuery, ...getOrdering(status) });
    const items = page.items.map((row) => this.#presentQueueItem(row));
    return { ...page, items, underReviewCount: await this.#countUnderReview() };
  }

  /** Adds a condition per valid parse of `searchText`: ABJ123 is both a reference and a plate. */
  #addSearchConditions(conditions, searchText) {
    const reference = parseApplicationReference(searchText).value;
    const plate = parsePlate(searchText).value;
    const vin = parseVin(searchText).value;
    const nationalId = parseNationalId(searchText).value;

    conditions.whereRaw('false');
    if (reference) conditions.orWhere({ reference });
    if (plate) conditions.orWhere({ plate: plate.plateLetters + plate.plateNumber });
    if (vin) conditions.orWhere({ vin });
    if (nationalId) {
      conditions.orWhereIn(
        'nationalIdHash',
        this.keyring.computeSearchHashes(ENCRYPTED_COLUMNS.applicant, nationalId),
      );
    }
  }

  #countUnderReview() {
    const oldestRows = this.database('applications')
      .select('submittedAt')
      .where({ status: 'under_review' })
      // The order makes the planner use the queue's index instead of scanning the table.
      .orderBy('submittedAt')
      .limit(MAX_UNDER_REVIEW_COUNT);
    return countRows(this.database.from(oldestRows.as('queue')));
  }

  #presentQueueItem(row) {
    const { encryptedApplicant, ...item } = row;
    return {
      ...item,
      applicantName: this.keyring.decryptColumn(ENCRYPTED_COLUMNS.applicant, row).fullName,
    };
  }
}
