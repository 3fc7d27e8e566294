import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import which from 'which';
import { z } from 'zod';
import { parseCommandOptions, PATH_OPTION } from '../command-options.js';
import { createRandom } from '../synthetic-data/random.js';
import { captureCard } from './card-capture.js';
import { generateCardContent } from './card-content.js';
import { renderCard } from './card-html.js';
import { planSpecimens } from './specimen-plan.js';

const options = parseCommandOptions({
  seed: z.coerce.number().int().default(1),
  count: z.coerce.number().int().positive().default(36),
  'output-directory': PATH_OPTION,
});
const outputDirectory = options['output-directory'];
const random = createRandom(options.seed);

await mkdir(outputDirectory, { recursive: true });
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
});
const truthEntries = [];
try {
  const page = await browser.newPage({
    viewport: { width: 2100, height: 1200 },
    deviceScaleFactor: 1.4,
  });
  for (const [index, specimen] of planSpecimens(random, options.count).entries()) {
    const { effect, ...attributes } = specimen;
    const content = generateCardContent(random, specimen);
    const { extension, bytes } = await captureCard(
      random,
      page,
      renderCard(random, content, specimen),
      specimen,
    );
    const file = `${specimen.kind}-${String(index + 1).padStart(2, '0')}.${extension}`;
    await writeFile(join(outputDirectory, file), bytes);
    truthEntries.push({
      file,
      ...attributes,
      effects: effect ? [effect] : [],
      fields: content.fields,
    });
  }
} finally {
  await browser.close();
}
await writeFile(join(outputDirectory, 'truth.json'), `${JSON.stringify(truthEntries, null, 2)}\n`);
console.log(`Wrote ${truthEntries.length} specimens and truth.json to ${outputDirectory}`);
