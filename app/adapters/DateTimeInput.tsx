import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimeInputProps } from '../src/ports/date-time-input';
import { Chip } from '../src/ui';

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const picker = {
    mode: props.mode,
    value: props.value,
    minimumDate: props.minimum,
    timeZoneName: props.timeZone,
    onValueChange: (_event: unknown, value: Date) => props.onChange(value),
  };
  return Platform.OS === 'ios' ? (
    <DateTimePicker
      {...picker}
      display="compact"
      locale={props.locale === 'zh' ? 'zh-Hans' : 'en'}
      accessibilityLabel={props.label}
    />
  ) : (
    <Chip
      label={props.valueText}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: props.locale === 'zh' })}
    />
  );
}
