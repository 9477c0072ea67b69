// One choice among a few, as the keyboard and screen readers know it. Chips and Segments draw it.

import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

export interface ChoicesProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

interface Props<Value extends string> extends ChoicesProps<Value> {
  style: StyleProp<ViewStyle>;
  choiceStyle: StyleProp<ViewStyle>;
  children: (label: string, chosen: boolean) => ReactNode;
}

export function RadioGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
  style,
  choiceStyle,
  children,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {choices.map(choice => (
        <Touchable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={choiceStyle}
        >
          {children(choice.label, choice.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
