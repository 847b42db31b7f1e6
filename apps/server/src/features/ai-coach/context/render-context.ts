import {
  addDays,
  DESCRIPTIVE_WINDOW_DAY_COUNT,
  getWeekRange,
  PATTERN_WINDOW_DAY_COUNT,
  removeNutritionFigures,
  type ChallengeHistory,
  type DateRange,
  type Entry,
  type Goal,
  type LocalDate,
  type PatternReport,
} from '@food-journal/core';
import type { CoachContext, ConversationTurn } from '../coach-model.ts';
import {
  encloseInTag,
  formatDate,
  joinLinesWithin,
  limitUserText,
  quoteUserText,
  takeItemsWithinLength,
} from './context-text.ts';
import { describeEntry, type EntryDetails } from './describe-entry.ts';
import { describeCard, describeChallenge, describePattern } from './describe-insights.ts';
import { describeDays, describePeriod, describeWeeks } from './describe-periods.ts';
import type { MealMatches } from './find-matching-meals.ts';

// With the limits of a week, a day and a question, these keep the context under 45,000 characters.
const MAX_PATTERNS_LENGTH = 1500;
const MAX_MATCHING_MEALS_LENGTH = 2000;
const MAX_MATCHING_TEXT_LENGTH = 60;
const MAX_CONVERSATION_LENGTH = 4000;
const MAX_TURN_TEXT_LENGTH = 1000;

export interface ContextSource {
  today: LocalDate;
  /** The first date that is described entry by entry. */
  recentFrom: LocalDate;
  goals: Goal[];
  /** Oldest first. */
  entries: Entry[];
  report: PatternReport;
  activeChallenges: ChallengeHistory[];
  matches: MealMatches;
  /** Newest first. */
  turns: ConversationTurn[];
  question: string;
  details: EntryDetails;
}

export function renderContext(source: ContextSource): CoachContext {
  const { today, entries, details } = source;
  const range = { from: addDays(today, 1 - PATTERN_WINDOW_DAY_COUNT), to: today };
  const currentMonday = getWeekRange(today).from;
  const completedWeekEntries = entries.filter((entry) => entry.localDate < currentMonday);
  return {
    weeklySummaries: encloseInTag('weekly_summaries', describeWeeks(completedWeekEntries, range, details)),
    recentJournal: renderRecentJournal(source, range),
    conversation: renderConversation(source),
    matchingMeals: renderMatchingMeals(source),
    question: source.question,
  };
}

function renderRecentJournal(source: ContextSource, range: DateRange): string {
  const { today, recentFrom, entries, report, activeChallenges, details } = source;
  const currentMonday = getWeekRange(today).from;
  const currentWeekEntries = entries.filter((entry) => entry.localDate >= currentMonday);
  const recentEntries = entries.filter((entry) => entry.localDate >= recentFrom);
  const patternLines = report.patterns.map((pattern) => describePattern(pattern, details));
  const cardLines = report.descriptiveCards.map((card) => describeCard(card, details));
  const challengeLines = activeChallenges.map((challenge) => describeChallenge(challenge, today, details));
  return [
    encloseInTag('profile', renderProfile(source)),
    encloseInTag('all_days', describePeriod(entries, details)),
    encloseInTag('current_week', describeWeeks(currentWeekEntries, range, details)),
    encloseInTag('patterns', joinLinesWithin(patternLines, MAX_PATTERNS_LENGTH)),
    encloseInTag(`last_${DESCRIPTIVE_WINDOW_DAY_COUNT}_days`, cardLines.join('\n')),
    encloseInTag('active_challenges', challengeLines.join('\n')),
    encloseInTag('recent_days', describeDays(recentEntries, details)),
  ].join('\n');
}

function renderProfile({ today, goals, details }: ContextSource): string {
  return [
    `today: ${formatDate(today)}`,
    `goals: ${goals.join(', ').replaceAll('_', ' ') || 'none chosen'}`,
    `nutrition: ${details.showMacros ? 'shown, as rough estimates' : 'hidden'}`,
  ].join('\n');
}

function renderConversation({ turns, details }: ContextSource): ConversationTurn[] {
  const visibleTurns = details.showMacros ? turns : removeAnswerNutrition(turns);
  // The API rejects an empty turn, which is what remains of a text that holds only hidden nutrition.
  const limitedTurns = visibleTurns.map(({ question, answer }) => ({
    question: limitUserText(question, MAX_TURN_TEXT_LENGTH, details) || '…',
    answer: limitUserText(answer, MAX_TURN_TEXT_LENGTH, details) || '…',
  }));
  return takeItemsWithinLength(
    limitedTurns,
    MAX_CONVERSATION_LENGTH,
    ({ question, answer }) => question.length + answer.length,
  ).toReversed();
}

function removeAnswerNutrition(turns: ConversationTurn[]): ConversationTurn[] {
  const questions = turns.map(({ question }) => question);
  return turns.map(({ question, answer }, index) => ({
    question,
    answer: removeNutritionFigures(answer, questions.slice(index)),
  }));
}

function renderMatchingMeals({ matches, details }: ContextSource): string {
  const countLines = matches.termCounts.map(
    ({ term, mealCount }) =>
      `${quoteUserText(term, MAX_MATCHING_TEXT_LENGTH, details)} occurs in ${mealCount} meals, recent days included`,
  );
  const mealLines = matches.meals.map(
    (meal) => `${formatDate(meal.localDate)} ${describeEntry(meal, details, MAX_MATCHING_TEXT_LENGTH)}`,
  );
  return encloseInTag(
    'matching_meals',
    joinLinesWithin([...countLines, ...mealLines], MAX_MATCHING_MEALS_LENGTH),
  );
}
