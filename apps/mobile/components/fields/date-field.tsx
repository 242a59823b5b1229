import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clampCalendarDate, useFormat, useToday } from '@/lib/format';
import { useServices } from '@/services/context';

import type { FieldProps } from './field';
import { PickerField } from './picker-field';

/** Where an empty birth date field opens: near the middle of adult users' birth years. */
const INITIAL_BIRTH_DATE = '1990-01-01';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or an empty string for no date. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  /** Opens the picker decades back, with the year directly selectable. */
  birthDate?: boolean;
  /** Adds a button that empties an optional date. */
  clearable?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

/** A calendar date, chosen in the platform's date picker. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  birthDate = false,
  clearable = false,
  placeholder,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const { formatDate } = useFormat();
  const { datePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function getInitialDate(): string {
    const defaultDate = birthDate ? INITIAL_BIRTH_DATE : today;
    return clampCalendarDate(value || defaultDate, minimumDate, maximumDate);
  }

  function confirmDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        valueText={value ? formatDate(value) : undefined}
        placeholder={placeholder ?? t('chooseDate')}
        onOpen={() => setIsOpen(true)}
        onClear={clearable ? () => onChange('') : undefined}
      />
      {isOpen && (
        <datePicker.Dialog
          title={field.label}
          initialDate={getInitialDate()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          startWithYear={birthDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
