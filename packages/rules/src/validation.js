import { z } from 'zod';
import { cleanText } from './text.js';

const scalarSchema = z.union([z.string(), z.number()]);

function applyParser(parseInput, input, parserOptions, zodContext) {
  const { value, error } = parseInput(input, parserOptions);
  if (!error) return value;
  zodContext.addIssue({ code: 'custom', message: error });
  return z.NEVER;
}

/** Wraps a `parse…` function as a zod schema whose issue message is the error code. */
export function createFieldSchema(parseInput, parserOptions) {
  return scalarSchema.transform((input, zodContext) =>
    applyParser(parseInput, input, parserOptions, zodContext),
  );
}

/** Null and blank input become null. An omitted key stays omitted. */
export function createOptionalFieldSchema(parseInput, parserOptions) {
  return scalarSchema
    .nullable()
    .transform((input, zodContext) =>
      cleanText(input) === '' ? null : applyParser(parseInput, input, parserOptions, zodContext),
    )
    .optional();
}

export function getDefaultErrorCode({ input }) {
  return input === undefined || input === null || input === '' ? 'required' : 'invalid_value';
}

/**
 * Parses `input` with a schema from schemas.js.
 * @returns {{data: object} | {fieldErrors: Object<string, string>}} `fieldErrors` maps a dotted
 *   path to a key of ERROR_MESSAGES. The path is '' when `input` itself has the wrong type.
 */
export function validateInput(schema, input) {
  const result = schema.safeParse(input, { error: getDefaultErrorCode });
  if (result.success) return { data: result.data };
  const entries = result.error.issues.map((issue) => [issue.path.join('.'), issue.message]);
  return { fieldErrors: Object.fromEntries(entries) };
}
