import type { MealChallengeMark } from '../challenges/challenge.ts';
import type { LocalDate } from '../time/local-date.ts';

export const ENTRY_TYPES = ['meal', 'mood', 'water', 'movement', 'sleep'] as const;
export const ENTRY_SOURCES = ['manual', 'strap', 'health'] as const;
export const MEAL_REASONS = ['hungry', 'bored', 'social', 'stress', 'habit', 'other'] as const;
export const MEAL_LOCATIONS = ['home', 'restaurant', 'work', 'car', 'other'] as const;
export const RECOGNITION_STATUSES = ['none', 'pending', 'done', 'failed'] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];
export type EntrySource = (typeof ENTRY_SOURCES)[number];
export type MealReason = (typeof MEAL_REASONS)[number];
export type MealLocation = (typeof MEAL_LOCATIONS)[number];
export type RecognitionStatus = (typeof RECOGNITION_STATUSES)[number];

export const FIRST_REVISION = 1;

export interface EntryBase {
  id: string;
  /** An ISO 8601 UTC instant. For movement and sleep, the start. */
  occurredAt: string;
  utcOffsetMinutes: number;
  localDate: LocalDate;
  isPrivate: boolean;
  source: EntrySource;
  /** Increases with every change on the server; 0 for an entry that the server has not stored. */
  revision: number;
}

export interface MealItem {
  name: string;
  portion: string;
}

export interface Nutrition {
  kcal: number | null;
  proteinGrams: number | null;
  carbsGrams: number | null;
  fatGrams: number | null;
}

export interface MealPhoto {
  /** Identifies the image content, so it is the cache key. The signed URLs expire after 15 minutes. */
  photoId: string | null;
  photoUrl: string | null;
  thumbnailUrl: string | null;
}

export interface MealEntry extends EntryBase, Nutrition, MealPhoto {
  type: 'meal';
  items: MealItem[];
  recognitionStatus: RecognitionStatus;
  reason: MealReason | null;
  tasteRating: number | null;
  location: MealLocation | null;
  feelingAfter: string | null;
  note: string | null;
  challengeMarks: MealChallengeMark[];
}

export interface MoodEntry extends EntryBase {
  type: 'mood';
  moodRating: number;
  energyRating: number;
  tags: string[];
  note: string | null;
}

export interface WaterEntry extends EntryBase {
  type: 'water';
  volumeMl: number;
}

export interface MovementEntry extends EntryBase {
  type: 'movement';
  durationMinutes: number;
  kind: string;
}

export interface SleepEntry extends EntryBase {
  type: 'sleep';
  endedAt: string;
  /** The UTC offset at `endedAt`; `null` means `utcOffsetMinutes`. They differ across a clock change. */
  endUtcOffsetMinutes: number | null;
  qualityRating: number | null;
}

export type Entry = MealEntry | MoodEntry | WaterEntry | MovementEntry | SleepEntry;
export type EntryOfType<Type extends EntryType> = Extract<Entry, { type: Type }>;

export function filterEntriesByType<Item extends Entry, Type extends EntryType>(
  entries: readonly Item[],
  type: Type,
): Extract<Item, { type: Type }>[] {
  return entries.filter((entry): entry is Extract<Item, { type: Type }> => entry.type === type);
}
