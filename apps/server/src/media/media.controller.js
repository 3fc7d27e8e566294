import { mediaLinkQuerySchema, mediaUploadSchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Post, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { z } from 'zod';
import { AllowAnyone, AllowUsers } from '../common/http/access.js';
import { AllowEmbedding, createFileResponse } from '../common/http/file-response.js';
import { convertToJsonSchema } from '../common/http/openapi.js';
import { Caller, IdempotencyKey, PathId, ValidQuery } from '../common/http/parameters.js';
import { FileLinksService } from './file-links.service.js';
import { MediaService } from './media.service.js';
import { readUpload } from './read-upload.js';
import { UploadsService } from './uploads.service.js';

const multipartSchema = mediaUploadSchema.safeExtend({
  file: z.string().meta({ format: 'binary' }),
});

// The values are compared as text, because the signature covers them as they were issued.
const signedLinkQuerySchema = z
  .object({ size: z.string(), page: z.string(), expires: z.string(), signature: z.string() })
  .partial();

@Controller()
@Dependencies(UploadsService, FileLinksService, MediaService)
export class MediaController {
  constructor(uploads, fileLinks, media) {
    this.uploads = uploads;
    this.fileLinks = fileLinks;
    this.media = media;
  }

  @Post('media')
  @AllowUsers()
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: convertToJsonSchema(multipartSchema) })
  @Bind(Caller(), Req(), IdempotencyKey())
  async uploadFile(caller, request, idempotencyKey) {
    return this.uploads.uploadFile(caller.id, await readUpload(request), idempotencyKey);
  }

  @Get('media/:id/link')
  @AllowUsers()
  @Bind(Caller(), PathId(), ValidQuery(mediaLinkQuerySchema))
  createLink(caller, mediaId, query) {
    return this.fileLinks.createLink(caller, mediaId, query);
  }

  @Delete('media/:id')
  @HttpCode(204)
  @AllowUsers()
  @Bind(Caller(), PathId())
  deleteFile(caller, mediaId) {
    return this.media.deleteFile(caller.id, mediaId);
  }

  @Get('files/:id')
  @AllowAnyone()
  @AllowEmbedding()
  @Bind(PathId(), ValidQuery(signedLinkQuerySchema))
  async openLink(mediaId, query) {
    return createFileResponse(await this.fileLinks.openLink(mediaId, query));
  }
}
