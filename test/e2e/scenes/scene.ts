import type { PreviewPage } from '../PreviewPage';

/** Each function brings a fresh install, at 11:10 on 2027-06-15, to one screen in one state. */
export type Scenes = Record<string, (app: PreviewPage) => Promise<void>>;

export const LONG_PRODUCT_NAME =
  'Ultra Light Invisible Daily Mineral Defence Milk for Sensitive Skin, Family Size';
export const LONG_NOTE = 'Reapplied after lunch on the terrace, then again by the lake. '
  .repeat(9)
  .slice(0, 500);
