import type { EndpointInput, Entry } from '@food-journal/core';
import { runInTransaction } from '../../database/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { claimIdempotencyKey } from '../../http/idempotency.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { lockMeal, setHasEditedItems } from '../journal/write-entries.ts';
import { reserveRecognition, startRecognition } from './start-recognition.ts';

export function requestRecognition(
  requestContext: RequestContext,
  { id }: EndpointInput<'requestRecognition'>,
): Promise<Entry> {
  return runInTransaction(requestContext, async (context) => {
    const meal = await lockMeal(context, context.userId, id);
    if (meal.photoId === null) throw createNotFoundError('Photo');
    if (!(await claimIdempotencyKey(context)) || meal.recognitionStatus === 'pending') return meal;

    const refusal = await reserveRecognition(context);
    if (refusal !== null) throw refusal;
    await setHasEditedItems(context.database, id, false);
    return startRecognition(context, meal);
  });
}
