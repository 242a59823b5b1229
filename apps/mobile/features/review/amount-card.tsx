import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  FieldMessage,
  Icon,
  Text,
  TextInput,
  useAmountField,
  useIsLargeText,
  useIsNarrowWindow,
  useTheme,
} from '@/components';
import { sizes, spacing, typography } from '@/constants';
import type { Invoice } from '@/features/invoices/queries';
import { PageThumbnail } from '@/features/pages/page-thumbnail';
import { countPreviews } from '@/features/pages/previews';
import { useFormat } from '@/lib/format';
import type { ReviewForm } from './use-review-form';

interface AmountCardProps {
  invoice: Invoice;
  control: ReviewForm['form']['control'];
  warning: string | undefined;
  disabled: boolean;
  onBlur: () => void;
}

/** The first page beside the amount, which is edited in place. */
export function AmountCard({
  invoice,
  control,
  warning,
  disabled,
  onBlur,
}: AmountCardProps): ReactElement {
  const { t } = useTranslation('review');
  const { colors } = useTheme();
  const { formatAmountInput, formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const { ref, value, onChange, ...field } = useAmountField(control, 'amount_eur');
  const errorCode = useFormState({ control }).errors.amount_eur?.message;
  const error = errorCode === 'amount_out_of_range' ? t('fields.amountRange') : field.error;
  const variant = isNarrowWindow ? 'amountLarge' : 'amountHero';
  const { letterSpacing, fontVariant } = typography[variant];
  const placeholder = formatAmountInput('0.00');
  const isEuroSignFirst = formatMoney('0.00').startsWith('€');
  const euroSign = (
    <Text aria-hidden variant={variant} color={value && !disabled ? 'text' : 'muted'}>
      €
    </Text>
  );
  const previewCount = countPreviews(invoice);
  const warningStyle = {
    borderColor: colors.graphic.warning,
    backgroundColor: colors.tint.warning,
  };
  const messageStyle = error ? { borderColor: colors.graphic.danger } : !!warning && warningStyle;

  return (
    <View style={styles.field}>
      <Card style={[styles.card, !isLargeText && styles.columns, messageStyle]}>
        <PageThumbnail invoice={invoice} page={1} />
        <View style={!isLargeText && styles.details}>
          <Text variant="label" color="muted">
            {t('fields.amount')}
          </Text>
          <View style={styles.amountRow}>
            {isEuroSignFirst && euroSign}
            <View style={styles.inputArea}>
              {/* An invisible copy of the typed text sets the height and a trailing sign's position. */}
              <View aria-hidden style={styles.unit}>
                <Text variant={variant} numberOfLines={1} style={styles.invisibleCopy}>
                  {value || placeholder}
                </Text>
                {!isEuroSignFirst && euroSign}
              </View>
              {!disabled && !isNarrowWindow && (
                <Icon name="create-outline" size={18} color="muted" />
              )}
              <TextInput
                ref={ref}
                aria-label={t('fields.amount')}
                accessibilityHint={error ?? warning}
                variant={variant}
                inputMode="decimal"
                autoCorrect={false}
                placeholder={placeholder}
                editable={!disabled}
                value={value}
                onChangeText={onChange}
                onBlur={() => {
                  field.onBlur();
                  onBlur();
                }}
                style={[StyleSheet.absoluteFill, styles.input, { letterSpacing, fontVariant }]}
              />
            </View>
          </View>
          <Text variant="caption" color="muted">
            {previewCount > 0 ? t('pageCount', { count: previewCount }) : t('noPages')}
          </Text>
        </View>
      </Card>
      <FieldMessage warning={warning} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  card: { padding: spacing.inset, gap: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  amountRow: { flexDirection: 'row', alignItems: 'center' },
  inputArea: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  unit: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  invisibleCopy: { flexShrink: 1, opacity: 0 },
  input: { padding: 0 },
});
