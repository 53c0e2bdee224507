import { colors } from '@jabstep/design-tokens';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { formatDate, formatTime } from '../lib/format';
import type { DateTimePickerProps } from '../lib/services';
import { Button } from '../ui/Button';

export function SystemDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps) {
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant="dark"
        accentColor={colors.action}
        accessibilityLabel={label}
      />
    );
  }
  const valueText = mode === 'date' ? formatDate(value) : formatTime(value);
  return (
    <Button
      label={valueText}
      accessibilityLabel={`${label}: ${valueText}`}
      variant="outline"
      size="small"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
