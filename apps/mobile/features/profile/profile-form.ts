import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useProfile } from '@/features/session/profile';
import type { Schemas } from '@/lib/api/schemas';
import { formatIban } from '@/lib/format';
import {
  allowBlank,
  calendarDateSchema,
  createTextSchema,
  ibanSchema,
  useFormSubmit,
  type FormSubmit,
} from '@/lib/forms';
import { useUpdateProfile } from './use-update-profile';

type ProfileValues = Partial<Record<'name' | 'birth_date' | 'practice_name' | 'iban', string>>;
type ProfileSchema = z.ZodType<Schemas['ProfileChanges'], ProfileValues>;
export type ProfileForm = UseFormReturn<ProfileValues, unknown, Schemas['ProfileChanges']>;

const nameSchema = createTextSchema(120);
const partnerSchema = z.object({ name: nameSchema, practice_name: nameSchema });
export const personSchema = z.object({ name: nameSchema, birth_date: calendarDateSchema });

export const profileSchemasByRole: Record<Schemas['Role'], ProfileSchema> = {
  patient: personSchema.extend({ iban: allowBlank(ibanSchema) }),
  practice: partnerSchema,
  midwife: partnerSchema.extend({ iban: ibanSchema }),
};

/** A form that starts with the profile's values and saves the fields that `schema` names. */
export function useProfileForm(
  schema: ProfileSchema,
  onSaved: () => void,
): { form: ProfileForm; submit: FormSubmit } {
  const profile = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form: ProfileForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: profile.name ?? '',
      birth_date: profile.birth_date ?? '',
      practice_name: profile.practice_name ?? '',
      iban: formatIban(profile.iban ?? ''),
    },
  });
  const submit = useFormSubmit(form, async (changes) => {
    await updateProfile(changes);
    onSaved();
  });

  return { form, submit };
}
