import pino from 'pino';

/** Omits `message` and `detail`: PostgreSQL, JSON and SMTP errors quote user data there. */
function describeError(error) {
  const stackLines = String(error?.stack).split('\n');
  return {
    name: error?.name,
    code: error?.code,
    constraint: error?.constraint,
    responseCode: error?.responseCode,
    frames: stackLines.filter((line) => /^ {4}at .*:\d+\)?$/.test(line)).map((line) => line.trim()),
    cause: error?.cause && describeError(error.cause),
  };
}

// One write per line is a measurable share of a request. pino flushes the rest at exit.
function createBufferedStdout() {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: 100 });
}

export function createLogger({ level, destination = createBufferedStdout() }) {
  const serializers = {
    err: describeError,
    // The route pattern, because a URL can hold a search term or a link signature.
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  };
  // @fastify/websocket logs the whole URL of a refused upgrade as `path`.
  return pino({ level, serializers, redact: ['path'] }, destination);
}
