import { randomBytes, randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { decryptBytes, encryptBytes, KEY_BYTES } from '../common/encryption/cipher.js';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { ApiError } from '../common/http/api-error.js';
import { DATABASE, FILE_STORE, KEYRING } from '../common/injection-tokens.js';
import { JobsService } from '../common/jobs.service.js';

const PURGE_TASK = 'purge_files';
const PURGE_BATCH_SIZE = 50;

function throwStoreUnavailable(cause) {
  throw new ApiError(503, 'service_unavailable', { cause });
}

/** Writes, reads and purges the encrypted objects behind media_files rows. */
@Injectable()
@Dependencies(DATABASE, KEYRING, FILE_STORE, JobsService)
export class FileContentsService {
  constructor(database, keyring, fileStore, jobs) {
    this.database = database;
    this.keyring = keyring;
    this.fileStore = fileStore;
    this.jobs = jobs;
  }

  onModuleInit() {
    this.jobs.registerPeriodicTask(PURGE_TASK, '* * * * *', () => this.purgeFiles());
  }

  /**
   * Stores the file and its thumbnail under a new file key, then calls `commitRow(claimContents)`.
   * The objects are queued for deletion before they are written, so that no failure or crash leaves
   * an orphan. `claimContents(transaction)` cancels that deletion and returns the row's columns.
   */
  async writeContents({ bytes, thumbnail }, commitRow) {
    const id = randomUUID();
    const fileKey = randomBytes(KEY_BYTES);
    const columns = {
      id,
      storageKey: id,
      thumbnailStorageKey: thumbnail && `${id}-thumbnail`,
      ...this.keyring.encryptColumn(ENCRYPTED_COLUMNS.fileKey, id, fileKey.toString('base64')),
    };
    const storageKeys = [columns.storageKey, columns.thumbnailStorageKey].filter(Boolean);

    const dueAt = this.database.raw("now() + interval '10 minutes'");
    await this.database('file_deletions').insert(
      storageKeys.map((storageKey) => ({ storageKey, dueAt })),
    );
    try {
      await this.#putObject(columns.storageKey, fileKey, bytes);
      if (thumbnail) await this.#putObject(columns.thumbnailStorageKey, fileKey, thumbnail);
      return await commitRow(async (transaction) => {
        await transaction('file_deletions').whereIn('storageKey', storageKeys).delete();
        return columns;
      });
    } finally {
      await this.#purgeUnclaimedObjects(storageKeys);
    }
  }

  /** `storageKey` selects the file itself or its thumbnail. */
  async readContents(file, storageKey = file.storageKey) {
    const fileKey = Buffer.from(
      this.keyring.decryptColumn(ENCRYPTED_COLUMNS.fileKey, file),
      'base64',
    );
    const encrypted = await this.fileStore.getFile(storageKey).catch(throwStoreUnavailable);
    return decryptBytes(fileKey, encrypted, storageKey);
  }

  async purgeFiles() {
    const storageKeys = await this.database('file_deletions')
      .whereRaw('"dueAt" <= now()')
      .whereNotExists(this.database('purge_pauses').whereRaw('"endsAt" > now()'))
      .limit(PURGE_BATCH_SIZE)
      .pluck('storageKey');
    await Promise.all(
      storageKeys.map(async (storageKey) => {
        await this.fileStore.deleteFile(storageKey);
        await this.database('file_deletions').where({ storageKey }).delete();
      }),
    );
    return { hasMore: storageKeys.length === PURGE_BATCH_SIZE };
  }

  #putObject(storageKey, fileKey, bytes) {
    const encrypted = encryptBytes(fileKey, bytes, storageKey);
    return this.fileStore.putFile(storageKey, encrypted).catch(throwStoreUnavailable);
  }

  async #purgeUnclaimedObjects(storageKeys) {
    const unclaimedCount = await this.database('file_deletions')
      .whereIn('storageKey', storageKeys)
      .update({ dueAt: this.database.fn.now() });
    if (unclaimedCount > 0) await this.jobs.triggerPeriodicTask(PURGE_TASK);
  }
}
