import type { ConfirmationOptions, Dialogs } from '@food-journal/mobile/dependencies/dialogs.ts';

export interface FakeDialogs extends Dialogs {
  requests: ConfirmationOptions[];
  /** The answer to later requests; initially `true`. */
  shouldConfirm: boolean;
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    requests: [],
    shouldConfirm: true,
    async requestConfirmation(options) {
      dialogs.requests.push(options);
      return dialogs.shouldConfirm;
    },
  };
  return dialogs;
}
