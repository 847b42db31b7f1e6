import { array, boolean, object, string, type InferType } from 'yup';
import { createFormatSchema, createTextSchema } from '../api/schemas.ts';

export const GOALS = ['energy', 'mindful_eating', 'sleep', 'mood', 'home_cooking', 'recovery'] as const;
export const VOLUME_UNITS = ['ml', 'fl_oz'] as const;
export const GLUCOSE_UNITS = ['mg_dl', 'mmol_l'] as const;
export const ONBOARDING_STEPS = ['preferences', 'goals', 'connections', 'complete'] as const;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export type Role = 'journaler' | 'client' | 'coach';
export type Goal = (typeof GOALS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface Profile {
  userId: string;
  /** `null` after a new account took over the address while it was unconfirmed. */
  email: string | null;
  isEmailConfirmed: boolean;
  hasPassword: boolean;
  role: Role;
  displayName: string;
  goals: Goal[];
  showMacros: boolean;
  smartFeaturesEnabled: boolean;
  hasAiConsent: boolean;
  /** An IANA name. The server derives the user's current date from it. */
  timeZone: string;
  volumeUnit: VolumeUnit;
  /** `null` follows the device's region. */
  glucoseUnit: GlucoseUnit | null;
  onboardingStep: OnboardingStep;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const profileChangesSchema = object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  goals: array(string().oneOf(GOALS).required()).max(GOALS.length),
  showMacros: boolean(),
  smartFeaturesEnabled: boolean(),
  hasAiConsent: boolean(),
  timeZone: createFormatSchema('${path} must be an IANA time zone name', isTimeZone),
  volumeUnit: string().oneOf(VOLUME_UNITS),
  glucoseUnit: string().oneOf(GLUCOSE_UNITS).nullable(),
  onboardingStep: string().oneOf(ONBOARDING_STEPS),
});

export type ProfileChanges = InferType<typeof profileChangesSchema>;

/** Whether the user allows photos and journal content to be sent to the AI provider. */
export function allowsAiProcessing(profile: Pick<Profile, 'smartFeaturesEnabled' | 'hasAiConsent'>): boolean {
  return profile.smartFeaturesEnabled && profile.hasAiConsent;
}
