import { readFileSync } from 'node:fs';
import { buildRequest, endpoints } from '@food-journal/core';
import { buildNewEntry, TEST_WEEK } from '../entries.ts';

// Relative to the repository root, because jest has no `import.meta`.
export const MEAL_PHOTO_PATH = 'test/support/meal-photo.jpg';
export const MEAL_JPEG = readFileSync(MEAL_PHOTO_PATH);

/** An API client; without `session` it is anonymous. Every response is `{ statusCode, headers, body }`. */
export function createTestClient(sendHttpRequest, session) {
  const authorization = session ? { authorization: `Bearer ${session.token}` } : {};

  /** Sends any HTTP request. `body` of the response is parsed when it is JSON, and otherwise a Buffer. */
  async function sendRaw({ headers, ...options }) {
    const response = await sendHttpRequest({ ...options, headers: { ...authorization, ...headers } });
    const isJson =
      response.headers['content-type']?.startsWith('application/json') && response.rawPayload.length > 0;
    return {
      statusCode: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(response.rawPayload) : response.rawPayload,
    };
  }

  /** Calls a row of the endpoint table and returns the response, whatever its status. */
  function sendRequest(name, input = {}, headers = {}) {
    return sendRaw({ ...buildRequest(endpoints[name], input), headers });
  }

  /** Calls a row of the endpoint table and returns its output; throws on an error status. */
  async function callEndpoint(name, input) {
    const { statusCode, body } = await sendRequest(name, input);
    if (statusCode >= 400) throw new Error(`${name} answered ${statusCode}: ${JSON.stringify(body)}`);
    return body;
  }

  function createEntry(type, fields) {
    return callEndpoint('createEntry', buildNewEntry(type, fields));
  }

  function uploadPhoto(mealId, { jpeg = MEAL_JPEG, recognize = false } = {}) {
    const url = `/v1/entries/${mealId}/photo?recognize=${recognize}`;
    return sendRaw({ method: 'PUT', url, headers: { 'content-type': 'image/jpeg' }, body: jpeg });
  }

  return {
    id: session?.userId,
    token: session?.token,
    sendRaw,
    sendRequest,
    callEndpoint,
    createEntry,
    uploadPhoto,
    /** Takes the options of `uploadPhoto` and the fields of a meal, and returns the meal after the upload. */
    async createPhotoMeal({ jpeg, recognize, ...fields } = {}) {
      const meal = await createEntry('meal', fields);
      return (await uploadPhoto(meal.id, { jpeg, recognize })).body;
    },
    getEntry: (id) => callEndpoint('getEntry', { id }),
    async listEntries(range = TEST_WEEK) {
      return (await callEndpoint('getJournal', { userId: session.userId, ...range })).entries;
    },
  };
}
