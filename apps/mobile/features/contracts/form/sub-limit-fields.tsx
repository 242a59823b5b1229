import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FormAmountField, FormTextField, IconButton, Text } from '@/components';
import { spacing } from '@/constants';
import type { ContractFormControl } from './schema';

const MAX_SUB_LIMIT_COUNT = 12;

export function SubLimitFields({ control }: { control: ContractFormControl }): ReactElement {
  const { t } = useTranslation('contracts');
  const { fields, append, remove } = useFieldArray({ control, name: 'sub_limits' });

  function addSubLimit(): void {
    const focusName = `sub_limits.${fields.length}.name`;
    append({ id: randomUUID(), name: '', cap_eur: '' }, { focusName });
  }

  return (
    <>
      <View style={styles.intro}>
        <Text role="heading" variant="cardTitle">
          {t('fields.subLimits')}
        </Text>
        <Text variant="caption" color="muted">
          {t('form.subLimitsHint')}
        </Text>
      </View>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <FormTextField
            control={control}
            name={`sub_limits.${index}.name`}
            label={t('form.subLimitName', { number: index + 1 })}
            placeholder={t('form.subLimitNamePlaceholder')}
            trailing={
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('form.removeSubLimit', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
          <FormAmountField
            control={control}
            name={`sub_limits.${index}.cap_eur`}
            label={t('form.subLimitCap', { number: index + 1 })}
          />
        </Card>
      ))}
      {fields.length < MAX_SUB_LIMIT_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('form.addSubLimit')}
          onPress={addSubLimit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
});
