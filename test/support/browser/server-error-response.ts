/** The argument of `route.fulfill` for the API's response to an unexpected error. */
export const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: { error: { code: 'internal_error', message: 'Internal error' } },
};
