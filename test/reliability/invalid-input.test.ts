import { buildRequest, endpoints, newEntrySchemas } from '@food-journal/core';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/server/test-server.ts';
import {
  INVALID_JSON_VALUES,
  buildNewEntryInputs,
  buildValidValue,
  listReplacements,
} from './input-generator.ts';

const PLACEHOLDER = 'PLACEHOLDER';

const server = setUpTestServer();

function listValidInputs(name, id) {
  return name === 'createEntry'
    ? buildNewEntryInputs(newEntrySchemas)
    : [buildValidValue(endpoints[name].input, id)];
}

/** Sends `input` with its placeholder replaced by `json`, in the path, the query string or the body. */
function sendWithValue(user, name, input, json) {
  const { method, url, body } = buildRequest(endpoints[name], input);
  const urlText = json.startsWith('"') ? JSON.parse(json).toWellFormed() : json;
  return user.sendRaw({
    method,
    url: url.replace(PLACEHOLDER, encodeURIComponent(urlText)),
    ...(body && {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body).replace(`"${PLACEHOLDER}"`, json),
    }),
  });
}

/** Calls the endpoint once for each of its fields and each of `jsonValues`, and describes every response. */
async function sendInvalidInputs(name, jsonValues) {
  const user = await server.createUser({ isCoach: /invite|client/i.test(name) });
  const id = endpoints[name].path.includes(':userId') ? user.id : (await user.createEntry('meal')).id;
  const results = [];
  for (const { path, input } of listValidInputs(name, id).flatMap((valid) =>
    listReplacements(valid, PLACEHOLDER),
  )) {
    for (const [valueName, json] of Object.entries(jsonValues)) {
      const { statusCode, body } = await sendWithValue(user, name, input, json);
      results.push({ field: path.join('.'), valueName, statusCode, message: body.error?.message });
    }
  }
  return results;
}

const endpointNames = Object.keys(endpoints).filter(
  (name) => Object.keys(listValidInputs(name)[0]).length > 0,
);

describe.each(endpointNames)('%s', (name) => {
  test('never answers an invalid value with a server error', async () => {
    const results = await sendInvalidInputs(name, INVALID_JSON_VALUES);

    expect(results.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
  });

  test('refuses a value of the wrong type with a short message', async () => {
    const results = await sendInvalidInputs(name, { 'deep nesting': INVALID_JSON_VALUES['deep nesting'] });

    expect(results.filter(({ statusCode, message }) => statusCode < 400 || !(message?.length < 300))).toEqual(
      [],
    );
  });
});
