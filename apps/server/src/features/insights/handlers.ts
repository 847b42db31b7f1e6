import type { EndpointInput, PatternReport } from '@food-journal/core';
import type { RequestContext } from '../../http/request-context.ts';
import { getCurrentDate } from '../account/current-date.ts';
import { readProfile } from '../account/queries.ts';
import { requireJournalAccess } from '../journal/access.ts';
import { buildPatternReport, readPatternWindow } from './read-pattern-report.ts';

export async function getPatterns(
  context: RequestContext,
  input: EndpointInput<'getPatterns'>,
): Promise<PatternReport> {
  const access = await requireJournalAccess(context, { viewerId: context.userId, ownerId: input.userId });
  const { timeZone } = await readProfile(context, access.ownerId);
  const today = getCurrentDate(context.clock, timeZone);
  return buildPatternReport(await readPatternWindow(context, access, today), today);
}
