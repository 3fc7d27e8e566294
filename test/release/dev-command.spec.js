import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ApiUser, DEMO_APPLICANT_EMAIL, REVIEWER_EMAIL } from '../support/api-user.js';
import { AppPage } from '../support/app-page.js';
import { createInboxReader } from '../support/dev-server.js';
import { expect, test } from '../support/fixtures.js';
import {
  createSandbox,
  fetchStatus,
  findFreePort,
  REPOSITORY_DIRECTORY,
  stopProcess,
} from '../support/processes.js';

const STARTUP_TIMEOUT = { timeout: 120_000 };

let sandbox;
let devProcess;
let output;

function startDevCommand(envOverrides) {
  output = '';
  devProcess = spawn('npm', ['run', 'dev', '--', '--no-open', '--reader', 'stand-in'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...sandbox.env, ...envOverrides },
  });
  for (const stream of [devProcess.stdout, devProcess.stderr])
    stream.on('data', (chunk) => (output += chunk));
}

async function startDevApp() {
  const appPort = await findFreePort();
  startDevCommand({ APP_PORT: appPort });
  await expect.poll(() => output, STARTUP_TIMEOUT).toContain('Ctrl-C stops everything');
  return `http://127.0.0.1:${appPort}`;
}

test.beforeEach(async () => {
  sandbox = await createSandbox();
});

test.afterEach(async ({ page }) => {
  await page.close();
  await stopProcess(devProcess);
  await sandbox.removeSandbox();
});

test('the dev entries take the demo applicant from applying to a local push', async ({
  page,
  consoleErrors,
}) => {
  const findMessages = createInboxReader(sandbox.inboxUrl);
  const app = new AppPage(page, { url: await startDevApp(), findMessages });
  expect(output).toContain(DEMO_APPLICANT_EMAIL);
  consoleErrors.watchPage(page);

  await app.openPath();
  await app.pressButton('تسجيل الدخول');
  await page.keyboard.insertText(await app.requestCode(DEMO_APPLICANT_EMAIL));
  // The dev server bundles the signed-in screens on first use.
  await app.getButton(/بلا وثيقة سارية/).click(STARTUP_TIMEOUT);
  await app.pressButton('اطلب تأمينًا');
  await app.chooseOption('تأمين ضد الغير');
  await app.pressButton('التالي');
  await app.pressButton('استخدم المستندات المحفوظة');
  await app.pressButton('التالي');
  const reference = await app.submitDraft();

  const reviewer = await ApiUser.signIn({ url: sandbox.url, findMessages }, REVIEWER_EMAIL);
  const { items } = await reviewer.sendRequest('GET', `/review/applications?q=${reference}`);
  await reviewer.acceptApplication(items[0]);
  await app.pressButton(/تم قبول طلبك/);
  await expect(app.getButton('افتح الوثيقة')).toBeVisible();
});

test('Ctrl-C stops the server, the inbox and the app', async () => {
  const urls = [await startDevApp(), sandbox.url, sandbox.inboxUrl];
  await stopProcess(devProcess, 'SIGINT');
  expect(await Promise.all(urls.map(fetchStatus))).toEqual([null, null, null]);
});

test('an unreachable PostgreSQL stops the command and names the setting', async () => {
  startDevCommand({
    DATABASE_URL: `postgres://postgres@127.0.0.1:${await findFreePort()}/mizalla`,
  });
  const [exitCode] = await once(devProcess, 'close');
  expect(exitCode).toBe(1);
  expect(output).toMatch(/PostgreSQL[^]*DATABASE_URL/);
});
