import { about } from './about';
import { application } from './application';
import { common } from './common';
import { data } from './data';
import { history } from './history';
import { insights } from './insights';
import { onboarding } from './onboarding';
import { products } from './products';
import { reminders } from './reminders';
import { settings } from './settings';
import { surfaces } from './surfaces';
import { today } from './today';
import { uv } from './uv';
import { waterTimer } from './waterTimer';

export const en = {
  about,
  application,
  common,
  data,
  history,
  insights,
  onboarding,
  products,
  reminders,
  settings,
  surfaces,
  today,
  uv,
  waterTimer,
};
