import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';

export type DatePickerProps = {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onSelect: (date: Date) => void;
  onClose: () => void;
};

// Stays open after a change, because scrolling its month and year wheels also changes the value.
function InlineDatePicker({ value, minimumDate, maximumDate, onSelect }: DatePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={scheme}
      accentColor={colors.accentText}
      onValueChange={(_, date) => onSelect(date)}
      style={styles.inlinePicker}
    />
  );
}

function DialogDatePicker({ onSelect, onClose, ...dates }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...dates,
      mode: 'date',
      onValueChange: (_, date) => {
        onSelect(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** Shows the platform's date picker while it is mounted. */
export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
