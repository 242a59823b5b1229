import { offline } from './offline';

export const en = {
  offline,
};
