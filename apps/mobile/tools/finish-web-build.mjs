// Runs after `expo export`: preloads the fonts, writes the service worker and precompresses.
import { hash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { compressDirectory } from './compress-directory.mjs';

const OUTPUT_DIRECTORY = new URL('../dist/web/', import.meta.url);
const BASE_PATH = '/app/';

const resolveOutput = (path) => new URL(path, OUTPUT_DIRECTORY);

async function listFiles(pattern) {
  const paths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  return paths.filter((path) => pattern.test(path));
}

// Otherwise the fonts would be requested only after the script has run.
async function preloadFonts() {
  const links = (await listFiles(/\.ttf$/)).map(
    (path) => `<link rel="preload" as="font" href="${BASE_PATH}${path}" crossorigin>`,
  );
  const html = await readFile(resolveOutput('index.html'), 'utf8');
  await writeFile(resolveOutput('index.html'), html.replace('</head>', `${links.join('')}</head>`));
}

async function writeServiceWorker() {
  const urls = [BASE_PATH, ...(await listFiles(/\.(js|ttf)$/)).map((path) => BASE_PATH + path)];
  const manifest = { version: hash('sha1', urls.join()), urls };
  const source = await readFile(new URL('service-worker.js', import.meta.url), 'utf8');
  await writeFile(
    resolveOutput('service-worker.js'),
    `self.appShell = ${JSON.stringify(manifest)};\n${source}`,
  );
}

await preloadFonts();
await writeServiceWorker();
await compressDirectory(OUTPUT_DIRECTORY);
