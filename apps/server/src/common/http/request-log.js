import { LogController } from 'fastify';

/** Logs one line per request, instead of Fastify's lines that quote URLs and error messages. */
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
