import type { EndpointInput, PatternReport } from '@food-journal/core';
import type { RequestContext } from '../../http/request-context.ts';
import { getCurrentDate } from '../account/current-date.ts';
import { readProfile } from '../account/queries.ts';
import { requireJournalAccess } from '../journal/access.ts';
import { readPatternReport } from './read-pattern-report.ts';

export async function getPatterns(
  context: RequestContext,
  input: EndpointInput<'getPatterns'>,
): Promise<PatternReport> {
  const access = await requireJournalAccess(context, { viewerId: context.userId, ownerId: input.userId });
  const { timeZone } = await readProfile(context, access.ownerId);
  return readPatternReport(context, access, getCurrentDate(context.clock, timeZone));
}
