import { z } from 'zod';
import { normalizeIdentifier } from '@/lib/format';
import type { BonusProgram, BonusProgramRequest } from './queries';
import { statutoryInsurers } from './statutory-insurers';

export const OTHER_INSURER = 'other';

/** The fields that onboarding and the bonus form share. */
export const bonusSchema = z
  .object({
    /** A listed name, `OTHER_INSURER`, or empty. */
    insurer: z.string(),
    /** The typed name of an insurer that is not listed. */
    insurer_name: z.string().trim(),
    active: z.boolean(),
    member_no: z.string().overwrite(normalizeIdentifier),
  })
  .refine(({ active, insurer }) => !active || insurer !== '', {
    path: ['insurer'],
    error: 'invalid_choice',
  })
  .refine(({ insurer, insurer_name }) => insurer !== OTHER_INSURER || insurer_name !== '', {
    path: ['insurer_name'],
    error: 'required',
  })
  .refine(({ active, member_no }) => !active || member_no !== '', {
    path: ['member_no'],
    error: 'required',
  });

export type BonusValues = z.infer<typeof bonusSchema>;

export function getBonusValues(program: BonusProgram | null | undefined): BonusValues {
  if (!program) {
    return { insurer: '', insurer_name: '', active: false, member_no: '' };
  }
  const isListed = statutoryInsurers.includes(program.insurer_name);
  return {
    insurer: isListed ? program.insurer_name : OTHER_INSURER,
    insurer_name: isListed ? '' : program.insurer_name,
    active: program.active,
    member_no: program.member_no ?? '',
  };
}

export function buildBonusRequest(
  values: BonusValues,
  startBonus: string | null | undefined,
): BonusProgramRequest {
  return {
    insurer_name: values.insurer === OTHER_INSURER ? values.insurer_name : values.insurer,
    active: values.active,
    member_no: values.member_no || null,
    start_bonus_eur: startBonus,
  };
}
