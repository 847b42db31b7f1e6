import {
  SECOND_MS,
  type EntryChanges,
  type MealEntry,
  type NewEntry,
  type ZonedInstant,
} from '@food-journal/core';
import { filterMutationsByName, type MutationDraft } from '../../../outbox/mutation.ts';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { getMutationEntryId, type JournalEntry } from './apply-pending-mutations.ts';
import { buildCreateDraft, buildDeleteDraft, buildUpdateDraft, buildUploadDraft } from './mutation-drafts.ts';
import { isAiAllowed, storeEntry } from './mutation-handlers.ts';

// Except for requestRecognition, an action resolves once it is stored on the phone, and rejects when storage fails.

/** How long a screen offers Undo. */
export const UNDO_DURATION_MS = 5 * SECOND_MS;
// The delete waits slightly longer, so that a tap at the last moment still finds it in the outbox.
const UNDO_WINDOW_MS = UNDO_DURATION_MS + SECOND_MS;

type WithoutId<Fields> = Fields extends unknown ? Omit<Fields, 'id'> : never;
export type EntryFields = WithoutId<NewEntry>;
type MealFields = Omit<Extract<EntryFields, { type: 'meal' }>, 'type'>;

/** Returns the new entry's id. */
export async function createEntry(
  { outbox, generateId }: AccountScope,
  fields: EntryFields,
): Promise<string> {
  const id = generateId();
  await outbox.enqueue(buildCreateDraft({ newEntry: { ...fields, id } }));
  return id;
}

/** Saves a meal with the picked photo at `photoUri`, and returns its id. */
export async function createPhotoMeal(
  scope: AccountScope,
  photoUri: string,
  fields: MealFields,
): Promise<string> {
  const id = scope.generateId();
  const upload = await importPhoto(scope, id, photoUri, isAiAllowed(scope));
  await scope.outbox.enqueue(buildCreateDraft({ newEntry: { ...fields, id, type: 'meal' } }), upload);
  return id;
}

/** Adds a photo to a meal, or replaces its photo. */
export async function setMealPhoto(scope: AccountScope, meal: MealEntry, photoUri: string): Promise<void> {
  // A result would be added to the items of the previous photo, or discarded in favour of typed ones.
  const shouldRecognize = isAiAllowed(scope) && meal.items.length === 0;
  const rejectedUploads = listQueuedUploads(scope, meal.id).filter(
    (upload) => upload.rejectionCode !== undefined,
  );
  await scope.outbox.enqueue(await importPhoto(scope, meal.id, photoUri, shouldRecognize));
  for (const { id } of rejectedUploads) await scope.outbox.discard(id);
}

/** Saves a copy of `source` at `time`, without its reflection, and returns the copy's id. */
export async function repeatMeal(
  scope: AccountScope,
  source: MealEntry,
  time: ZonedInstant,
): Promise<string> {
  const { items, kcal, proteinGrams, carbsGrams, fatGrams, isPrivate, photoId, photoUrl, thumbnailUrl } =
    source;
  const id = scope.generateId();
  const newEntry = {
    ...time,
    id,
    type: 'meal',
    items,
    kcal,
    proteinGrams,
    carbsGrams,
    fatGrams,
    isPrivate,
  } as const;

  const sourceUpload = listQueuedUploads(scope, source.id).at(-1);
  if (sourceUpload) {
    const upload = createUploadDraft(scope, id, false);
    await scope.photoFiles.copyPhoto(sourceUpload.input.fileName, upload.input.fileName);
    await scope.outbox.enqueue(buildCreateDraft({ newEntry }), upload);
  } else {
    const sourcePhoto = { photoId, photoUrl, thumbnailUrl };
    await scope.outbox.enqueue(
      buildCreateDraft({ newEntry: { ...newEntry, photoSourceEntryId: source.id }, sourcePhoto }),
    );
  }
  return id;
}

/** Saves the changed fields of `entry`. This also corrects and resubmits its rejected create or updates. */
export async function updateEntry(
  scope: AccountScope,
  entry: JournalEntry,
  changes: EntryChanges,
): Promise<void> {
  const { outbox } = scope;
  const {
    syncStatus: _syncStatus,
    rejectionCode: _rejectionCode,
    queuedPhoto: _queuedPhoto,
    ...baseEntry
  } = entry;
  await outbox.enqueue(buildUpdateDraft(scope.generateId(), { baseEntry, changes }));

  const mutations = outbox.getMutations().filter((mutation) => getMutationEntryId(mutation) === entry.id);
  const updates = filterMutationsByName(mutations, 'updateEntry');
  const allChanges = updates.reduce<EntryChanges>(
    (merged, { input }) => ({ ...merged, ...input.changes }),
    {},
  );
  for (const mutation of mutations.filter(({ rejectionCode }) => rejectionCode !== undefined)) {
    if (mutation.name === 'createEntry') {
      await outbox.resubmit(
        buildCreateDraft({ ...mutation.input, newEntry: { ...mutation.input.newEntry, ...allChanges } }),
      );
    } else if (mutation.name === 'updateEntry') {
      await outbox.resubmit(buildUpdateDraft(mutation.id, { baseEntry, changes: allChanges }));
    }
  }
}

/** Returns the function for Undo, which resolves to `false` once the delete can have been sent. */
export async function deleteEntry(
  { outbox, generateId }: AccountScope,
  entryId: string,
): Promise<() => Promise<boolean>> {
  const draft = buildDeleteDraft(generateId(), entryId);
  await outbox.enqueueWithUndo(draft, UNDO_WINDOW_MS);
  return () => outbox.undo(draft.id);
}

/** The Undo of a one-tap action. */
export function undoCreateEntry({ outbox, generateId }: AccountScope, entryId: string): Promise<void> {
  return outbox.enqueue(buildDeleteDraft(generateId(), entryId));
}

/** "Recognise now". It needs a connection, and rejects with the server's reason when recognition is refused. */
export async function requestRecognition(scope: AccountScope, mealId: string): Promise<void> {
  await storeEntry(scope, await scope.api.callEndpoint('requestRecognition', { id: mealId }));
}

async function importPhoto(
  scope: AccountScope,
  mealId: string,
  photoUri: string,
  shouldRecognize: boolean,
): Promise<MutationDraft> {
  const upload = createUploadDraft(scope, mealId, shouldRecognize);
  await scope.photoFiles.importPhoto(photoUri, upload.input.fileName);
  return upload;
}

function createUploadDraft({ generateId }: AccountScope, mealId: string, shouldRecognize: boolean) {
  const id = generateId();
  return buildUploadDraft(id, { mealId, fileName: `${id}.jpg`, shouldRecognize });
}

function listQueuedUploads({ outbox }: AccountScope, mealId: string) {
  return filterMutationsByName(outbox.getMutations(), 'uploadPhoto').filter(
    ({ input }) => input.mealId === mealId,
  );
}
