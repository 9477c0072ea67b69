// One choice from a list, with the platform's own picker.

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { space, usePalette } from '@/theme';
import { Button } from './Button';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { PickerButton } from './PickerButton';
import type { Choice } from './RadioGroup';
import { Sheet } from './Sheet';

interface Props {
  label: string;
  choices: readonly Choice[];
  value: string;
  onChange: (value: string) => unknown;
  hint?: string;
  error?: string;
}

const itemsOf = (choices: Props['choices']) =>
  choices.map(choice => <Picker.Item key={choice.value} {...choice} />);

/** On iOS the picker is a tall wheel, so it opens in a sheet. */
function WheelSelect({ label, choices, value, onChange, error }: Props) {
  const field = useFieldStyles();
  const [turnedTo, setTurnedTo] = useState<string>();
  const shown = choices.find(choice => choice.value === value)?.label ?? '';
  return (
    <>
      <PickerButton
        label={label}
        shown={shown}
        icon="chevron-down"
        invalid={Boolean(error)}
        onPress={() => setTurnedTo(value)}
      />
      {turnedTo !== undefined && (
        <Sheet title={label} onClose={() => setTurnedTo(undefined)}>
          <Picker selectedValue={turnedTo} onValueChange={setTurnedTo} itemStyle={field.words}>
            {itemsOf(choices)}
          </Picker>
          <Button
            label="Done"
            onPress={() => {
              setTurnedTo(undefined);
              if (turnedTo !== value) onChange(turnedTo);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function MenuSelect({ label, choices, value, onChange, error }: Props) {
  const field = useFieldStyles();
  const { secondary } = usePalette();
  const box = [field.box, Boolean(error) && field.invalid];
  const inBrowser = Platform.OS === 'web';
  return (
    <View style={[styles.frame, !inBrowser && [box, styles.androidBox]]}>
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={chosen => onChange(chosen)}
        dropdownIconColor={secondary}
        style={[field.words, inBrowser && [box, styles.browserBox]]}
      >
        {itemsOf(choices)}
      </Picker>
      {inBrowser && (
        <View style={styles.arrow}>
          <Icon name="chevron-down" color="secondary" />
        </View>
      )}
    </View>
  );
}

export function Select(props: Props) {
  const Control = Platform.OS === 'ios' ? WheelSelect : MenuSelect;
  const { run } = useAction(props.onChange);
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <Control {...props} onChange={run} />
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  androidBox: { paddingHorizontal: 0 },
  browserBox: { appearance: 'none', paddingRight: 44 } as TextStyle,
  arrow: { position: 'absolute', right: space.lg, pointerEvents: 'none' },
});
