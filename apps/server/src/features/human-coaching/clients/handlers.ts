import {
  compareClients,
  type ClientReview,
  type ClientSummary,
  type EndpointInput,
} from '@food-journal/core';
import type { RequestContext } from '../../../http/request-context.ts';
import { requireCoachAccount, requireCoachedLink } from '../access.ts';
import { advanceReviewedAt, readClientReview, readClientSummaries } from './queries.ts';

export async function listClients(context: RequestContext): Promise<{ clients: ClientSummary[] }> {
  await requireCoachAccount(context);
  const clients = await readClientSummaries(context, context.userId);
  return { clients: clients.sort(compareClients) };
}

export async function getClientReview(
  context: RequestContext,
  { linkId }: EndpointInput<'getClientReview'>,
): Promise<ClientReview> {
  const link = await requireCoachedLink(context, linkId);
  return readClientReview(context, link.id);
}

export async function markClientReviewed(
  context: RequestContext,
  { linkId, snapshotAt }: EndpointInput<'markClientReviewed'>,
): Promise<void> {
  const link = await requireCoachedLink(context, linkId);
  // A future instant would hide entries that do not exist yet.
  const reviewedAtMs = Math.min(Date.parse(snapshotAt), context.clock.getCurrentTime().getTime());
  await advanceReviewedAt(context, link.id, new Date(reviewedAtMs).toISOString());
}
