import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapValues } from 'es-toolkit/object';
import { readSettings } from '../src/settings.js';

const SECRET = Buffer.alloc(32, 7).toString('base64');
const VALID_VARIABLES = {
  DATABASE_URL: 'postgres://mizalla:password@database.example/mizalla',
  ENCRYPTION_KEYS: `first:${SECRET}`,
  PUBLIC_URL: 'https://mizalla.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'مظلّة <no-reply@mizalla.example>',
  STORAGE_URL: 'file:///srv/mizalla',
  SUPPORT_EMAIL: 'support@mizalla.example',
  SUPPORT_PHONE: '+966 11 000 0000',
};

test('optional settings default to loopback, with no proxy, model or gateway', () => {
  const { host, port, trustedProxies, visionModel, pushGateway } = readSettings({
    ...VALID_VARIABLES,
    PORT: '',
  });
  assert.deepEqual(
    [host, port, trustedProxies, visionModel, pushGateway],
    ['127.0.0.1', 3000, undefined, null, null],
  );
});

test('PUBLIC_URL loses its trailing slash', () => {
  assert.equal(readSettings(VALID_VARIABLES).publicUrl, 'https://mizalla.example');
});

test('whitespace around a value is ignored', () => {
  const paddedVariables = mapValues(
    { ...VALID_VARIABLES, PUSH_GATEWAY_URL: '' },
    (value) => ` ${value}\r`,
  );
  assert.deepEqual(readSettings(paddedVariables), readSettings(VALID_VARIABLES));
});

for (const [name, value] of [
  ['PUBLIC_URL', 'http://mizalla.example'],
  ['PUBLIC_URL', 'http://127.0.0.1.example'],
  ['PUBLIC_URL', 'mizalla.example'],
  ['DATABASE_URL', 'mysql://mizalla:password@database.example'],
  ['ENCRYPTION_KEYS', 'first:c2hvcnQ='],
  ['ENCRYPTION_KEYS', SECRET],
  ['ENCRYPTION_KEYS', `first:${SECRET},first:${SECRET}`],
  ['STORAGE_URL', 'file://relative/files'],
  ['STORAGE_URL', 'file:///srv/100%'],
  ['SMTP_URL', 'mail.example'],
  ['SMTP_URL', 'smtps://user:100%@mail.example'],
  ['MAIL_FROM', 'a@example.com, b@example.com'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['PUSH_GATEWAY_URL', 'gateway:8088'],
]) {
  test(`${name}=${value} is refused without being printed`, () => {
    assert.throws(
      () => readSettings({ ...VALID_VARIABLES, [name]: value }),
      ({ message }) => message.includes(`${name} is malformed`) && !message.includes(value),
    );
  });
}

test('an S3 store needs its endpoint and credentials', () => {
  assert.throws(
    () => readSettings({ ...VALID_VARIABLES, STORAGE_URL: 's3://files' }),
    /AWS_ENDPOINT_URL[^]*AWS_ACCESS_KEY_ID[^]*AWS_SECRET_ACCESS_KEY/,
  );
});

test('a vision model needs its name', () => {
  assert.throws(
    () => readSettings({ ...VALID_VARIABLES, VISION_MODEL_URL: 'http://model.example/v1' }),
    /VISION_MODEL_NAME is missing/,
  );
});
