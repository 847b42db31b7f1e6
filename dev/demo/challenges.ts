import { addDays, filterEntriesByType, type ChallengeMark, type MealEntry } from '@food-journal/core';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { getCurrentDate } from '@food-journal/server/features/account/current-date.ts';
import { findChallenge, insertChallenge } from '@food-journal/server/features/challenges/queries.ts';
import { challengeMarks } from '@food-journal/server/features/challenges/tables.ts';
import { getOwnerAccess } from '@food-journal/server/features/journal/access.ts';
import { readEntries } from '@food-journal/server/features/journal/read-journal.ts';
import { DEMO_TIME_ZONE } from './accounts.ts';
import { deriveId } from './random.ts';

/** Gives the user a past water goal, and a home cooking challenge with marks on the generated meals. */
export async function storeDemoChallenges(dependencies: ServerDependencies, userId: string): Promise<void> {
  const { database, clock } = dependencies;
  const today = getCurrentDate(clock, DEMO_TIME_ZONE);
  const challengeId = deriveId(`${userId}:home-cooking`);

  await insertChallenge(database, userId, {
    id: deriveId(`${userId}:water-goal`),
    template: 'water_goal',
    title: 'Water goal',
    waterGoalMl: 1250,
    startedOn: addDays(today, -60),
    endedOn: addDays(today, -40),
  });
  await insertChallenge(database, userId, {
    id: challengeId,
    template: 'home_cooking',
    title: 'Home cooking',
    waterGoalMl: null,
    startedOn: addDays(today, -21),
    endedOn: null,
  });

  const challenge = await findChallenge(database, userId, challengeId);
  if (challenge === undefined) return;
  const range = { from: challenge.startedOn, to: challenge.endedOn ?? today };
  const entries = await readEntries(dependencies, getOwnerAccess(userId), range);
  const marks = filterEntriesByType(entries, 'meal')
    .filter(isUneditedDemoMeal)
    .flatMap((meal) => {
      const mark = chooseMark(meal);
      return mark === null ? [] : { entryId: meal.id, challengeId, mark };
    });
  if (marks.length > 0) await database.insert(challengeMarks).values(marks).onConflictDoNothing();
}

// Only a generated meal is recognised in its first revision.
function isUneditedDemoMeal({ revision, recognitionStatus }: MealEntry): boolean {
  return revision === 1 && recognitionStatus === 'done';
}

function chooseMark({ location, tasteRating }: MealEntry): ChallengeMark | null {
  if (location === 'home') return 'on';
  // Leaving the enjoyable meals out unmarked gives streaks of a realistic length.
  return location === 'restaurant' && tasteRating !== null && tasteRating < 4 ? 'off' : null;
}
