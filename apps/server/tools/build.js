import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformFile } from '@swc/core';
import { NEST_FILE_PATTERN } from './swc-hooks.js';

const sourceDirectory = path.resolve(import.meta.dirname, '../src');
const outputDirectory = path.resolve(import.meta.dirname, '../dist');

await rm(outputDirectory, { recursive: true, force: true });
await cp(sourceDirectory, outputDirectory, { recursive: true });

const fileNames = await readdir(sourceDirectory, { recursive: true });
for (const fileName of fileNames.filter((name) => NEST_FILE_PATTERN.test(name))) {
  const { code } = await transformFile(path.join(sourceDirectory, fileName), {
    sourceMaps: 'inline',
    sourceFileName: path.basename(fileName),
  });
  await writeFile(path.join(outputDirectory, fileName), code);
}
