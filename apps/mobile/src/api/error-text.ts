import { RequestError, type FailureCode } from './request-error.ts';

const GENERAL_ERROR_TEXT = 'Something went wrong. Please try again.';

const ERROR_TEXTS: Record<FailureCode, string> = {
  account_unconfirmed: 'There’s an account with this e-mail that hasn’t been confirmed yet.',
  allowance_exhausted: 'You’ve used all of your coach messages for now.',
  already_linked: 'You’re already connected to a coach. End that connection first.',
  challenge_already_active: 'This challenge is already running.',
  coach_busy: 'Coach is busy, try again',
  coach_cannot_join: 'A coach account can’t join another coach.',
  coach_only: 'This is only available to coach accounts.',
  email_taken: 'There’s already an account with this e-mail. Sign in with it, or use another address.',
  entry_deleted: 'This entry has been deleted.',
  entry_in_future: 'That time is in the future. Choose an earlier one, or check your phone’s clock.',
  incorrect_password: 'That password isn’t right.',
  internal_error: 'Something went wrong on our side. Please try again.',
  invalid_credentials: 'That e-mail and password don’t match.',
  invalid_input: 'Something in this couldn’t be saved. Check it and try again.',
  invalid_mail_credential: 'That link or code isn’t right, or it has expired. Ask for a new one.',
  invalid_photo: 'This photo couldn’t be read. Try another one.',
  invalid_receipt: 'The store couldn’t confirm this purchase.',
  invite_limit_reached: 'You have too many open invites. Cancel one first.',
  invite_not_found: 'That code isn’t right, or it has expired. Check it with your coach.',
  link_ended: 'This coaching connection has ended.',
  mail_code_locked: 'Too many wrong codes. Use the link in the e-mail, or ask for a new one.',
  mail_for_other_address: 'That link is for a different e-mail address.',
  network_error: 'Couldn’t connect. Check your connection and try again.',
  no_seat_available: 'There’s no free client seat at the moment.',
  not_found: 'This is no longer available. It may have been deleted.',
  payload_too_large: 'This is too large to save.',
  photo_missing: 'The photo is no longer on this phone.',
  plan_required: 'This needs an active plan.',
  purchase_taken: 'This purchase belongs to another Food Journal account.',
  rate_limited: 'Too many attempts. Please try again later.',
  recognition_limit_reached:
    'That’s all the photos we can recognise today. You can still add items yourself.',
  reply_pending: 'The coach is still replying.',
  smart_features_off: 'Smart Features are off. You can turn them on in Settings.',
  storage_unavailable: 'Photos can’t be stored right now. Please try again later.',
  store_unavailable: 'The store isn’t answering. Please try again later.',
  strap_authorization_failed: 'WHOOP didn’t complete the connection. Please try again.',
  strap_unavailable: 'WHOOP isn’t answering. Please try again later.',
  unauthenticated: 'Your session has ended. Please sign in again.',
  unreadable_record:
    'A change saved on this phone was damaged and couldn’t be read. Please check your latest entries.',
  unsupported_media_type: 'This kind of photo isn’t supported. Try another one.',
};

export function getFailureText(code: FailureCode): string {
  // A newer server can send a code that this build does not have.
  return code in ERROR_TEXTS ? ERROR_TEXTS[code] : GENERAL_ERROR_TEXT;
}

/** Converts any thrown value into text for the user. */
export function getErrorText(error: unknown): string {
  return error instanceof RequestError ? getFailureText(error.code) : GENERAL_ERROR_TEXT;
}
