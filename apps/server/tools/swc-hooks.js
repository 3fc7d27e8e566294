import { fileURLToPath } from 'node:url';
import { transformFile } from '@swc/core';

/** Only Nest classes use decorators; Node runs every other file as it is. */
export const NEST_FILE_PATTERN = /\.(controller|service|module|guard|filter|pipe)\.js$/;

const SOURCE_URL = new URL('../src/', import.meta.url).href;

export async function load(url, context, nextLoad) {
  if (!url.startsWith(SOURCE_URL) || !NEST_FILE_PATTERN.test(url)) return nextLoad(url, context);
  const { code } = await transformFile(fileURLToPath(url), { sourceMaps: 'inline' });
  return { format: 'module', source: code, shortCircuit: true };
}
