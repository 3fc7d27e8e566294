import { hash } from 'node:crypto';
import { MAX_VEHICLE_PHOTO_COUNT } from '@mizalla/rules/constants';
import { Dependencies, Injectable } from '@nestjs/common';
import { countRows } from '../common/database/count-rows.js';
import { createRequestHashes, findEarlierResult } from '../common/database/idempotency.js';
import { runWithOwnerLock } from '../common/database/lock-owner.js';
import { ApiError, requireFound } from '../common/http/api-error.js';
import { CLOCK, DATABASE } from '../common/injection-tokens.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { FileContentsService } from './file-contents.service.js';
import { presentMediaFile } from './media-file.js';
import { prepareFile } from './prepare-file.js';
import { clearRegistration } from './vehicle-files.js';

export const STORAGE_QUOTA_BYTES = 2_000_000_000;

/** Throws unless the vehicle is the owner's, and the photo limit and storage quota allow a file. */
async function checkCapacity(transaction, ownerId, { kind, vehicleId }) {
  if (vehicleId) {
    requireFound(await transaction('vehicles').where({ id: vehicleId, ownerId }).first('id'));
  }
  if (kind === 'vehicle_photo') {
    const photoCount = await countRows(transaction('media_files').where({ vehicleId, kind }));
    if (photoCount >= MAX_VEHICLE_PHOTO_COUNT) throw new ApiError(422, 'photo_limit_reached');
  }
  const [{ usedBytes }] = await transaction('media_files')
    .where({ ownerId })
    .sum({ usedBytes: 'sizeBytes' });
  if (Number(usedBytes) >= STORAGE_QUOTA_BYTES) throw new ApiError(422, 'storage_quota_exceeded');
}

@Injectable()
@Dependencies(DATABASE, CLOCK, FileContentsService, RateLimitsService)
export class UploadsService {
  constructor(database, clock, fileContents, rateLimits) {
    this.database = database;
    this.clock = clock;
    this.fileContents = fileContents;
    this.rateLimits = rateLimits;
  }

  async uploadFile(ownerId, upload, idempotencyKey) {
    const { kind, vehicleId, bytes } = upload;
    const requestHashes = createRequestHashes(ownerId, idempotencyKey, [
      kind,
      vehicleId,
      hash('sha256', bytes),
    ]);

    // Both checks are repeated under the lock; here they avoid decoding a file that is not needed.
    const earlierFile = await findEarlierResult(this.database('media_files'), requestHashes);
    if (earlierFile) return presentMediaFile(earlierFile);
    await checkCapacity(this.database, ownerId, upload);
    await this.rateLimits.consumePoint('upload', ownerId);

    const prepared = await prepareFile(upload);
    const columns = {
      ownerId,
      vehicleId,
      kind,
      mimeType: prepared.mimeType,
      sizeBytes: prepared.bytes.length,
      pageCount: prepared.pageCount,
      ...requestHashes,
    };
    const file = await this.fileContents.writeContents(prepared, (claimContents) =>
      this.#insertFile(columns, claimContents),
    );
    return presentMediaFile(file);
  }

  #insertFile(columns, claimContents) {
    return runWithOwnerLock(this.database, columns.ownerId, async (transaction) => {
      const earlierFile = await findEarlierResult(transaction('media_files'), columns);
      if (earlierFile) return earlierFile;
      await checkCapacity(transaction, columns.ownerId, columns);
      if (columns.kind === 'registration' && columns.vehicleId) {
        await clearRegistration(transaction, columns.vehicleId);
      }

      const row = {
        ...columns,
        ...(await claimContents(transaction)),
        uploadedAt: this.clock.getCurrentTime(),
      };
      const [file] = await transaction('media_files').insert(row, '*');
      return file;
    });
  }
}
