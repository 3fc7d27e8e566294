import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { ApiError, requireFound } from '../common/http/api-error.js';
import { renderPdfPage } from '../common/imaging/pdf-renderer.js';
import { CLOCK, DATABASE, KEYRING, SETTINGS } from '../common/injection-tokens.js';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { FileContentsService } from './file-contents.service.js';
import { getFileName, JPEG_MIME_TYPE, PDF_MIME_TYPE } from './file-types.js';

const LINK_LIFETIME_SECONDS = 15 * 60;
const PREVIEW_JPEG_QUALITY = 88;
const MAX_CONCURRENT_PREVIEWS = 2;

function serializeLink(mediaId, { size, page, expires }) {
  return JSON.stringify([mediaId, size, page, expires]);
}

function hasRendition(file, { size, page }) {
  if (size === 'thumb') return file.thumbnailStorageKey !== null;
  return size === 'original' || page <= (file.pageCount ?? 0);
}

/** Issues and redeems signed links, which need no session. */
@Injectable()
@Dependencies(DATABASE, KEYRING, CLOCK, SETTINGS, FileContentsService, RateLimitsService)
export class FileLinksService {
  // A queued preview holds no file in memory and delays no upload or extraction.
  #limitPreviews = pLimit(MAX_CONCURRENT_PREVIEWS);

  constructor(database, keyring, clock, settings, fileContents, rateLimits) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
    this.settings = settings;
    this.fileContents = fileContents;
    this.rateLimits = rateLimits;
  }

  /** A reviewer may open another user's file only once it has been submitted. */
  async createLink(caller, mediaId, { size = 'original', page }) {
    const file = await this.#getFile(mediaId);
    const isVisible =
      file.ownerId === caller.id || (caller.role === 'reviewer' && file.isSubmitted);
    if (!isVisible || !hasRendition(file, { size, page })) throw new ApiError(404, 'not_found');

    const expires = Math.floor(this.clock.getCurrentTime() / 1000) + LINK_LIFETIME_SECONDS;
    const parameters = { size, page: String(page), expires: String(expires) };
    const signature = this.keyring.computeHash('fileLink', serializeLink(mediaId, parameters));
    const query = new URLSearchParams({ ...parameters, signature: signature.toString('hex') });
    return {
      url: `${this.settings.publicUrl}/files/${mediaId}?${query}`,
      expiresAt: new Date(expires * 1000),
    };
  }

  /** Returns `{bytes, mimeType, fileName?}` for the query of a link from createLink. */
  async openLink(mediaId, query) {
    if (!this.#isValidLink(mediaId, query)) throw new ApiError(404, 'not_found');
    const file = await this.#getFile(mediaId);
    if (query.size === 'thumb') {
      const bytes = await this.fileContents.readContents(file, file.thumbnailStorageKey);
      return { bytes, mimeType: JPEG_MIME_TYPE };
    }

    const isPdf = file.mimeType === PDF_MIME_TYPE;
    if (isPdf && query.size === 'preview') {
      await this.rateLimits.consumePoint('pdfPreview', file.ownerId);
      const bytes = await this.#limitPreviews(() => this.#renderPreview(file, Number(query.page)));
      return { bytes, mimeType: JPEG_MIME_TYPE };
    }
    return {
      bytes: await this.fileContents.readContents(file),
      mimeType: file.mimeType,
      fileName: isPdf ? getFileName(file) : undefined,
    };
  }

  async #renderPreview(file, pageNumber) {
    const bytes = await this.fileContents.readContents(file);
    const { image } = await renderPdfPage(bytes, { pageNumber }).catch(() => {
      throw new ApiError(422, 'file_corrupt');
    });
    return image.jpeg({ quality: PREVIEW_JPEG_QUALITY }).toBuffer();
  }

  #isValidLink(mediaId, query) {
    if (!/^[0-9a-f]{64}$/.test(query.signature)) return false;
    const signature = Buffer.from(query.signature, 'hex');
    return (
      this.keyring.verifyHash('fileLink', serializeLink(mediaId, query), signature) &&
      Number(query.expires) * 1000 >= this.clock.getCurrentTime()
    );
  }

  async #getFile(mediaId) {
    return requireFound(await this.database('media_files').where({ id: mediaId }).first());
  }
}
