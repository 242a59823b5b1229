import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet, SheetCoverContext, useTheme } from '@/components';
import { toCalendarDate, toLocalDate } from '@/lib/format';
import { useLanguage } from '@/lib/i18n';

/** Every date is a calendar date, `YYYY-MM-DD`. */
export interface DateDialogProps {
  title: string;
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Makes the year directly selectable, for dates far from `initialDate`. */
  startWithYear: boolean;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** Open while it is mounted. */
  Dialog: ComponentType<DateDialogProps>;
}

// Given a maximum and no minimum, the Android picker refuses every date before 1970.
const EARLIEST_DATE = '1900-01-01';

function getDateRange({ minimumDate, maximumDate }: DateDialogProps): {
  minimumDate: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: toLocalDate(minimumDate || EARLIEST_DATE),
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };
}

function IosDateDialog(props: DateDialogProps): ReactElement {
  const { title, initialDate, startWithYear, onConfirm, onCancel } = props;
  const { t } = useTranslation('common');
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const [date, setDate] = useState(initialDate);

  return (
    <Sheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('done')} onPress={() => onConfirm(date)} />}
    >
      <DateTimePicker
        {...getDateRange(props)}
        accessibilityLabel={title}
        mode="date"
        display={startWithYear ? 'spinner' : 'inline'}
        value={toLocalDate(date)}
        onValueChange={(_event, pickedDate) => setDate(toCalendarDate(pickedDate))}
        locale={language}
        themeVariant={scheme}
        accentColor={colors.success}
        style={styles.picker}
      />
    </Sheet>
  );
}

function AndroidDateDialog(props: DateDialogProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getDateRange(props),
      mode: 'date',
      value: toLocalDate(props.initialDate),
      startOnYearSelection: props.startWithYear,
      onValueChange: (_event, pickedDate) => props.onConfirm(toCalendarDate(pickedDate)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    });
  });

  // The dialog has a window of its own, which would stay above the lock.
  const isCovered = Boolean(use(SheetCoverContext));
  const cancelDialog = useEffectEvent(props.onCancel);
  useEffect(() => {
    if (isCovered) cancelDialog();
  }, [isCovered]);

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const deviceDatePicker: DatePicker = {
  Dialog: Platform.OS === 'ios' ? IosDateDialog : AndroidDateDialog,
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
