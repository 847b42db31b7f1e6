import { EMPTY_MEAL_PHOTO, MINUTE_MS, type MealPhoto } from '@food-journal/core';
import type { ServerDependencies } from '../../../dependencies.ts';
import { areSignaturesEqual, createSignature } from '../../../signatures.ts';

const URL_LIFETIME_MS = 15 * MINUTE_MS;

interface PhotoGrant {
  id: string;
  viewerId: string;
  expires: string;
}

/** The URLs name `viewerId`, so that a download can check that the viewer still has access. */
export function signMealPhoto(
  { clock, config }: ServerDependencies,
  viewerId: string,
  { id, photoId }: { id: string; photoId: string | null },
): MealPhoto {
  if (photoId === null) return EMPTY_MEAL_PHOTO;
  // The URL is constant within a minute, so that a polled response does not reload its images.
  const minuteStartMs = Math.floor(clock.getCurrentTime().getTime() / MINUTE_MS) * MINUTE_MS;
  const expires = String(minuteStartMs + URL_LIFETIME_MS);
  const baseUrl = `${config.publicUrl}/v1/photos/${id}`;
  const signature = createPhotoSignature(config.secretKey, { id, viewerId, expires });
  // With photoId, an HTTP cache cannot answer for a replaced photo. The download ignores it.
  const query = `photoId=${photoId}&viewerId=${viewerId}&expires=${expires}&signature=${signature}`;
  return { photoId, photoUrl: `${baseUrl}/full?${query}`, thumbnailUrl: `${baseUrl}/thumbnail?${query}` };
}

export function isPhotoUrlValid(
  { clock, config }: ServerDependencies,
  { signature, ...grant }: PhotoGrant & { signature: string },
): boolean {
  return (
    areSignaturesEqual(signature, createPhotoSignature(config.secretKey, grant)) &&
    Number(grant.expires) > clock.getCurrentTime().getTime()
  );
}

function createPhotoSignature(secretKey: string, { id, viewerId, expires }: PhotoGrant): string {
  return createSignature(secretKey, 'photo-url', `${id}\n${viewerId}\n${expires}`);
}
