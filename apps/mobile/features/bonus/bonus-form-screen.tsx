import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Banner,
  DiscardSheet,
  FormAmountField,
  FormScreen,
  navigateBack,
  playSuccessHaptic,
  Screen,
  SkeletonRows,
  StackHeader,
  SubmitButton,
} from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useFormat } from '@/lib/format';
import { allowBlank, amountSchema, useDiscardGuard, useFormSubmit } from '@/lib/forms';
import { BonusFields } from './bonus-fields';
import { bonusSchema, buildBonusRequest, getBonusValues } from './bonus-form';
import { useBonusProgram, useSaveBonusProgram, type BonusProgram } from './queries';

const schema = bonusSchema.safeExtend({
  insurer: z.string().min(1, 'invalid_choice'),
  start_bonus_eur: allowBlank(amountSchema),
});

export function BonusFormScreen(): ReactElement {
  const { t } = useTranslation('bonus');
  const query = useBonusProgram();
  const header = <StackHeader title={t('formTitle')} />;

  if (query.data === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<SkeletonRows />} />
      </Screen>
    );
  }
  return <BonusForm header={header} program={query.data} />;
}

interface BonusFormProps {
  header: ReactElement;
  program: BonusProgram | null;
}

function BonusForm({ header, program }: BonusFormProps): ReactElement {
  const { t } = useTranslation(['bonus', 'common']);
  const { formatAmountInput } = useFormat();
  const { mutateAsync: saveProgram } = useSaveBonusProgram();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...getBonusValues(program),
      start_bonus_eur: formatAmountInput(program?.start_bonus_eur),
    },
  });
  const { discardPrompt, allowLeave } = useDiscardGuard(form.formState.isDirty);
  const submit = useFormSubmit(form, async (values) => {
    await saveProgram(buildBonusRequest(values, values.start_bonus_eur));
    playSuccessHaptic();
    allowLeave();
    navigateBack();
  });

  return (
    <FormScreen header={header} footer={<SubmitButton {...submit} label={t('common:save')} />}>
      <OfflineBanner />
      <FormProvider {...form}>
        <BonusFields>
          <FormAmountField
            control={form.control}
            name="start_bonus_eur"
            label={t('startBonus')}
            hint={t('fields.startBonusHint')}
          />
          <Banner tone="neutral" message={t('enrolment')} />
        </BonusFields>
      </FormProvider>
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
