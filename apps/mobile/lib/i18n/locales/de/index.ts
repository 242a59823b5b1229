import { common } from './common';
import { offline } from './offline';
import { validation } from './validation';

export const de = {
  common,
  offline,
  validation,
};
