import { common } from './common';
import { offline } from './offline';
import { validation } from './validation';

export const en = {
  common,
  offline,
  validation,
};
