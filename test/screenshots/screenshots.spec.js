// `npm run screenshots`: writes every screen state to screenshots/<variant>/<state>.png.
import { DESKTOP_VIEWPORT } from '../support/browser.js';
import { FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { SCREEN_TOURS, waitUntilSettled } from '../support/screen-tours.js';

const PHONE_VARIANTS = {
  320: { width: 320, height: 640 },
  '390-tall': { width: 390, height: 2000 },
  390: { width: 390, height: 844 },
};

/** Imitates a phone's font scale, which the browser lacks. Text inside drawings keeps its size. */
function scaleText(factor) {
  const elements = [...document.querySelectorAll('div[dir="auto"], h1, h2, input, textarea')];
  for (const element of elements.filter(
    (candidate) => !candidate.closest('[role="img"], [role="tablist"]'),
  )) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

async function writeScreenshots(page, stateName) {
  const writeVariant = (variant) =>
    page.screenshot({ path: `screenshots/${variant}/${stateName}.png` });
  if (page.viewportSize().width === DESKTOP_VIEWPORT.width) {
    await waitUntilSettled(page, stateName);
    await writeVariant(DESKTOP_VIEWPORT.width);
    return;
  }
  for (const [variant, viewport] of Object.entries(PHONE_VARIANTS)) {
    await page.setViewportSize(viewport);
    await waitUntilSettled(page, stateName);
    await writeVariant(variant);
  }
  await page.setViewportSize(PHONE_VARIANTS[390]);
  await page.evaluate(scaleText, 2);
  await writeVariant('390-text-200');
  await page.evaluate(scaleText, 0.5);
}

for (const runTour of SCREEN_TOURS) {
  test(runTour.name, async ({ app, page, server, applicant, reviewer, consoleErrors }) => {
    consoleErrors.allowPattern(FAILED_REQUEST_LOG);
    await runTour({ app, page, server, applicant, reviewer, consoleErrors }, (stateName) =>
      writeScreenshots(page, stateName),
    );
  });
}
