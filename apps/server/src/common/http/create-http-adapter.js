import { randomUUID } from 'node:crypto';
import fastifyStatic from '@fastify/static';
import fastifyWebsocket from '@fastify/websocket';
import { getRiyadhDate } from '@mizalla/rules/dates';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import helmet from 'helmet';
import { sendError } from './api-error.filter.js';
import { RequestLog } from './request-log.js';

const MAX_JSON_BYTES = 128 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;
// Long enough for a 10 MB upload on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 5 * 60_000;

function createSecurityHeaders(publicUrl) {
  const { protocol, origin } = new URL(publicUrl);
  const isHttps = protocol === 'https:';
  return helmet({
    strictTransportSecurity: isHttps,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      directives: {
        // Older Safari does not match WebSockets with 'self'.
        connectSrc: ["'self'", origin.replace('http', 'ws'), 'blob:', 'data:'],
        imgSrc: ["'self'", origin, 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}

// HTTP clients label an empty body with various content types, which Fastify would refuse.
function registerBodyParser(fastify) {
  const parseJson = fastify.getDefaultJsonParser('remove', 'remove');
  const parseBody = (request, body, done) =>
    body.length === 0 ? done(null, undefined) : parseJson(request, body, done);
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, parseBody);
}

export async function createHttpAdapter(settings, { clock, logger }) {
  const adapter = new FastifyAdapter({
    loggerInstance: logger,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
    skipMiddie: true,
    multipart: true,
  });
  const fastify = adapter.getInstance();
  const setSecurityHeaders = createSecurityHeaders(settings.publicUrl);

  registerBodyParser(fastify);
  fastify.decorateRequest('caller', null);
  fastify.decorateRequest('getToday', () => getRiyadhDate(clock.getCurrentTime()));
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('X-Request-Id', request.id).header('Cache-Control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, done);
  });
  await fastify.register(fastifyWebsocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await fastify.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });
  return adapter;
}
