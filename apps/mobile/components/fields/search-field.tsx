import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';

import { Icon } from '../base/icon';
import { IconButton } from '../buttons/icon-button';
import { TextInput } from './text-input';
import { useFieldBoxStyle } from './use-field-box-style';

interface SearchFieldProps {
  /** Also the field's spoken label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input with a button that clears it. */
export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const boxStyle = useFieldBoxStyle();
  return (
    <View style={[boxStyle, styles.box]}>
      <Icon name="search-outline" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        variant="body"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget + 2 * sizes.border, paddingLeft: spacing.inset },
  input: { flex: 1, alignSelf: 'stretch', padding: spacing.sm },
});
