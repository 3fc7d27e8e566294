import { fileURLToPath } from 'node:url';
import { EXTRACTION_TIMEOUT_MS } from '@mizalla/rules/constants';
import { insurerSchema } from '@mizalla/rules/schemas';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { addDefaultRole } from './common/database/connection.js';
import { hasLoopbackHost } from './common/loopback.js';
import { OperatorError } from './common/operator-error.js';

const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

function createUrlSchema(pattern) {
  return z.string().refine((url) => pattern.test(url) && URL.canParse(url), { abort: true });
}

function createListSchema(itemSchema) {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const httpUrlSchema = createUrlSchema(/^https?:\/\/[^?#]+$/).transform((url) =>
  url.replace(/\/+$/, ''),
);

function hasValidPercentEncoding(url) {
  try {
    decodeURIComponent(url);
    return true;
  } catch {
    return false;
  }
}

const encryptionKeySchema = z
  .string()
  .regex(/^[\w.-]{1,64}:[\w+/-]{43}=?$/)
  .transform((entry) => {
    const [id, secret] = entry.split(':');
    return { id, secret: Buffer.from(secret, 'base64') };
  });

/** Each variable's schema, and the expectation that the error message states. */
const VARIABLES = {
  DATABASE_URL: [
    createUrlSchema(/^postgres(ql)?:\/\//).transform((url) => addDefaultRole(url)),
    'postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  ],
  DATABASE_POOL_SIZE: [
    z.coerce.number().int().min(1).max(200).default(10),
    'an integer from 1 to 200',
  ],
  ENCRYPTION_KEYS: [
    createListSchema(encryptionKeySchema).refine(
      (keys) => new Set(keys.map((key) => key.id)).size === keys.length,
    ),
    'comma-separated id:base64-of-32-bytes, with distinct ids',
  ],
  PORT: [z.coerce.number().int().min(0).max(65535).default(3000), 'a port number'],
  HOST: [z.union([z.hostname(), z.ipv6()]).default('127.0.0.1'), 'an address to listen on'],
  PUBLIC_URL: [
    httpUrlSchema.refine((url) => url.startsWith('https:') || hasLoopbackHost(url)),
    'an https URL, or http on a loopback host',
  ],
  TRUST_PROXY: [
    createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).optional(),
    'comma-separated IP addresses or CIDR ranges',
  ],
  LOG_LEVEL: [
    z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    'info, warn, error or silent',
  ],
  SMTP_URL: [
    createUrlSchema(/^smtps?:\/\/[^/]/).refine(hasValidPercentEncoding),
    'smtp://USER:PASSWORD@HOST:PORT or smtps://…, with percent-encoded credentials',
  ],
  MAIL_FROM: [
    z.string().regex(/^([^\s<>@,]+@[\w.-]+|[^<>\r\n]*<[^\s<>@,]+@[\w.-]+>)$/),
    'an address, or Name <address>',
  ],
  SUPPORT_EMAIL: [insurerSchema.shape.supportEmail, 'an email address'],
  SUPPORT_PHONE: [insurerSchema.shape.supportPhone, 'a phone number'],
  STORAGE_URL: [
    createUrlSchema(/^(file:\/\/\/.+|s3:\/\/[a-z0-9.-]+\/?)$/).refine(hasValidPercentEncoding),
    'file:///absolute/directory or s3://bucket',
  ],
  AWS_ENDPOINT_URL_S3: [httpUrlSchema.optional(), 'the URL of the S3-compatible server'],
  AWS_ENDPOINT_URL: [httpUrlSchema, 'the URL of the S3-compatible server'],
  AWS_ACCESS_KEY_ID: [z.string(), 'the access key of the bucket'],
  AWS_SECRET_ACCESS_KEY: [z.string(), 'the secret key of the bucket'],
  AWS_SESSION_TOKEN: [z.string().optional(), 'a session token'],
  AWS_REGION: [z.string().default('us-east-1'), 'a region'],
  VISION_MODEL_URL: [httpUrlSchema.refine((url) => url.endsWith('/v1')), 'a URL ending in /v1'],
  VISION_MODEL_NAME: [z.string(), 'the name of the model'],
  VISION_MODEL_KEY: [z.string().optional(), 'an API key'],
  PUSH_GATEWAY_URL: [httpUrlSchema, 'the URL of the gateway'],
  PUSH_IOS_TOPIC: [z.string().default('sa.mizalla.app'), 'the bundle identifier of the iOS app'],
};

/** Returns `buildSettings(readVariable, values)`, or throws an error naming each bad variable. */
function collectSettings(environment, buildSettings) {
  // An environment file can leave a space or a carriage return after a value.
  const values = mapValues(environment, (value) => value.trim() || undefined);
  const problems = [];
  function readVariable(name) {
    const [schema, expectation] = VARIABLES[name];
    const result = schema.safeParse(values[name]);
    const fault = values[name] ? 'malformed' : 'missing';
    if (!result.success) problems.push(`  ${name} is ${fault}: expected ${expectation}`);
    return result.data;
  }

  const settings = buildSettings(readVariable, values);
  if (problems.length > 0) throw new OperatorError(`Invalid settings:\n${problems.join('\n')}`);
  return settings;
}

function readDataSettings(readVariable) {
  return {
    databaseUrl: readVariable('DATABASE_URL'),
    databasePoolSize: readVariable('DATABASE_POOL_SIZE'),
    encryptionKeys: readVariable('ENCRYPTION_KEYS'),
  };
}

function readS3Settings(readVariable) {
  return {
    endpoint: readVariable('AWS_ENDPOINT_URL_S3') ?? readVariable('AWS_ENDPOINT_URL'),
    accessKeyId: readVariable('AWS_ACCESS_KEY_ID'),
    secretAccessKey: readVariable('AWS_SECRET_ACCESS_KEY'),
    sessionToken: readVariable('AWS_SESSION_TOKEN'),
    region: readVariable('AWS_REGION'),
  };
}

function readVisionModelSettings(readVariable) {
  return {
    url: readVariable('VISION_MODEL_URL'),
    model: readVariable('VISION_MODEL_NAME'),
    apiKey: readVariable('VISION_MODEL_KEY'),
  };
}

function readPushGatewaySettings(readVariable) {
  return { url: readVariable('PUSH_GATEWAY_URL'), iosTopic: readVariable('PUSH_IOS_TOPIC') };
}

export function readAdminSettings(environment) {
  return collectSettings(environment, readDataSettings);
}

export function readSettings(environment) {
  return collectSettings(environment, (readVariable, values) => ({
    ...readDataSettings(readVariable),
    port: readVariable('PORT'),
    host: readVariable('HOST'),
    publicUrl: readVariable('PUBLIC_URL'),
    trustedProxies: readVariable('TRUST_PROXY'),
    logLevel: readVariable('LOG_LEVEL'),
    smtpUrl: readVariable('SMTP_URL'),
    mailFrom: readVariable('MAIL_FROM'),
    supportEmail: readVariable('SUPPORT_EMAIL'),
    supportPhone: readVariable('SUPPORT_PHONE'),
    storageUrl: readVariable('STORAGE_URL'),
    s3: values.STORAGE_URL?.startsWith('s3:') ? readS3Settings(readVariable) : null,
    visionModel: values.VISION_MODEL_URL ? readVisionModelSettings(readVariable) : null,
    pushGateway: values.PUSH_GATEWAY_URL ? readPushGatewaySettings(readVariable) : null,
    webDirectory: WEB_DIRECTORY,
    extractionTimeoutMs: EXTRACTION_TIMEOUT_MS,
  }));
}
