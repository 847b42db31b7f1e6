import { getAllowancePeriod, type Allowance, type AllowanceTerms } from '@food-journal/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { aiCoachAllowances } from './tables.ts';

export interface PeriodAllowance extends Allowance {
  periodStartsAt: string;
}

/** Returns the allowance of the current period. */
export async function readAllowance(
  { database, clock }: ServerDependencies,
  userId: string,
  { messageLimit, periodAnchorAt }: AllowanceTerms,
): Promise<PeriodAllowance> {
  const period = getAllowancePeriod(periodAnchorAt, clock.getCurrentTime());
  const periodStartsAt = period.startsAt.toISOString();
  const [row] = await database
    .select({ usedCount: aiCoachAllowances.usedCount })
    .from(aiCoachAllowances)
    .where(and(eq(aiCoachAllowances.userId, userId), eq(aiCoachAllowances.periodStartsAt, periodStartsAt)));
  return {
    messageLimit,
    usedCount: row?.usedCount ?? 0,
    periodStartsAt,
    resetsAt: period.endsAt.toISOString(),
  };
}

export async function incrementUsedCount(
  database: Database,
  userId: string,
  periodStartsAt: string,
): Promise<void> {
  await database
    .insert(aiCoachAllowances)
    .values({ userId, periodStartsAt, usedCount: 1 })
    .onConflictDoUpdate({
      target: [aiCoachAllowances.userId, aiCoachAllowances.periodStartsAt],
      set: { usedCount: sql`${aiCoachAllowances.usedCount} + 1` },
    });
}
