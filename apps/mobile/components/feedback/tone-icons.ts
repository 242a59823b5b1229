import type { Tone } from '@/constants';

import type { IconName } from '../base/icon';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};
