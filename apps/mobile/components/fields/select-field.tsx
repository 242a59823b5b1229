import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../sheets/option-sheet';
import type { Option } from '../sheets/options';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  searchable?: boolean;
  disabled?: boolean;
}

/** A field whose value is chosen in an `OptionSheet`. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  searchable,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        onOpen={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={field.label}
        options={options}
        value={value}
        searchable={searchable}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
