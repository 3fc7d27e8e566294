import path from 'node:path';
import { Bind, Controller, Dependencies, Get, Redirect, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { AllowAnyone } from '../common/http/access.js';
import { SETTINGS } from '../common/injection-tokens.js';

const CONTENT_HASHED_PATHS = /^(_expo|assets)\//;

/** Serves the web export of the app. */
@Controller()
@ApiExcludeController()
@Dependencies(SETTINGS)
export class SiteController {
  constructor(settings) {
    this.settings = settings;
  }

  @Get(['', 'app'])
  @AllowAnyone()
  @Redirect('/app/')
  redirectToApp() {}

  @Get('app/*')
  @AllowAnyone()
  @Bind(Req(), Res())
  sendAppFile(request, reply) {
    const requestedPath = request.params['*'];
    // A path with no extension is a screen, which the app routes by itself.
    const filePath = path.extname(requestedPath) ? requestedPath : 'index.html';
    const isImmutable = CONTENT_HASHED_PATHS.test(filePath);
    return reply
      .header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache')
      .header('Vary', 'Accept-Encoding')
      .sendFile(filePath, this.settings.webDirectory);
  }
}
