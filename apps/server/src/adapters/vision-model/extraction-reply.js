import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { sanitizeExtractedFields } from '@mizalla/rules/document-fields';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { OTHER_KIND } from './extraction-request.js';
import { computeValueProbabilities } from './value-probabilities.js';

// Below CONFIDENCE_THRESHOLD, so the user is asked to check the value.
const CONFIDENCE_WITHOUT_LOGPROBS = 0.5;

const tokenSchema = z.object({
  token: z.string(),
  logprob: z.number(),
  bytes: z.array(z.number()).nullish(),
});
const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string() }),
  // Servers differ in the form of logprobs, and an unknown form only lowers confidence.
  logprobs: z.object({ content: z.array(tokenSchema) }).catch({ content: [] }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema).min(1) });
const flatObjectSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));

function parseJson(text, schema, errorMessage) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The original error is dropped because it quotes `text`, which holds personal data.
    throw new Error(errorMessage);
  }
}

/** Converts the body of a chat completion to `{fields, detectedKind}`. Throws if it is unusable. */
export function parseExtractionReply(body, { kind, today }) {
  const { choices } = parseJson(
    body,
    completionSchema,
    'The vision model reply is not a chat completion',
  );
  const [{ finish_reason: finishReason, message, logprobs }] = choices;
  if (finishReason !== 'stop') throw new Error('The vision model finish_reason is not "stop"');

  const { documentKind, ...values } = parseJson(
    message.content,
    flatObjectSchema,
    'The vision model content is not a flat JSON object',
  );
  if (documentKind === OTHER_KIND) return { fields: {}, detectedKind: null };
  if (documentKind !== kind && DOCUMENT_KINDS.includes(documentKind)) {
    return { fields: {}, detectedKind: documentKind };
  }

  const probabilities = computeValueProbabilities(message.content, logprobs.content);
  const extractedFields = mapValues(values, (value, key) => ({
    value,
    confidence: probabilities.get(key) ?? CONFIDENCE_WITHOUT_LOGPROBS,
  }));
  const fields = sanitizeExtractedFields(kind, extractedFields, { today });
  const isRequestedKind = documentKind === kind || Object.keys(fields).length > 0;
  return { fields, detectedKind: isRequestedKind ? kind : null };
}
