import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { Dependencies, Injectable } from '@nestjs/common';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { ApiError, requireFound } from '../common/http/api-error.js';
import { CLOCK, DATABASE, KEYRING, SETTINGS } from '../common/injection-tokens.js';
import { UsersService } from '../users/users.service.js';
import { createFailure, DocumentReadingService } from './document-reading.service.js';

const POLL_INTERVAL_MS = 200;

@Injectable()
@Dependencies(DATABASE, KEYRING, CLOCK, SETTINGS, UsersService, DocumentReadingService)
export class ExtractionsService {
  constructor(database, keyring, clock, settings, users, documentReading) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
    this.settings = settings;
    this.users = users;
    this.documentReading = documentReading;
  }

  async extractFields(ownerId, mediaFileId) {
    const file = requireFound(
      await this.database('media_files').where({ id: mediaFileId, ownerId }).first(),
    );
    await this.users.requireReadingConsent(ownerId);
    if (!DOCUMENT_KINDS.includes(file.kind)) throw new ApiError(422, 'document_kind_mismatch');

    const id = await this.#claimAttempt(mediaFileId);
    if (!id) return this.#waitForResult(mediaFileId);

    const extraction = await this.documentReading.readFile(file);
    const { fields, ...columns } = extraction;
    await this.database('extractions')
      .where({ id })
      .update({
        ...columns,
        ...this.keyring.encryptColumn(ENCRYPTED_COLUMNS.extractedFields, id, fields),
      });
    return extraction;
  }

  /** Returns a Map from media file id to Extraction. */
  async findExtractions(mediaFileIds) {
    const rows = await this.database('extractions').whereRaw('"mediaFileId" = any(?)', [
      mediaFileIds,
    ]);
    return new Map(rows.map((row) => [row.mediaFileId, this.#presentExtraction(row)]));
  }

  /**
   * Returns the id of a new attempt, or null if the file is done or being read on any instance.
   * Each attempt has its own id, so a late result cannot overwrite a newer one.
   */
  async #claimAttempt(mediaFileId) {
    const [attempt] = await this.database('extractions')
      .insert({
        id: randomUUID(),
        mediaFileId,
        status: 'pending',
        encryptedFields: null,
        error: null,
        detectedKind: null,
        createdAt: this.clock.getCurrentTime(),
      })
      .onConflict('mediaFileId')
      .merge()
      .whereRaw(
        `extractions.status = 'failed'
          or (extractions.status = 'pending' and extractions."createdAt" < ?)`,
        [this.#getTimeoutCutoff()],
      )
      .returning('id');
    return attempt?.id ?? null;
  }

  async #waitForResult(mediaFileId) {
    while (true) {
      const extractions = await this.findExtractions([mediaFileId]);
      const extraction = requireFound(extractions.get(mediaFileId));
      if (extraction.status !== 'pending') return extraction;
      await sleep(POLL_INTERVAL_MS);
    }
  }

  #presentExtraction(row) {
    // The instance that started this attempt stopped before recording its result.
    if (row.status === 'pending' && row.createdAt < this.#getTimeoutCutoff()) {
      return createFailure('timeout');
    }
    const fields = this.keyring.decryptColumn(ENCRYPTED_COLUMNS.extractedFields, row) ?? {};
    return { status: row.status, fields, error: row.error, detectedKind: row.detectedKind };
  }

  #getTimeoutCutoff() {
    return new Date(this.clock.getCurrentTime() - this.settings.extractionTimeoutMs);
  }
}
