import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';

import { IconButton } from '../buttons/icon-button';
import { Field, type FieldProps } from './field';
import { selectFieldMessage } from './field-message';
import { TextInput, type TextInputProps } from './text-input';
import { useFieldBoxStyle } from './use-field-box-style';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** An icon, a unit or a plain `IconButton` at the field's end. */
  trailing?: ReactNode;
}

/** A labelled text input. `secureTextEntry` adds a button that shows the password. */
export function TextField({
  label,
  hint,
  warning,
  error,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const messages = { hint, warning, error };
  const boxStyle = useFieldBoxStyle(messages, isFocused);

  const accessory = secureTextEntry ? (
    <IconButton
      variant="plain"
      icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isPasswordShown ? 'hidePassword' : 'showPassword')}
      onPress={() => setIsPasswordShown(!isPasswordShown)}
    />
  ) : (
    trailing
  );

  return (
    <Field label={label} {...messages}>
      <View style={boxStyle}>
        <TextInput
          aria-label={label}
          accessibilityHint={selectFieldMessage(messages).text}
          secureTextEntry={secureTextEntry && !isPasswordShown}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !accessory && styles.withoutAccessory,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingLeft: spacing.inset, paddingVertical: spacing.md },
  withoutAccessory: { paddingRight: spacing.inset },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  accessory: { minWidth: sizes.input, alignItems: 'center' },
});
