import type { Flags } from '@food-journal/core';
import type { RequestContext } from '../../http/request-context.ts';

export function getFlags({ flags }: RequestContext): Promise<Flags> {
  return Promise.resolve(flags);
}
