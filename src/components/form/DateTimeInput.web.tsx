// The browser's own date or time input.

import { useColorScheme, View } from 'react-native';
import { useFieldStyles } from '@/components/ui';
import { fonts, space, usePalette } from '@/theme';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ mode, label, value, invalid, onChange }: DateTimeInputProps) {
  const field = useFieldStyles();
  const look = { color: usePalette().text, colorScheme: useColorScheme() };
  return (
    <View style={[field.box, roomForIcon, invalid && field.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChange={event => onChange(event.target.value)}
        style={{ ...bare, ...look }}
      />
    </View>
  );
}

// The browser's own icon needs the room when two of these share a small phone's width.
const roomForIcon = { paddingRight: space.sm };

const bare = {
  flex: 1,
  width: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: 16,
};
