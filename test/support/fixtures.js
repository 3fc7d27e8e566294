import { expect, test as baseTest } from '@playwright/test';
import { ApiUser, REVIEWER_EMAIL } from './api-user.js';
import { AppPage } from './app-page.js';
import { DESKTOP_VIEWPORT } from './browser.js';
import { startDevServer } from './dev-server.js';

/** What Chromium itself logs for a refused or failed request. */
export const FAILED_REQUEST_LOG = /Failed to load resource|WebSocket connection/;

/** For tests of the built-in reader. They run alone, so that other tests cannot starve it of CPU. */
export const USES_READER = { tag: '@reader' };

export { expect };

export const test = baseTest.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startDevServer();
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async server({ workerServer }, provideFixture) {
    await workerServer.setReaderMode('stand-in');
    await workerServer.setCurrentTime(null);
    await provideFixture(workerServer);
  },

  /** Fails the test on any console error that it did not allow. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async consoleErrors({}, provideFixture) {
    const messages = [];
    const allowedPatterns = [];
    await provideFixture({
      allowPattern: (pattern) => allowedPatterns.push(pattern),
      watchPage(page) {
        page.on('pageerror', (error) => messages.push(error.stack));
        page.on('console', (message) => {
          if (message.type() === 'error')
            messages.push(`${message.text()} ${message.location().url}`);
        });
      },
    });
    expect(
      messages.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text))),
    ).toEqual([]);
  },

  async app({ page, server, consoleErrors }, provideFixture) {
    consoleErrors.watchPage(page);
    await provideFixture(new AppPage(page, server));
  },

  /** A second browser, at desktop size, signed in as the reviewer. */
  async desk({ browser, server, consoleErrors }, provideFixture) {
    const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
    consoleErrors.watchPage(page);
    const desk = new AppPage(page, server);
    await desk.signIn(REVIEWER_EMAIL);
    await provideFixture(desk);
    await page.context().close();
  },

  applicant: async ({ server }, provideFixture) => provideFixture(await ApiUser.register(server)),
  reviewer: async ({ server }, provideFixture) =>
    provideFixture(await ApiUser.signIn(server, REVIEWER_EMAIL)),
});
