import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { parseCommandLine } from '../src/admin/command-line.js';
import { OperatorError } from '../src/common/operator-error.js';
import { RateLimitsService } from '../src/common/rate-limits.service.js';
import { FileContentsService } from '../src/media/file-contents.service.js';
import { assertError } from './support/api-client.js';
import { buildImage } from './support/builders.js';
import { submitApplication, uploadFile } from './support/scenarios.js';
import { runEntry } from './support/server-process.js';
import { generateEmail } from './support/test-environment.js';
import { createEnvironment, setUpServer, startServer } from './support/test-server.js';

const INSURER_OPTIONS = [
  '--name',
  'كثبان للتأمين',
  '--phone',
  '800 100 0303',
  '--email',
  'care@kuthban.example',
];

const server = await setUpServer();
const { anonymous, environment } = server;
const reviewer = await server.createReviewer();

async function runCommand(...args) {
  const { command, input } = parseCommandLine(args);
  return command.run(input, { ...environment, rateLimits: server.app.get(RateLimitsService) });
}

async function writeLogo(background) {
  const logoPath = path.join(environment.directory, `${background}.jpg`);
  await buildImage({ background }).toFile(logoPath);
  return logoPath;
}

async function getInsurer(commandOutput) {
  const { items } = await reviewer.getBody('/insurers');
  return items.find(({ id }) => commandOutput.includes(id));
}

test('grant-reviewer works on an empty database, before the first sign-in', async (testContext) => {
  const emptyEnvironment = await createEnvironment(testContext);
  const email = generateEmail();
  const { exitCode } = await runEntry(
    'src/admin.js',
    ['grant-reviewer', email.toUpperCase()],
    emptyEnvironment.variables,
  );
  assert.equal(exitCode, 0);

  const { anonymous: client } = await startServer(emptyEnvironment);
  await client.post('/auth/email-code', { email });
  const [code] = emptyEnvironment.inbox.messages[0].text.match(/\d{6}/);
  const { body } = await client.post('/auth/verify', { email, code });
  assert.deepEqual([body.user.role, body.isNew], ['reviewer', true]);
});

test('an unknown command prints the usage and exits with 1', async () => {
  const { exitCode, stderr } = await runEntry('src/admin.js', ['unknown'], {});
  assert.equal(exitCode, 1);
  assert.match(stderr, /^Unknown command: unknown\nUsage:[^]*rotate-keys/);
});

test('revoke-reviewer removes the role', async () => {
  const client = await server.createReviewer();
  await runCommand('revoke-reviewer', client.user.email);
  assertError(await client.get('/insurers'), 403, 'forbidden');
});

test('list-reviewers prints only reviewers', async () => {
  await server.createUser();
  assert.equal(await runCommand('list-reviewers'), `${reviewer.user.id}\t${reviewer.user.email}`);
});

test('clear-sign-in-limits lets a limited address ask for a code', async () => {
  const email = generateEmail();
  await anonymous.post('/auth/email-code', { email });
  await runCommand('clear-sign-in-limits', email);
  assert.equal((await anonymous.post('/auth/email-code', { email })).status, 200);
});

test("list-review-accesses prints a reviewer's opening but not the owner's", async () => {
  const owner = await server.createUser();
  const { id, reference } = await submitApplication(owner);
  await owner.getBody(`/applications/${id}`);
  await reviewer.getBody(`/applications/${id}`);
  assert.match(
    await runCommand('list-review-accesses', reference),
    new RegExp(`^2027-\\S+\t${reviewer.user.email}$`),
  );
});

test('add-insurer adds an insurer that list-insurers prints', async () => {
  const { id, logoUrl } = await getInsurer(await runCommand('add-insurer', ...INSURER_OPTIONS));
  assert.equal(logoUrl, null);
  assert.ok(
    (await runCommand('list-insurers')).includes(
      `${id}\t8001000303\tcare@kuthban.example\tno logo\tكثبان للتأمين`,
    ),
  );
});

test('a logo is served as a public, cacheable PNG', async () => {
  const { logoUrl } = await getInsurer(
    await runCommand('add-insurer', ...INSURER_OPTIONS, '--logo', await writeLogo('red')),
  );
  const { body, headers } = await anonymous.get(logoUrl);
  assert.equal((await sharp(body).metadata()).format, 'png');
  assert.match(headers.get('cache-control'), /^public/);
});

test('a relative --logo is resolved from the directory in which npm was run', async () => {
  const logoName = path.basename(await writeLogo('green'));
  const { exitCode, stderr } = await runEntry(
    'src/admin.js',
    ['add-insurer', ...INSURER_OPTIONS, '--logo', logoName],
    { ...environment.variables, INIT_CWD: environment.directory },
  );
  assert.equal(exitCode, 0, stderr);
});

test('edit-insurer changes only what is given, and a new logo gets a new URL', async () => {
  const original = await getInsurer(
    await runCommand('add-insurer', ...INSURER_OPTIONS, '--logo', await writeLogo('red')),
  );
  const edited = await getInsurer(
    await runCommand(
      'edit-insurer',
      original.id,
      '--phone',
      '920000000',
      '--logo',
      await writeLogo('blue'),
    ),
  );
  assert.deepEqual([edited.name, edited.supportPhone], [original.name, '920000000']);
  assert.notEqual(edited.logoUrl, original.logoUrl);
});

test('deleted files stay in the store between pause-purge and resume-purge', async () => {
  const { id } = await uploadFile(reviewer);
  await runCommand('pause-purge');
  await reviewer.delete(`/media/${id}`);
  await environment.drainJobs();
  assert.equal((await environment.findStoredPaths(id)).length, 2);

  await runCommand('resume-purge');
  await server.app.get(FileContentsService).purgeFiles();
  assert.deepEqual(await environment.findStoredPaths(id), []);
});

for (const [args, expectedMessage] of [
  [['grant-reviewer'], /email \(required\)/],
  [['grant-reviewer', 'a@example.com', 'b@example.com'], /Unexpected argument/],
  [['revoke-reviewer', 'unknown@example.com'], /No account/],
  [['add-insurer', '--name', 'x'], /phone \(required\), email \(required\)/],
  [['add-insurer', '--colour', 'x'], /Unknown option/],
  [['add-insurer', ...INSURER_OPTIONS, '--logo', import.meta.filename], /Cannot read --logo/],
  [['edit-insurer', randomUUID()], /at least one/],
  [['edit-insurer', randomUUID(), '--name', 'x'], /No insurer/],
]) {
  test(`${args[0]} fails with ${expectedMessage}`, async () => {
    await assert.rejects(
      runCommand(...args),
      (error) => error instanceof OperatorError && expectedMessage.test(error.message),
    );
  });
}
