import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { Text } from '../base/text';
import { SearchField } from '../fields/search-field';
import { RowGroupItem } from '../rows/row-group-item';
import { filterOptions, type Option } from './options';

interface SearchableOptionsProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

/** A search field above the virtualised list of the options that match it. */
export function SearchableOptions<Value>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation('common');
  const [query, setQuery] = useState('');
  const matches = filterOptions(options, query);

  return (
    <View style={styles.container}>
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} count={matches.length}>
            {renderOption(item)}
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <Text color="muted" align="center">
            {t('noSearchResults')}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
