import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

// The switch replaces Playwright's own list, so the first line repeats its background traffic.
// The second is browser UI and spare processes, which cost each test a renderer or two.
const DISABLED_FEATURES = [
  'HttpsUpgrades,MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,WebUIReloadButton,PreloadTopChromeWebUI,LensOverlay,PaintHolding,SpareRendererForSitePerProcess',
].join();

function findChromium() {
  const path = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(
    Boolean,
  );
  if (!path) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return path;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES}`],
};

// The time zone is far from Riyadh's, so that any use of the device's own date fails a test.
export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'ar-SA',
  timezoneId: 'America/Los_Angeles',
};

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
