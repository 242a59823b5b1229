import type { Tone } from '@/constants';
import type { Schemas } from '@/lib/api/schemas';

export const commissionTones: Record<Schemas['CommissionStatus'], Tone> = {
  pending: 'warning',
  approved: 'info',
  paid: 'success',
  cancelled: 'neutral',
};
