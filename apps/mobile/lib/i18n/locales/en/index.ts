import { advisor } from './advisor';
import { common } from './common';
import { contracts } from './contracts';
import { errors } from './errors';
import { family } from './family';
import { home } from './home';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { flyers } from './flyers';
import { legal } from './legal';
import { lock } from './lock';
import { navigation } from './navigation';
import { offline } from './offline';
import { pages } from './pages';
import { push } from './push';
import { scan } from './scan';
import { referrals } from './referrals';
import { settings } from './settings';
import { uploads } from './uploads';
import { validation } from './validation';

export const en = {
  advisor,
  common,
  contracts,
  errors,
  family,
  home,
  dashboard,
  errors,
  flyers,
  legal,
  lock,
  navigation,
  offline,
  pages,
  push,
  scan,
  referrals,
  settings,
  uploads,
  validation,
};
