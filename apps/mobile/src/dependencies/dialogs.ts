export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to `true` when the user confirms, and to `false` on cancel or dismissal. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}
