import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { UsersModule } from '../users/users.module.js';
import { DocumentReadingService } from './document-reading.service.js';
import { ExtractionsController } from './extractions.controller.js';
import { ExtractionsService } from './extractions.service.js';

@Module({
  imports: [MediaModule, UsersModule],
  controllers: [ExtractionsController],
  providers: [DocumentReadingService, ExtractionsService],
  exports: [ExtractionsService],
})
export class ExtractionsModule {}
