import { pageQuerySchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, Get, Header } from '@nestjs/common';
import { AllowAnyone, AllowReviewers } from '../common/http/access.js';
import { AllowEmbedding, createFileResponse } from '../common/http/file-response.js';
import { PathId, ValidQuery } from '../common/http/parameters.js';
import { InsurersService } from './insurers.service.js';

@Controller('insurers')
@Dependencies(InsurersService)
export class InsurersController {
  constructor(insurers) {
    this.insurers = insurers;
  }

  @Get()
  @AllowReviewers()
  @Bind(ValidQuery(pageQuerySchema))
  listInsurers(pageQuery) {
    return this.insurers.listInsurers(pageQuery);
  }

  @Get(':id/logo')
  @AllowAnyone()
  @AllowEmbedding()
  @Header('Cache-Control', 'public, max-age=31536000, immutable')
  @Bind(PathId())
  async getLogo(insurerId) {
    return createFileResponse({
      bytes: await this.insurers.getLogo(insurerId),
      mimeType: 'image/png',
    });
  }
}
