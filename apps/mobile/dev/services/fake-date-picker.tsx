import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components';
import { clampCalendarDate, isCalendarDate } from '@/lib/format';
import type { DateDialogProps, DatePicker } from '@/services/date-picker';

export const FAKE_DATE_INPUT_LABEL = 'YYYY-MM-DD';

function FakeDateDialog({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateDialogProps): ReactElement {
  const { t } = useTranslation('common');
  const [text, setText] = useState(initialDate);
  const isSelectable =
    isCalendarDate(text) && clampCalendarDate(text, minimumDate, maximumDate) === text;

  function confirmDate(): void {
    if (isSelectable) onConfirm(text);
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('done')} disabled={!isSelectable} onPress={confirmDate} />}
    >
      <TextField
        label={FAKE_DATE_INPUT_LABEL}
        value={text}
        onChangeText={setText}
        onSubmitEditing={confirmDate}
        selectTextOnFocus
      />
    </Sheet>
  );
}

/** Takes the date as typed text. Like the native picker, it returns no date outside the range. */
export class FakeDatePicker implements DatePicker {
  readonly Dialog = FakeDateDialog;
}
