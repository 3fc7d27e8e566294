// Parameter decorators for @Bind. Each one validates its input and describes it for OpenAPI.
import { idSchema } from '@mizalla/rules/schemas';
import { createParamDecorator } from '@nestjs/common';
import { ApiBody, ApiHeader, ApiParam, ApiQuery } from '@nestjs/swagger';
import { z } from 'zod';
import { requireFound } from './api-error.js';
import { convertToJsonSchema } from './openapi.js';
import { parseInput, parseTextFields } from './parse-input.js';

const idempotencyHeaderSchema = z.object({ 'idempotency-key': idSchema.optional() });

function createParameter(readValue, openApiDecorators = []) {
  const enhancers = openApiDecorators.map(
    (decorate) => (target, key) =>
      decorate(target, key, Object.getOwnPropertyDescriptor(target, key)),
  );
  return createParamDecorator((_data, context) => readValue(context.getArgByIndex(0)), enhancers)();
}

/** The signed-in user, as `{id, role, sessionId}`. */
export function Caller() {
  return createParameter((request) => request.caller);
}

export function PathId() {
  return createParameter(
    (request) => requireFound(idSchema.safeParse(request.params.id).data),
    [ApiParam({ name: 'id', type: 'string', format: 'uuid' })],
  );
}

export function IdempotencyKey() {
  return createParameter(
    (request) => parseInput(idempotencyHeaderSchema, request.headers)['idempotency-key'],
    [ApiHeader({ name: 'Idempotency-Key', required: false, schema: { format: 'uuid' } })],
  );
}

export function ValidBody(schemaOrFactory) {
  return createParameter(
    (request) => parseInput(schemaOrFactory, request.body, request.getToday()),
    [ApiBody({ schema: convertToJsonSchema(schemaOrFactory) })],
  );
}

export function ValidQuery(querySchema) {
  const properties = Object.entries(convertToJsonSchema(querySchema).properties);
  return createParameter(
    (request) => parseTextFields(querySchema, request.query),
    properties.map(([name, schema]) => ApiQuery({ name, schema, required: false })),
  );
}
