// A row that turns something on or off. The whole row is the switch.

import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import type { FieldProps } from './Field';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface Props extends Pick<RowProps, 'title' | 'caption' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={row.title}
      accessibilityHint={row.caption}
      onPress={() => onChange(!value)}
    >
      {busy => (
        <Row
          {...row}
          trailing={
            <View style={[styles.track, value && styles.on, busy && styles.moving]}>
              <View style={styles.thumb} />
            </View>
          }
        />
      )}
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      caption={error?.message ?? hint}
      value={value}
      onChange={on => void onChange(on)}
    />
  );
}

const useStyles = themedStyles(colors => ({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldLine },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  moving: { alignItems: 'center' },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
}));
