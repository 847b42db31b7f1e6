import { instantSchema } from '@food-journal/core';
import { array, object, string, type InferType } from 'yup';

// WHOOP omits refresh_token when the offline scope is not granted; such a grant would last an hour.
export const tokenResponseSchema = object({
  access_token: string().required(),
  refresh_token: string().required(),
});

// The journal uses no field of `score`, which a pending or unscorable record lacks.
const activitySchema = object({
  id: string().required(),
  start: instantSchema.required(),
  end: instantSchema.required(),
  timezone_offset: string()
    .matches(/^(Z|[+-]\d\d:\d\d)$/)
    .required(),
  sport_name: string().nullable(),
});

export const activityPageSchema = object({
  records: array(activitySchema.required()).required(),
  next_token: string().nullable(),
});

export type WhoopActivity = InferType<typeof activitySchema>;
