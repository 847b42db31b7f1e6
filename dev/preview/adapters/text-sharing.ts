import type { TextSharing } from '@food-journal/mobile/dependencies/text-sharing.ts';
import { dialogs } from './dialogs.ts';

/** Shows the text in a dialog, in place of the share sheet. */
export const textSharing: TextSharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  async shareText(text) {
    const options = { title: 'Share', message: text, confirmLabel: 'Copy', cancelLabel: 'Close' };
    if (await dialogs.requestConfirmation(options)) await navigator.clipboard.writeText(text);
  },
};
