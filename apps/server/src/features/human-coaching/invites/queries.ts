import { randomInt, randomUUID } from 'node:crypto';
import {
  DAY_MS,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  type Invite,
  type NewInvite,
} from '@food-journal/core';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/api-error.ts';
import { buildCoachName } from '../names.ts';
import { coachInvites } from '../tables.ts';

const INVITE_COLUMNS = {
  id: coachInvites.id,
  code: coachInvites.code,
  label: coachInvites.label,
  coversBilling: coachInvites.coversBilling,
  expiresAt: coachInvites.expiresAt,
};

function generateInviteCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export async function insertInvite(
  dependencies: ServerDependencies,
  coachId: string,
  newInvite: NewInvite,
): Promise<Invite> {
  const { database, clock } = dependencies;
  const [invite] = await database
    .insert(coachInvites)
    .values({
      id: randomUUID(),
      coachId,
      code: generateInviteCode(),
      label: newInvite.label ?? '',
      coversBilling: newInvite.coversBilling ?? true,
      expiresAt: new Date(clock.getCurrentTime().getTime() + INVITE_LIFETIME_DAYS * DAY_MS).toISOString(),
    })
    .onConflictDoNothing({ target: coachInvites.code })
    .returning(INVITE_COLUMNS);
  // No row means that the code collided with an existing one.
  return invite ?? insertInvite(dependencies, coachId, newInvite);
}

/** Returns the coach's unexpired invites, newest first. */
export function readOpenInvites({ database, clock }: ServerDependencies, coachId: string): Promise<Invite[]> {
  return database
    .select(INVITE_COLUMNS)
    .from(coachInvites)
    .where(
      and(
        eq(coachInvites.coachId, coachId),
        gt(coachInvites.expiresAt, clock.getCurrentTime().toISOString()),
      ),
    )
    .orderBy(desc(coachInvites.expiresAt), coachInvites.code);
}

export async function requireOpenInvite({ database, clock }: ServerDependencies, code: string) {
  const [invite] = await database
    .select({
      ...INVITE_COLUMNS,
      coachId: coachInvites.coachId,
      coachName: buildCoachName(coachInvites.coachId),
    })
    .from(coachInvites)
    .where(
      and(eq(coachInvites.code, code), gt(coachInvites.expiresAt, clock.getCurrentTime().toISOString())),
    );
  if (invite === undefined) throw createInviteNotFoundError();
  return invite;
}

/** Returns whether this call deleted the invite; of two concurrent calls, one does. */
export async function deleteInvite(
  { database }: ServerDependencies,
  { id, coachId }: { id: string; coachId: string },
): Promise<boolean> {
  const { rowCount } = await database
    .delete(coachInvites)
    .where(and(eq(coachInvites.id, id), eq(coachInvites.coachId, coachId)));
  return rowCount === 1;
}

export function createInviteNotFoundError(): ApiError {
  return new ApiError('invite_not_found', 'code is unknown, expired, cancelled or already used');
}
