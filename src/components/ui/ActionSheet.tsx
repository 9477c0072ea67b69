// A sheet that lists what can be done with something.

import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface SheetAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  run: () => unknown;
}

interface Props {
  title: string;
  /** False entries are left out, so that each can follow its condition. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions
          .filter(action => action !== false)
          .map(({ label, run, ...look }) => (
            <Row
              key={label}
              title={label}
              {...look}
              trailing={false}
              onPress={() => {
                onClose();
                return run();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
