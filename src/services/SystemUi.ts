import type { Appearance } from '../domain/preferences';

export interface SystemUi {
  /** Applies `appearance` to the views that the system draws: alerts, sheets and the keyboard. */
  setAppearance(appearance: Appearance): void;
  playSuccessHaptic(): void;
  openUrl(url: string): Promise<void>;
  /** Opens Daycoat's page in the Settings app. */
  openAppSettings(): Promise<void>;
}
