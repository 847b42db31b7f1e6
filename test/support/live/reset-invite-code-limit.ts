import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { INVITE_CODE_IP_LIMIT } from '@food-journal/server/features/human-coaching/invites/rate-limits.ts';
import { createSignature } from '@food-journal/server/signatures.ts';

/** All tests reach a live server from the loopback address, so their attempts count against one limit. */
export async function resetInviteCodeLimit({ database, config }: ServerDependencies): Promise<void> {
  const subjectHash = createSignature(config.secretKey, INVITE_CODE_IP_LIMIT.name, '127.0.0.1');
  await database.$client.query('delete from rate_limit_windows where subject_hash = $1', [subjectHash]);
}
