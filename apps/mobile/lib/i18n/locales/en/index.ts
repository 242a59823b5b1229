import { advisor } from './advisor';
import { common } from './common';
import { contracts } from './contracts';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { family } from './family';
import { flyers } from './flyers';
import { home } from './home';
import { legal } from './legal';
import { lock } from './lock';
import { navigation } from './navigation';
import { offline } from './offline';
import { pages } from './pages';
import { push } from './push';
import { referrals } from './referrals';
import { scan } from './scan';
import { settings } from './settings';
import { uploads } from './uploads';
import { validation } from './validation';

export const en = {
  advisor,
  common,
  contracts,
  dashboard,
  errors,
  family,
  flyers,
  home,
  legal,
  lock,
  navigation,
  offline,
  pages,
  push,
  referrals,
  scan,
  settings,
  uploads,
  validation,
};
