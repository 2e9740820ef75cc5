export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves to true when the user confirms it. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}
