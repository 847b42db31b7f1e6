import type { Endpoint, InputOf, OutputOf } from '@food-journal/core';
import type { ServerDependencies } from '../dependencies.ts';

export interface PublicRequestContext extends ServerDependencies {
  /** The subject of per-IP rate limits: an IPv4 address, or the first address of an IPv6 /64. */
  clientIp: string;
  /** The bearer token as sent. On a public endpoint it is unverified. */
  sessionToken: string | undefined;
  idempotencyKey: string | undefined;
}

export interface RequestContext extends PublicRequestContext {
  userId: string;
  sessionToken: string;
}

export type Handler<Definition extends Endpoint> = (
  context: Definition extends { isPublic: true } ? PublicRequestContext : RequestContext,
  input: InputOf<Definition>,
) => Promise<OutputOf<Definition>>;

export type Handlers<Table extends Record<string, Endpoint>> = {
  [Name in keyof Table]: Handler<Table[Name]>;
};
