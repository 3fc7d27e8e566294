import { fileURLToPath } from 'node:url';
import { createLogger } from '../common/logger.js';
import { createDiskFileStore } from './disk-file-store.js';
import { createPushGateway } from './push-gateway.js';
import { createS3FileStore } from './s3-file-store.js';
import { createSmtpMailer } from './smtp-mailer.js';
import { systemClock } from './system-clock.js';

/** Builds every adapter but the document reader, whose workers the entry point starts and stops. */
export async function createAdapters(settings) {
  return {
    logger: createLogger({ level: settings.logLevel }),
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    fileStore: settings.s3
      ? createS3FileStore({ ...settings.s3, bucket: new URL(settings.storageUrl).hostname })
      : await createDiskFileStore(fileURLToPath(settings.storageUrl)),
    pushGateway: settings.pushGateway && createPushGateway(settings.pushGateway),
  };
}
