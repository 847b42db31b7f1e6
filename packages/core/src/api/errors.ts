/** Every error code of the API, with its HTTP status. `unauthenticated` ends the phone's session. */
export const ERROR_STATUS_CODES = {
  invalid_input: 400,
  entry_in_future: 400,
  invalid_photo: 400,
  invalid_receipt: 400,
  strap_authorization_failed: 400,
  invalid_mail_credential: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  incorrect_password: 403,
  mail_for_other_address: 403,
  smart_features_off: 403,
  plan_required: 403,
  coach_only: 403,
  coach_cannot_join: 403,
  allowance_exhausted: 403,
  not_found: 404,
  invite_not_found: 404,
  account_unconfirmed: 409,
  challenge_already_active: 409,
  email_taken: 409,
  purchase_taken: 409,
  already_linked: 409,
  no_seat_available: 409,
  link_ended: 409,
  reply_pending: 409,
  entry_deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  recognition_limit_reached: 422,
  invite_limit_reached: 422,
  mail_code_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  coach_busy: 503,
  storage_unavailable: 503,
  store_unavailable: 503,
  strap_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export interface ErrorBody {
  error: { code: ErrorCode; message: string };
}
