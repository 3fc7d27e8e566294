import { validateInput } from '@mizalla/rules/validation';
import { omitBy } from 'es-toolkit/object';
import { ApiError } from './api-error.js';

const latestSchemaByFactory = new Map();

/** Resolves a `create…Schema({ today })` factory, reusing its schema while `today` is the same. */
export function resolveSchema(schemaOrFactory, today) {
  if (typeof schemaOrFactory !== 'function') return schemaOrFactory;
  if (latestSchemaByFactory.get(schemaOrFactory)?.today !== today) {
    latestSchemaByFactory.set(schemaOrFactory, { today, schema: schemaOrFactory({ today }) });
  }
  return latestSchemaByFactory.get(schemaOrFactory).schema;
}

/** Returns the normalised `input`, or throws 400 with an error per field. */
export function parseInput(schemaOrFactory, input, today) {
  const { data, fieldErrors } = validateInput(resolveSchema(schemaOrFactory, today), input ?? {});
  if (fieldErrors) throw new ApiError(400, 'invalid_input', { fieldErrors });
  return data;
}

/** Parses query or multipart `fields`, in which an empty value means the same as an absent one. */
export function parseTextFields(schema, fields) {
  return parseInput(
    schema,
    omitBy(fields, (value) => value === ''),
  );
}
