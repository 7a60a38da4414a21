export interface Toast {
  kind: "success" | "error";
  title: string;
  message?: string;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export type Haptic = "tap" | "tick" | "success" | "warning";

export interface Feedback {
  /** A toast shows about 30 characters a line. Longer text belongs in `showAlert` or on the screen. */
  showToast(toast: Toast): void;
  showAlert(title: string, message?: string): void;
  /** Resolves with true when the user confirms. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  playHaptic(haptic: Haptic): void;
}
