import { common } from './common';
import { errors } from './errors';
import { legal } from './legal';
import { lock } from './lock';
import { navigation } from './navigation';
import { offline } from './offline';
import { push } from './push';
import { settings } from './settings';
import { validation } from './validation';

export const en = {
  common,
  errors,
  legal,
  lock,
  navigation,
  offline,
  push,
  settings,
  validation,
};
