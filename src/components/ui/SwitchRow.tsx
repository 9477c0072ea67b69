// A row that turns something on or off. The whole row is the switch.

import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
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

const useStyles = themedStyles(colors => ({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldLine },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  moving: { alignItems: 'center' },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
}));
