import { useEffect, useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner, Section, TextField, useFormField, useTheme } from '@/components';
import { getProblem } from '@/lib/api/problem';
import type { Schemas } from '@/lib/api/schemas';
import { normalizeIdentifier, useFormat } from '@/lib/format';
import { usePendingReferralCode } from './pending-referral-code';
import { useReferralCode } from './queries';
import { isWellFormedCode } from './referral-code';

interface ReferralCodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field with a string value, which is empty without a code. */
  name: FieldPath<Values>;
}

/** An optional referral code, filled in from a referral link. An unknown code is only a warning. */
export function ReferralCodeField<Values extends FieldValues, Output>({
  control,
  name,
}: ReferralCodeFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('referrals', { keyPrefix: 'field' });
  const { colors } = useTheme();
  const { ref, value, onChange, onBlur, error } = useFormField(control, name);
  const { code: pendingCode, clearCode } = usePendingReferralCode();
  const [isFocused, setIsFocused] = useState(false);
  const code = normalizeIdentifier(value);
  const lookup = useReferralCode(isWellFormedCode(code) ? code : null);
  const isMalformed = code !== '' && !isFocused && !isWellFormedCode(code);
  const isUnknown = isMalformed || getProblem(lookup.error)?.code === 'not_found';

  useEffect(() => {
    if (pendingCode) onChange(pendingCode);
  }, [pendingCode, onChange]);

  function getWarning(): string | undefined {
    if (isUnknown) return t('unknown');
    return lookup.isLoadingError ? t('unchecked') : undefined;
  }

  return (
    <Section>
      <TextField
        ref={ref}
        label={t('label')}
        hint={t('hint')}
        warning={getWarning()}
        error={error}
        value={value}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        trailing={lookup.isLoading && <ActivityIndicator color={colors.muted} />}
        onChangeText={(text) => {
          onChange(text);
          // Otherwise the link's code would replace the typed one when the field mounts again.
          if (pendingCode) clearCode();
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
      />
      {lookup.data && !isUnknown && <ReferrerBanner referralCode={lookup.data} />}
    </Section>
  );
}

function ReferrerBanner({ referralCode }: { referralCode: Schemas['ReferralCode'] }): ReactElement {
  const { t } = useTranslation('referrals', { keyPrefix: 'field' });
  const { formatShortMoney } = useFormat();
  const { practice_name: practiceName, commission_eur: commission } = referralCode;
  return (
    <Banner
      tone="success"
      title={practiceName ? t('recommendedBy', { practiceName }) : t('valid')}
      message={commission && t('disclosure', { amount: formatShortMoney(commission) })}
    />
  );
}
