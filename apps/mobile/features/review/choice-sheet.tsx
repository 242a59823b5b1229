import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, RadioRow, RowGroup, Sheet, type IconName, type Option } from '@/components';

interface ChoiceSheetProps<Value> {
  title: string;
  subtitle: string;
  /** While it is undefined, `fallback` is shown. */
  options: Option<Value>[] | undefined;
  fallback?: ReactNode;
  initialValue?: Value;
  confirmIcon?: IconName;
  getConfirmLabel: (selected: Option<Value> | undefined) => string;
  onConfirm: (value: Value) => void;
  onClose: () => void;
}

/**
 * A choice that counts only once it is confirmed, so that a stray tap sends nothing. The sheet is
 * open for as long as it is mounted.
 */
export function ChoiceSheet<Value>({
  options,
  fallback,
  initialValue,
  confirmIcon,
  getConfirmLabel,
  onConfirm,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(initialValue);
  const selected = options?.find(({ value }) => value === selectedValue);

  return (
    <Sheet
      visible
      {...sheetProps}
      footer={
        <Button
          icon={selected && confirmIcon}
          label={getConfirmLabel(selected)}
          disabled={!selected}
          onPress={() => selected && onConfirm(selected.value)}
        />
      }
    >
      {options ? (
        <RowGroup>
          {options.map((option) => (
            <RadioRow
              key={String(option.value)}
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              selected={option === selected}
              onPress={() => setSelectedValue(option.value)}
            />
          ))}
        </RowGroup>
      ) : (
        fallback
      )}
    </Sheet>
  );
}
