// The phone's date or time picker. Values are wall-clock text, so the picker works in UTC, where
// the phone's own zone and daylight saving can't shift them.

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { clockIn, dayIn, formatIn } from '@domain/rules/college-time';
import { Button, PickerButton, Sheet } from '@/components/ui';
import { today } from '@/lib/dates';

export interface DateTimeInputProps {
  /** A date is `YYYY-MM-DD` and a time is `HH:mm`. Either may be empty. */
  mode: 'date' | 'time';
  label: string;
  value: string;
  invalid: boolean;
  onChange: (value: string) => void;
}

const modes = {
  date: {
    icon: 'calendar-outline',
    pattern: 'EEE d MMM yyyy',
    textOf: dayIn,
    dateOf: (day: string) => new Date(`${day || today()}T12:00Z`),
  },
  time: {
    icon: 'time-outline',
    pattern: 'h:mm aaa',
    textOf: clockIn,
    dateOf: (clock: string) => new Date(`2000-01-01T${clock || '12:00'}Z`),
  },
} as const;

export function DateTimeInput({ mode, label, value, invalid, onChange }: DateTimeInputProps) {
  const { icon, pattern, textOf, dateOf } = modes[mode];
  const [turnedTo, setTurnedTo] = useState<Date>();
  const choose = (date: Date) => onChange(textOf('UTC', date));

  function open() {
    if (Platform.OS === 'ios') return setTurnedTo(dateOf(value));
    // Android's dialog resets whenever its component renders, so it is opened by a call.
    DateTimePickerAndroid.open({
      mode,
      value: dateOf(value),
      timeZoneName: 'UTC',
      onValueChange: (_event, date) => choose(date),
    });
  }

  return (
    <>
      <PickerButton
        label={label}
        shown={value ? formatIn('UTC', dateOf(value), pattern) : 'Choose'}
        icon={icon}
        invalid={invalid}
        onPress={open}
      />
      {turnedTo && (
        <Sheet title={label} onClose={() => setTurnedTo(undefined)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            timeZoneName="UTC"
            value={turnedTo}
            onValueChange={(_event, date) => setTurnedTo(date)}
            style={{ alignSelf: 'center' }}
          />
          <Button
            label="Done"
            onPress={() => {
              choose(turnedTo);
              setTurnedTo(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
