import type { ReactElement } from 'react';

import { RadioRow } from '../rows/radio-row';
import { RowGroup } from '../rows/row-group';
import type { Option } from './options';
import { SearchableOptions } from './searchable-options';
import { Sheet, type SheetProps } from './sheet';

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'visible' | 'title' | 'subtitle' | 'onClose'
> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Adds a search field, for long lists. */
  searchable?: boolean;
}

/** A sheet of radio rows that closes on a choice. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  searchable = false,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function renderOption(option: Option<Value>): ReactElement {
    return (
      <RadioRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => {
          sheetProps.onClose();
          onChange(option.value);
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps} fullHeight={searchable}>
      {searchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      )}
    </Sheet>
  );
}
