import {
  addDays,
  DAY_MS,
  filterEntriesByType,
  isChallengeActive,
  type NewAiCoachMessage,
  type Profile,
} from '@food-journal/core';
import type { ServerDependencies } from '../../../dependencies.ts';
import { getCurrentDate } from '../../account/current-date.ts';
import { readChallenges } from '../../challenges/read-challenges.ts';
import { readMealResponses } from '../../insights/read-meal-responses.ts';
import { buildPatternReport, readPatternWindow } from '../../insights/read-pattern-report.ts';
import { getOwnerAccess } from '../../journal/access.ts';
import type { CoachContext } from '../coach-model.ts';
import { readRecentTurns } from '../read-messages.ts';
import { findMatchingMeals } from './find-matching-meals.ts';
import { renderContext } from './render-context.ts';

const RECENT_DAY_COUNT = 14;
const MAX_CONVERSATION_AGE_MS = 30 * DAY_MS;
const LISTED_REFERENCE_PATTERN = /(?<=\[)e\d+(?=\])/g;

export interface BuiltContext {
  coachContext: CoachContext;
  /** The only entries that a reply can cite. A reference such as `e12` is much shorter than an id. */
  entryIdsByReference: Map<string, string>;
}

/** Reads the same 180 days as Insights, and computes their figures with the same functions. */
export async function buildCoachContext(
  dependencies: ServerDependencies,
  profile: Profile,
  message: Omit<NewAiCoachMessage, 'id'>,
): Promise<BuiltContext> {
  const { database, clock } = dependencies;
  const access = getOwnerAccess(profile.userId);
  const today = getCurrentDate(clock, profile.timeZone);
  const conversationSince = new Date(
    clock.getCurrentTime().getTime() - MAX_CONVERSATION_AGE_MS,
  ).toISOString();
  const [patternWindow, challenges, turns] = await Promise.all([
    readPatternWindow(dependencies, access, today),
    readChallenges(database, access),
    readRecentTurns(database, profile.userId, conversationSince),
  ]);

  const recentFrom = addDays(today, 1 - RECENT_DAY_COUNT);
  const meals = filterEntriesByType(patternWindow.entries, 'meal');
  const matches = findMatchingMeals(message.body, meals, (meal) => meal.localDate < recentFrom);
  const matchResponses = await readMealResponses(database, access, matches.meals, meals);

  // Numbered from the oldest, so that a new entry changes no other reference.
  const entries = patternWindow.entries.toReversed();
  const referencesByEntryId = new Map(entries.map((entry, index) => [entry.id, `e${index + 1}`]));
  const coachContext = renderContext({
    today,
    recentFrom,
    goals: profile.goals,
    entries,
    report: buildPatternReport(patternWindow, today),
    activeChallenges: challenges.filter(isChallengeActive),
    matches,
    turns,
    question: message.body,
    details: {
      showMacros: profile.showMacros,
      volumeUnit: profile.volumeUnit,
      glucoseUnit: profile.glucoseUnit ?? message.deviceGlucoseUnit ?? 'mg_dl',
      referencesByEntryId,
      responsesByMealId: new Map([...patternWindow.responsesByMealId, ...matchResponses]),
    },
  });
  return { coachContext, entryIdsByReference: findCitableEntryIds(coachContext, referencesByEntryId) };
}

/** The model has seen only the entries that the context lists, so any other reference is invented. */
function findCitableEntryIds(
  { recentJournal, matchingMeals }: CoachContext,
  referencesByEntryId: Map<string, string>,
): Map<string, string> {
  const listedReferences = new Set(`${recentJournal}\n${matchingMeals}`.match(LISTED_REFERENCE_PATTERN));
  return new Map(
    [...referencesByEntryId]
      .filter(([, reference]) => listedReferences.has(reference))
      .map(([entryId, reference]) => [reference, entryId]),
  );
}
