import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';
import { resolveSchema } from './parse-input.js';

// `today` bounds a schema's values but never changes its shape.
const ARBITRARY_DATE = '2000-01-01';

const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.string()).optional(),
});

export function convertToJsonSchema(schemaOrFactory) {
  const schema = resolveSchema(schemaOrFactory, ARBITRARY_DATE);
  return { ...z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' }) };
}

export function serveOpenApiDocument(app) {
  const baseDocument = new DocumentBuilder()
    .setTitle('Mizalla API')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .build();
  const createDocument = () => {
    const document = SwaggerModule.createDocument(app, baseDocument);
    document.components.schemas.Error = convertToJsonSchema(errorSchema);
    const content = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };
    for (const operation of Object.values(document.paths).flatMap(Object.values)) {
      operation.responses.default = { description: 'Error', content };
    }
    return document;
  };
  SwaggerModule.setup('openapi', app, createDocument, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
