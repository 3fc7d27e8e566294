import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

/** A path relative to where the command was typed. npm runs scripts in the workspace instead. */
export const PATH_OPTION = z
  .string()
  .transform((path) => resolve(process.env.INIT_CWD ?? '', path));

/** Parses `--name value` arguments with one zod schema per name. Exits if any is invalid. */
export function parseCommandOptions(schemas) {
  const { values } = parseArgs({ options: mapValues(schemas, () => ({ type: 'string' })) });
  const { data, error } = z.object(schemas).safeParse(values);
  if (error) {
    console.error(z.prettifyError(error));
    process.exit(1);
  }
  return data;
}
