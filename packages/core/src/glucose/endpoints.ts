import { array, number, object, type InferType } from 'yup';
import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import { createNonBlankTextSchema, instantSchema, utcOffsetSchema } from '../api/schemas.ts';

export const GLUCOSE_RANGE_MG_DL = { min: 20, max: 600 };
export const MAX_READINGS_PER_REQUEST = 500;
const MAX_EXTERNAL_ID_LENGTH = 200;

const externalIdSchema = createNonBlankTextSchema(MAX_EXTERNAL_ID_LENGTH).required();

const glucoseSampleSchema = object({
  externalId: externalIdSchema,
  measuredAt: instantSchema.required(),
  utcOffsetMinutes: utcOffsetSchema.required(),
  // No range here: the server ignores a value outside GLUCOSE_RANGE_MG_DL and keeps the rest of the batch.
  glucoseMgDl: number().required(),
});

const glucoseChangesSchema = object({
  readings: array(glucoseSampleSchema.required()).max(MAX_READINGS_PER_REQUEST).required(),
  deletedExternalIds: array(externalIdSchema).max(MAX_READINGS_PER_REQUEST),
});

/** A reading with its id in the phone's health store. */
export type GlucoseSample = InferType<typeof glucoseSampleSchema>;
export type GlucoseChanges = InferType<typeof glucoseChangesSchema>;

export const glucoseEndpoints = {
  importGlucoseReadings: {
    method: 'POST',
    path: '/v1/glucose-readings',
    input: glucoseChangesSchema,
    output: declareOutput<{ storedCount: number }>(),
  },
  getGlucoseSummary: {
    method: 'GET',
    path: '/v1/glucose-summary',
    input: emptyInputSchema,
    output: declareOutput<{ hasReadings: boolean }>(),
  },
  deleteGlucoseReadings: {
    method: 'DELETE',
    path: '/v1/glucose-readings',
    input: emptyInputSchema,
    output: declareOutput(),
  },
} satisfies Record<string, Endpoint>;
