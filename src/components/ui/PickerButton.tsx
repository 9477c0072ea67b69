// A field's box that shows a value and opens the phone's picker for it.

import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  shown: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

export function PickerButton({ label, shown, icon, invalid, onPress }: Props) {
  const field = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}, ${shown}`}
      onPress={onPress}
      style={[field.box, styles.row, invalid && field.invalid]}
    >
      <Text variant="reading" style={styles.value}>
        {shown}
      </Text>
      <Icon name={icon} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
