import { LogController } from 'fastify';

/**
 * Writes one line per request, and replaces Fastify's lines that quote a URL or an
 * error message.
 */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true, requestIdLogLabel: 'requestId' });
  }

  requestCompleted(error, request, reply) {
    const durationMs = Math.round(reply.elapsedTime);
    const entry = { req: request, status: reply.statusCode, durationMs, err: error ?? undefined };
    request.log.info(entry, 'request completed');
  }

  streamError(error, request) {
    request.log.warn({ req: request, err: error }, 'response interrupted');
  }

  headersAlreadySent(error, request) {
    this.replyAlreadySent(error, request);
  }

  replyAlreadySent(error, request) {
    request.log.warn({ req: request, err: error }, 'response already sent');
  }
}
