import { advisor } from './advisor';
import { auth } from './auth';
import { bonus } from './bonus';
import { common } from './common';
import { contracts } from './contracts';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { family } from './family';
import { flyers } from './flyers';
import { home } from './home';
import { invoices } from './invoices';
import { legal } from './legal';
import { lock } from './lock';
import { navigation } from './navigation';
import { offline } from './offline';
import { onboarding } from './onboarding';
import { pages } from './pages';
import { profile } from './profile';
import { push } from './push';
import { referrals } from './referrals';
import { review } from './review';
import { scan } from './scan';
import { settings } from './settings';
import { uploads } from './uploads';
import { validation } from './validation';

export const en = {
  advisor,
  auth,
  bonus,
  common,
  contracts,
  dashboard,
  errors,
  family,
  flyers,
  home,
  invoices,
  legal,
  lock,
  navigation,
  offline,
  onboarding,
  pages,
  profile,
  push,
  referrals,
  review,
  scan,
  settings,
  uploads,
  validation,
};
