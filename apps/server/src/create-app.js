import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';
import { CommonModule } from './common/common.module.js';
import { createDatabase } from './common/database/connection.js';
import { Keyring } from './common/encryption/keyring.js';
import { ApiErrorFilter } from './common/http/api-error.filter.js';
import { createHttpAdapter } from './common/http/create-http-adapter.js';
import { serveOpenApiDocument } from './common/http/openapi.js';
import * as tokens from './common/injection-tokens.js';

/** Returns the Nest app, not yet started. The adapters are described in injection-tokens.js. */
export async function createApp(settings, adapters) {
  const commonModule = CommonModule.forRoot([
    [tokens.SETTINGS, settings],
    [tokens.DATABASE, createDatabase(settings, adapters.logger)],
    [tokens.KEYRING, new Keyring(settings.encryptionKeys)],
    [tokens.LOGGER, adapters.logger],
    [tokens.CLOCK, adapters.clock],
    [tokens.MAILER, adapters.mailer],
    [tokens.FILE_STORE, adapters.fileStore],
    [tokens.DOCUMENT_READER, adapters.reader],
    [tokens.PUSH_GATEWAY, adapters.pushGateway],
  ]);
  const app = await NestFactory.create(
    { module: AppModule, imports: [commonModule] },
    await createHttpAdapter(settings, adapters),
    { logger: false, abortOnError: false, bodyParser: false },
  );
  app.useGlobalFilters(new ApiErrorFilter());
  serveOpenApiDocument(app);
  return app;
}
