import { Module } from '@nestjs/common';
import { FileContentsService } from './file-contents.service.js';
import { FileLinksService } from './file-links.service.js';
import { MediaController } from './media.controller.js';
import { MediaService } from './media.service.js';
import { UploadsService } from './uploads.service.js';

@Module({
  controllers: [MediaController],
  providers: [FileContentsService, FileLinksService, MediaService, UploadsService],
  exports: [FileContentsService, MediaService],
})
export class MediaModule {}
