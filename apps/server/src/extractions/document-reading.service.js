import { aborted } from 'node:util';
import { getRiyadhDate } from '@mizalla/rules/dates';
import { sanitizeExtractedFields } from '@mizalla/rules/document-fields';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { CLOCK, DOCUMENT_READER, LOGGER, SETTINGS } from '../common/injection-tokens.js';
import { FileContentsService } from '../media/file-contents.service.js';
import { UsersService } from '../users/users.service.js';

export const MAX_CONCURRENT_READS = 8;

export function createFailure(error, detectedKind = null) {
  return { status: 'failed', fields: {}, error, detectedKind };
}

function interpretReading({ fields, detectedKind }, { kind, today }) {
  if (!detectedKind) return createFailure('not_a_document');
  if (detectedKind !== kind) return createFailure('wrong_kind', detectedKind);
  const validFields = sanitizeExtractedFields(kind, fields, { today });
  if (Object.keys(validFields).length === 0) return createFailure('unreadable');
  return { status: 'done', fields: validFields, error: null, detectedKind };
}

/** Calls the document reader within the time and concurrency limits. */
@Injectable()
@Dependencies(DOCUMENT_READER, FileContentsService, UsersService, CLOCK, SETTINGS, LOGGER)
export class DocumentReadingService {
  #limitConcurrency = pLimit(MAX_CONCURRENT_READS);

  constructor(reader, fileContents, users, clock, settings, logger) {
    this.reader = reader;
    this.fileContents = fileContents;
    this.users = users;
    this.clock = clock;
    this.settings = settings;
    this.logger = logger;
  }

  /** Returns a done or failed Extraction and never rejects. Time in the queue counts. */
  async readFile(file) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), this.settings.extractionTimeoutMs);
    const timeout = aborted(controller.signal, controller).then(() => createFailure('timeout'));
    // The inner race frees the slot even if the reader ignores the signal.
    const reading = this.#limitConcurrency(() =>
      Promise.race([timeout, this.#callReader(file, controller.signal)]),
    );
    return Promise.race([timeout, reading]).finally(() => clearTimeout(timer));
  }

  async #callReader(file, signal) {
    try {
      signal.throwIfAborted();
      // Consent may have been withdrawn while the file was queued.
      await this.users.requireReadingConsent(file.ownerId);
      const request = {
        kind: file.kind,
        bytes: await this.fileContents.readContents(file),
        mimeType: file.mimeType,
        today: getRiyadhDate(this.clock.getCurrentTime()),
        signal,
      };
      return interpretReading(await this.reader.readDocument(request), request);
    } catch (error) {
      this.logger.warn({ err: error, mediaFileId: file.id }, 'document reading failed');
      return createFailure(signal.aborted ? 'timeout' : 'unreadable');
    }
  }
}
