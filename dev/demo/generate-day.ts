import {
  buildEntry,
  getWeekdayIndex,
  RATING_RANGE,
  type Entry,
  type LocalDate,
  type MealLocation,
  type ZonedInstant,
} from '@food-journal/core';
import { BREAKFASTS, DINNERS, LUNCHES, SNACKS, type DishList } from './dishes.ts';
import { createRandom, deriveId, type Random } from './random.ts';

interface Day {
  userId: string;
  localDate: LocalDate;
  random: Random;
}

const MEAN_SLEEP_HOURS = 7.1;

/**
 * Generates one day of a journal in the system time zone; the same arguments give the same entries.
 * Two effects are planted for Insights to find: energy follows sleep, and mood follows longer movement.
 * A meal's `photoId` is the `photoName` of its dish.
 */
export function generateDay(userId: string, localDate: LocalDate): Entry[] {
  const random = createRandom(`${userId}:${localDate}`);
  const day = { userId, localDate, random };
  const isWeekend = getWeekdayIndex(localDate) >= 5;
  const wakeHour = random.getNumber(6.3, 7.2) + (isWeekend ? 0.9 : 0);
  const sleepHours = random.getNormal(MEAN_SLEEP_HOURS, 0.75);
  const hasMovement = random.getBoolean(0.65);
  const movementMinutes = random.pickItem([20, 25, 30, 40, 45, 50]);
  const meanMoodRating = hasMovement && movementMinutes > 30 ? 4.2 : 3.2;

  return [
    generateSleep(day, wakeHour, sleepHours),
    generateMeal(day, wakeHour + random.getNumber(0.6, 1.1), BREAKFASTS, 'home'),
    generateMeal(day, random.getNumber(12.3, 13.9), LUNCHES, isWeekend ? 'home' : 'work'),
    ...(random.getBoolean(0.45) ? [generateMeal(day, random.getNumber(15.5, 16.5), SNACKS, 'other')] : []),
    generateMeal(day, random.getNumber(18.6, 20.4), DINNERS, random.getBoolean(0.75) ? 'home' : 'restaurant'),
    ...[9.2, 11, 11.8, 14.8, 17]
      .filter(() => random.getBoolean(0.85))
      .map((hour) => generateWater(day, hour)),
    ...(hasMovement ? [generateMovement(day, movementMinutes)] : []),
    generateMood(day, meanMoodRating, 3.2 + 0.9 * (sleepHours - MEAN_SLEEP_HOURS)),
  ];
}

function generateSleep(day: Day, wakeHour: number, sleepHours: number): Entry {
  const wakeTime = getTime(day, wakeHour);
  return buildEntry({
    ...createBase(day, 'sleep', wakeHour - sleepHours),
    type: 'sleep',
    endedAt: wakeTime.occurredAt,
    endUtcOffsetMinutes: wakeTime.utcOffsetMinutes,
    qualityRating: generateRating(day, 3.4 + 0.6 * (sleepHours - MEAN_SLEEP_HOURS)),
  });
}

function generateMeal(day: Day, hour: number, dishes: DishList, location: MealLocation): Entry {
  const { random } = day;
  const { photoName, items, nutrition } = random.pickItem(dishes);
  const usualReason = location === 'restaurant' ? 'social' : 'hungry';
  const meal = buildEntry({
    ...createBase(day, photoName, hour),
    ...nutrition,
    type: 'meal',
    items,
    location,
    reason: dishes === SNACKS ? random.pickItem(['habit', 'bored', 'stress'] as const) : usualReason,
    tasteRating: generateRating(day, location === 'home' ? 4.2 : 3.6),
    feelingAfter: random.pickItem(['Satisfied', 'Satisfied', 'Energised', 'Light', 'Full', null]),
    note: random.getBoolean(0.1)
      ? random.pickItem(['Ate slowly, without my phone.', 'Would make this again.'])
      : null,
  });
  return { ...meal, photoId: photoName, recognitionStatus: 'done' };
}

function generateWater(day: Day, usualHour: number): Entry {
  return buildEntry({
    ...createBase(day, `water-${usualHour}`, usualHour + day.random.getNumber(0, 0.4)),
    type: 'water',
    volumeMl: day.random.pickItem([250, 250, 500]),
  });
}

function generateMovement(day: Day, durationMinutes: number): Entry {
  return buildEntry({
    ...createBase(day, 'movement', day.random.getNumber(17.1, 17.6)),
    type: 'movement',
    kind: day.random.pickItem(['Walking', 'Running', 'Cycling', 'Yoga']),
    durationMinutes,
  });
}

function generateMood(day: Day, meanMoodRating: number, meanEnergyRating: number): Entry {
  const moodRating = generateRating(day, meanMoodRating);
  const tagOptions =
    moodRating >= 4 ? (['Calm', 'Focused', 'Grateful'] as const) : (['Tired', 'Stressed'] as const);
  return buildEntry({
    ...createBase(day, 'mood', day.random.getNumber(14, 18.5)),
    type: 'mood',
    moodRating,
    energyRating: generateRating(day, meanEnergyRating),
    tags: [day.random.pickItem<string>(tagOptions)],
  });
}

function generateRating({ random }: Day, mean: number): number {
  return Math.min(RATING_RANGE.max, Math.max(RATING_RANGE.min, Math.round(random.getNormal(mean, 0.6))));
}

function createBase(day: Day, entryName: string, hour: number): ZonedInstant & { id: string } {
  return { id: deriveId(`${day.userId}:${day.localDate}:${entryName}`), ...getTime(day, hour) };
}

/** A negative `hour` is on the previous evening. */
function getTime({ localDate }: Day, hour: number): ZonedInstant {
  const time = new Date(`${localDate}T00:00`);
  time.setMinutes(Math.round(hour * 60));
  return { occurredAt: time.toISOString(), utcOffsetMinutes: 0 - time.getTimezoneOffset() };
}
