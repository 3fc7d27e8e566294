import { AxeBuilder } from '@axe-core/playwright';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { SCREEN_TOURS, waitUntilSettled } from '../support/screen-tours.js';

/** Runs in the page. Lists visible controls that are under 44 points or have no Arabic name. */
function listControlProblems() {
  const selector =
    'button, input:not([type="file"]), textarea, [role="radio"], [role="checkbox"], [role="tab"]';
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .map((control) => ({
      name: control.ariaLabel ?? control.textContent,
      size: Math.min(control.offsetWidth, control.offsetHeight),
    }))
    .filter(({ name, size }) => size < 44 || !/\p{Script=Arabic}/u.test(name));
}

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const runTour of SCREEN_TOURS) {
  test(`every state of ${runTour.name} is accessible and translated`, async ({
    app,
    page,
    server,
    applicant,
    reviewer,
    consoleErrors,
  }) => {
    test.slow();
    consoleErrors.allowPattern(FAILED_REQUEST_LOG);
    await page.setViewportSize({ width: 320, height: 640 });
    await runTour({ app, page, server, applicant, reviewer, consoleErrors }, async (stateName) => {
      await waitUntilSettled(page, stateName);
      expect.soft(await listAxeViolations(page), stateName).toEqual([]);
      expect.soft(await page.evaluate(listControlProblems), stateName).toEqual([]);
      expect
        .soft(await page.locator('body').innerText(), stateName)
        .not.toMatch(/\[missing|undefined|NaN/);
    });
  });
}
