import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError, requireFound } from '../common/http/api-error.js';
import { renderPdfPage } from '../common/imaging/pdf-renderer.js';
import { CLOCK, DATABASE, KEYRING, SETTINGS } from '../common/injection-tokens.js';
import { FileContentsService } from './file-contents.service.js';
import { getFileName, JPEG_MIME_TYPE, PDF_MIME_TYPE } from './media-file.js';

const LINK_LIFETIME_SECONDS = 15 * 60;
const PREVIEW_JPEG_QUALITY = 88;

function serializeLink(mediaId, { size, page, expires }) {
  return JSON.stringify([mediaId, size, page, expires]);
}

function hasRendition(file, { size, page }) {
  if (size === 'thumb') return file.thumbnailStorageKey !== null;
  return size === 'original' || page <= (file.pageCount ?? 0);
}

/** Issues and redeems signed links, which need no session. */
@Injectable()
@Dependencies(DATABASE, KEYRING, CLOCK, SETTINGS, FileContentsService)
export class FileLinksService {
  constructor(database, keyring, clock, settings, fileContents) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
    this.settings = settings;
    this.fileContents = fileContents;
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

    const bytes = await this.fileContents.readContents(file);
    if (file.mimeType !== PDF_MIME_TYPE) return { bytes, mimeType: file.mimeType };
    if (query.size === 'original') {
      return { bytes, mimeType: PDF_MIME_TYPE, fileName: getFileName(file) };
    }

    const { image } = await renderPdfPage(bytes, { pageNumber: Number(query.page) }).catch(() => {
      throw new ApiError(422, 'file_corrupt');
    });
    return {
      bytes: await image.jpeg({ quality: PREVIEW_JPEG_QUALITY }).toBuffer(),
      mimeType: JPEG_MIME_TYPE,
    };
  }

  #isValidLink(mediaId, query) {
    if (!/^[0-9a-f]{64}$/.test(query.signature)) {
      return false;
    }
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
