import type { EndpointInput } from '@food-journal/core';
import type { RequestContext } from '../../../http/request-context.ts';
import { hashToken } from '../../auth/sessions.ts';
import { replacePushToken } from './queries.ts';

export function registerPushToken(
  context: RequestContext,
  { token }: EndpointInput<'registerPushToken'>,
): Promise<void> {
  return replacePushToken(context, hashToken(context.sessionToken), token);
}
