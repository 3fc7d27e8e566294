import { z } from 'zod';
import {
  APPLICATION_STATUSES,
  DEFAULT_PAGE_SIZE,
  DOCUMENT_KINDS,
  INSURANCE_TYPES,
  MAX_COVERAGE_ROW_COUNT,
  MAX_PAGE_SIZE,
  MEDIA_KINDS,
  PUSH_PLATFORMS,
  VEHICLE_USAGES,
} from './constants.js';
import { parseBirthDate, parseDate, parseRequestedStart } from './date-fields.js';
import { DOCUMENT_FIELDS } from './document-fields.js';
import {
  parseCoverageLimit,
  parseDeductible,
  parsePremium,
  parseVehicleValue,
} from './money-fields.js';
import { parseContactPhone, parseFullName, parseMobile, parseNationalId } from './person-fields.js';
import { parsePlateLetters, parsePlateNumber } from './plate.js';
import { parsePolicyNumber } from './reference-fields.js';
import { parseEmail, parseSignInCode } from './sign-in-fields.js';
import {
  parseRejectionReason,
  parseShortText,
  parseSupportMessage,
  parseTitle,
} from './text-fields.js';
import { createFieldSchema, createOptionalFieldSchema } from './validation.js';
import { parseSequenceNumber, parseVehicleYear, parseVin } from './vehicle-fields.js';

export const idSchema = z.guid().toLowerCase();

export const emailCodeSchema = z.object({ email: createFieldSchema(parseEmail) });
export const verifyCodeSchema = emailCodeSchema.extend({
  code: createFieldSchema(parseSignInCode),
});

export function createProfileSchema({ today }) {
  return z.object({
    fullName: createFieldSchema(parseFullName),
    nationalId: createFieldSchema(parseNationalId),
    mobile: createFieldSchema(parseMobile),
    birthDate: createFieldSchema(parseBirthDate, { today }),
    city: createFieldSchema(parseShortText),
  });
}

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,2048}$/),
  platform: z.enum(PUSH_PLATFORMS),
});

export const readingConsentSchema = z.object({ granted: z.boolean() });

export function createVehicleSchema({ today }) {
  return z.object({
    plateLetters: createFieldSchema(parsePlateLetters),
    plateNumber: createFieldSchema(parsePlateNumber),
    make: createFieldSchema(parseShortText),
    model: createFieldSchema(parseShortText),
    year: createFieldSchema(parseVehicleYear, { today }),
    colour: createFieldSchema(parseShortText),
    vin: createFieldSchema(parseVin),
    sequenceNumber: createFieldSchema(parseSequenceNumber),
    usage: z.enum(VEHICLE_USAGES),
    valueSar: createOptionalFieldSchema(parseVehicleValue).default(null),
    registrationMediaId: idSchema.nullish(),
    registrationExpiryDate: createOptionalFieldSchema(parseDate),
  });
}

export const coverPhotoSchema = z.object({ mediaId: idSchema });

export const mediaUploadSchema = z
  .object({ kind: z.enum(MEDIA_KINDS), vehicleId: idSchema.optional() })
  .refine(({ kind, vehicleId }) => kind !== 'vehicle_photo' || vehicleId, {
    path: ['vehicleId'],
    error: 'required',
  });

/** Confirmed fields are stored as strings, and blank optional ones are omitted. */
function createDocumentFieldsSchema(kind, { today }) {
  const fieldSchemas = Object.entries(DOCUMENT_FIELDS[kind]).map(([key, field]) => {
    const createSchema = field.isRequired ? createFieldSchema : createOptionalFieldSchema;
    return [key, createSchema(field.parseInput, { today })];
  });
  return z.object(Object.fromEntries(fieldSchemas)).transform((fields) => {
    const filledEntries = Object.entries(fields).filter(([, value]) => value);
    return Object.fromEntries(filledEntries.map(([key, value]) => [key, String(value)]));
  });
}

function createPerDocumentSchema(createSchema) {
  return z.object(Object.fromEntries(DOCUMENT_KINDS.map((kind) => [kind, createSchema(kind)])));
}

export function createApplicationSchema({ today }) {
  return z.object({
    vehicleId: idSchema,
    type: z.enum(INSURANCE_TYPES),
    requestedStart: createFieldSchema(parseRequestedStart, { today }),
    documents: createPerDocumentSchema(() => idSchema),
    applicantData: createPerDocumentSchema((kind) => createDocumentFieldsSchema(kind, { today })),
    consent: z.literal(true, { error: 'sharing_consent_required' }),
  });
}

const coverageRowSchema = z.object({
  item: createFieldSchema(parseTitle),
  limitSar: createOptionalFieldSchema(parseCoverageLimit).default(null),
});

export const acceptanceSchema = z.object({
  insurerId: idSchema,
  policyNumber: createFieldSchema(parsePolicyNumber),
  coverage: z
    .array(coverageRowSchema)
    .min(1, { error: 'coverage_required' })
    .max(MAX_COVERAGE_ROW_COUNT, { error: 'coverage_too_many' }),
  premiumSar: createFieldSchema(parsePremium),
  deductibleSar: createFieldSchema(parseDeductible),
});

export const rejectionSchema = z.object({ reason: createFieldSchema(parseRejectionReason) });

export const insurerSchema = z.object({
  name: createFieldSchema(parseTitle),
  supportPhone: createFieldSchema(parseContactPhone),
  supportEmail: createFieldSchema(parseEmail),
});

export const markReadSchema = z.object({ applicationId: idSchema.optional() });

export const supportTicketSchema = z.object({
  subject: createFieldSchema(parseTitle),
  message: createFieldSchema(parseSupportMessage),
});

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .transform((limit) => Math.min(limit, MAX_PAGE_SIZE))
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(300).optional(),
});

export const applicationsQuerySchema = pageQuerySchema.extend({
  status: z.enum(APPLICATION_STATUSES).optional(),
  vehicleId: idSchema.optional(),
});

export const reviewQueueQuerySchema = pageQuerySchema.extend({
  status: z.enum(APPLICATION_STATUSES).optional(),
  q: createOptionalFieldSchema(parseShortText),
});

export const reusableDocumentsQuerySchema = z.object({ vehicleId: idSchema.optional() });

export const mediaLinkQuerySchema = z.object({
  size: z.enum(['thumb', 'preview']).optional(),
  page: z.coerce.number().int().min(1).max(1000).default(1),
});
