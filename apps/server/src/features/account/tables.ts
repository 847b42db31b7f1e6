import { GLUCOSE_UNITS, GOALS, ONBOARDING_STEPS, VOLUME_UNITS } from '@food-journal/core';
import { boolean, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';

export const volumeUnitEnum = pgEnum('volume_unit', VOLUME_UNITS);
export const glucoseUnitEnum = pgEnum('glucose_unit', GLUCOSE_UNITS);
export const onboardingStepEnum = pgEnum('onboarding_step', ONBOARDING_STEPS);

export const profiles = pgTable('profiles', {
  userId: createUserIdColumn().primaryKey(),
  isCoach: boolean().notNull(),
  displayName: text().notNull().default(''),
  goals: text({ enum: GOALS }).array().notNull().default([]),
  showMacros: boolean().notNull().default(false),
  smartFeaturesEnabled: boolean().notNull().default(true),
  aiConsentedAt: instant(),
  timeZone: text().notNull().default('UTC'),
  volumeUnit: volumeUnitEnum().notNull().default('ml'),
  glucoseUnit: glucoseUnitEnum(),
  onboardingStep: onboardingStepEnum().notNull().default('preferences'),
});
