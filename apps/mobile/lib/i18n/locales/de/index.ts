import { offline } from './offline';

export const de = {
  offline,
};
