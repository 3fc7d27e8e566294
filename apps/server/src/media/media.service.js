import { Dependencies, Injectable } from '@nestjs/common';
import { runWithOwnerLock } from '../common/database/lock-owner.js';
import { ApiError, requireFound } from '../common/http/api-error.js';
import { CLOCK, DATABASE } from '../common/injection-tokens.js';
import { clearRegistration } from './vehicle-files.js';

// A draft on the phone refers to its uploads, so they are kept for weeks.
export const ABANDONED_UPLOAD_AGE_MS = 30 * 24 * 60 * 60_000;
const SWEEP_BATCH_SIZE = 1000;

@Injectable()
@Dependencies(DATABASE, CLOCK)
export class MediaService {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  async deleteFile(ownerId, mediaId) {
    await runWithOwnerLock(this.database, ownerId, async (transaction) => {
      const file = requireFound(
        await transaction('media_files').where({ id: mediaId, ownerId }).first(),
      );
      if (file.isSubmitted) throw new ApiError(422, 'media_in_use');
      if (file.kind === 'registration' && file.vehicleId) {
        await clearRegistration(transaction, file.vehicleId);
      }
      await transaction('media_files').where({ id: mediaId }).delete();
    });
  }

  /** Deletes old documents that belong to no application and are no vehicle's registration. */
  async deleteAbandonedUploads() {
    const abandonedIds = this.database('media_files')
      .select('id')
      .whereRaw(`not "isSubmitted" and ("vehicleId" is null or kind in ('license', 'identity'))`)
      .where('uploadedAt', '<', new Date(this.clock.getCurrentTime() - ABANDONED_UPLOAD_AGE_MS))
      .limit(SWEEP_BATCH_SIZE)
      .forUpdate()
      .skipLocked();
    const deletedCount = await this.database('media_files').whereIn('id', abandonedIds).delete();
    return { hasMore: deletedCount === SWEEP_BATCH_SIZE };
  }
}
