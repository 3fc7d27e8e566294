import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { startSmtpInbox } from '../../apps/server/dev/smtp-inbox.js';
import { ApiUser, createEmail } from '../support/api-user.js';
import { AppPage } from '../support/app-page.js';
import { expect, test, USES_READER } from '../support/fixtures.js';
import {
  createSandbox,
  fetchStatus,
  REPOSITORY_DIRECTORY,
  stopProcess,
} from '../support/processes.js';

// Each marker is first found in its dev/ file, so that a rename cannot make this test vacuous.
const DEV_MARKERS = {
  'apps/mobile/dev/localPushService.js': 'local-push-',
  'apps/server/dev/stand-in-readers.js': 'standInReader',
  'apps/server/dev/seed/demo-people.js': 'applicant@example.com',
  'apps/server/dev/seed/demo-insurers.js': 'waha.example',
  'apps/server/dev/smtp-inbox.js': 'smtp-server',
};

const readRepositoryFile = (...segments) =>
  readFile(path.join(REPOSITORY_DIRECTORY, ...segments), 'utf8');

async function readScripts(directory) {
  const fileNames = await readdir(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true });
  const scripts = fileNames
    .filter((name) => name.endsWith('.js'))
    .map((name) => readRepositoryFile(directory, name));
  return (await Promise.all(scripts)).join('\n');
}

for (const directory of [
  'apps/server/dist',
  'apps/mobile/dist/web',
  'apps/mobile/dist/native/_expo/static/js/ios',
  'apps/mobile/dist/native/_expo/static/js/android',
]) {
  test(`${directory} holds nothing of dev/`, async () => {
    const builtCode = await readScripts(directory);
    expect(builtCode.includes('email-code')).toBe(true);
    for (const [file, marker] of Object.entries(DEV_MARKERS)) {
      expect(await readRepositoryFile(file)).toContain(marker);
      expect(builtCode.includes(marker), marker).toBe(false);
    }
  });
}

test.describe('the production build', () => {
  let sandbox;
  let inbox;
  let env;
  let serverProcess;

  const runAdminCommand = (...commandArguments) =>
    promisify(execFile)('npm', ['run', 'admin', '--', ...commandArguments], {
      cwd: REPOSITORY_DIRECTORY,
      env,
    });

  test.beforeEach(async () => {
    sandbox = await createSandbox();
    inbox = await startSmtpInbox();
    env = {
      ...sandbox.env,
      PUBLIC_URL: sandbox.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'no-reply@mizalla.example',
      ENCRYPTION_KEYS: `test:${randomBytes(32).toString('base64')}`,
      SUPPORT_EMAIL: 'support@mizalla.example',
      SUPPORT_PHONE: '8001000000',
    };
    serverProcess = spawn('npm', ['start'], {
      cwd: REPOSITORY_DIRECTORY,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await expect.poll(() => fetchStatus(`${sandbox.url}/health`), { timeout: 60_000 }).toBe(200);
  });

  test.afterEach(async ({ page }) => {
    await page.close();
    await stopProcess(serverProcess);
    await inbox.close();
    await sandbox.removeSandbox();
  });

  test(
    'runs the journey from sign-in to a policy with no stand-in',
    USES_READER,
    async ({ page, consoleErrors }) => {
      const server = { url: sandbox.url, findMessages: inbox.findMessages };
      const reviewerEmail = createEmail();
      await runAdminCommand('grant-reviewer', reviewerEmail);
      await runAdminCommand(
        'add-insurer',
        '--name',
        'شركة الاختبار',
        '--phone',
        '8001234567',
        '--email',
        'care@insurer.example',
      );

      const applicant = await ApiUser.register(server);
      const application = await applicant.submitApplication();
      await applicant.sendRequest('PUT', '/me/reading-consent', { granted: true });
      const extraction = await applicant.sendRequest(
        'POST',
        `/media/${application.documents.registration.id}/extract`,
      );
      expect(extraction.fields.vin.value).toBe(application.vehicle.vin);
      await (await ApiUser.signIn(server, reviewerEmail)).acceptApplication(application);

      consoleErrors.watchPage(page);
      const app = new AppPage(page, server);
      await app.signIn(applicant.email);
      await app.openTab('وثائقي');
      await expect(app.getButton(/شركة الاختبار تأمين ضد الغير سارية/)).toBeVisible();
    },
  );
});
