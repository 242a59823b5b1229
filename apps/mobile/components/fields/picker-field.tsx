import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { IconButton } from '../buttons/icon-button';
import { Field, type FieldProps } from './field';
import { selectFieldMessage } from './field-message';
import { useFieldBoxStyle } from './use-field-box-style';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  disabled?: boolean;
  onOpen: () => void;
  onClear?: () => void;
}

/** A field that shows its value and opens a picker; the base of date and select fields. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  disabled,
  onOpen,
  onClear,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const boxStyle = useFieldBoxStyle(field);
  const canClear = onClear !== undefined && valueText !== undefined && !disabled;

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Field {...field}>
      <View style={boxStyle}>
        <Touchable
          aria-label={field.label}
          aria-valuetext={valueText ?? placeholder}
          accessibilityHint={selectFieldMessage(field).text}
          disabled={disabled}
          onPress={openPicker}
          style={styles.button}
        >
          <Text
            variant={valueText ? 'bodyStrong' : 'body'}
            color={valueText ? 'text' : 'muted'}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </Text>
          {!canClear && <Icon name={icon} color="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('clearField', { label: field.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1 },
});
