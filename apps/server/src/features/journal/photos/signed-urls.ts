import { EMPTY_MEAL_PHOTO, MINUTE_MS, type MealPhoto } from '@food-journal/core';
import type { ServerDependencies } from '../../../dependencies.ts';
import { areSignaturesEqual, createSignature } from '../../../signatures.ts';

const URL_LIFETIME_MS = 15 * MINUTE_MS;

export function signMealPhoto(
  { clock, config }: ServerDependencies,
  { id, photoId }: { id: string; photoId: string | null },
): MealPhoto {
  if (photoId === null) return EMPTY_MEAL_PHOTO;
  const expires = String(clock.getCurrentTime().getTime() + URL_LIFETIME_MS);
  const baseUrl = `${config.publicUrl}/v1/photos/${id}`;
  const query = `expires=${expires}&signature=${createPhotoSignature(config.secretKey, id, expires)}`;
  return { photoId, photoUrl: `${baseUrl}/full?${query}`, thumbnailUrl: `${baseUrl}/thumbnail?${query}` };
}

export function isPhotoUrlValid(
  { clock, config }: ServerDependencies,
  { id, expires, signature }: { id: string; expires: string; signature: string },
): boolean {
  return (
    areSignaturesEqual(signature, createPhotoSignature(config.secretKey, id, expires)) &&
    Number(expires) > clock.getCurrentTime().getTime()
  );
}

function createPhotoSignature(secretKey: string, mealId: string, expires: string): string {
  return createSignature(secretKey, 'photo-url', `${mealId}\n${expires}`);
}
