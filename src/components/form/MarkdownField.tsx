// A form's rich text, with formatting buttons and a preview.

import { useImperativeHandle, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import {
  Button,
  Card,
  Field,
  Icon,
  Inline,
  Markdown,
  Text,
  TextBox,
  Touchable,
} from '@/components/ui';
import { prefixLines, wrapSelection, type Editing } from '@/lib/markdown-editing';
import { fonts, size } from '@/theme';
import { useField, type FieldProps } from './useField';

const letter = (glyph: string, fontFamily: string) => (
  <Text variant="section" aria-hidden style={{ fontFamily }}>
    {glyph}
  </Text>
);

const tools = [
  {
    label: 'Bold',
    face: letter('B', fonts.bold),
    apply: (at: Editing) => wrapSelection(at, '**', '**', 'bold'),
  },
  {
    label: 'Italic',
    face: letter('I', fonts.italic),
    apply: (at: Editing) => wrapSelection(at, '_', '_', 'italic'),
  },
  {
    label: 'Heading',
    face: letter('H', fonts.semibold),
    apply: (at: Editing) => prefixLines(at, '## '),
  },
  { label: 'List', face: <Icon name="list" />, apply: (at: Editing) => prefixLines(at, '- ') },
  {
    label: 'Link',
    face: <Icon name="link" />,
    apply: (at: Editing) => wrapSelection(at, '[', '](https://)', 'link'),
  },
];

export function MarkdownField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, string>) {
  const { ref, value, onChange, error } = useField(control, name);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  const [previewing, setPreviewing] = useState(false);
  // The input is told its selection only after a button moved it: always doing so upsets typing.
  const [selection, setSelection] = useState({ start: 0, end: 0, moved: false });

  function format(apply: (at: Editing) => Editing) {
    const { text, start, end } = apply({ text: value, ...selection });
    onChange(text);
    input.current?.focus();
    setSelection({ start, end, moved: true });
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Inline gap="none" spread wrap>
        <Inline gap="none" role="toolbar" aria-label="Formatting">
          {tools.map(tool => (
            <Touchable
              key={tool.label}
              aria-label={tool.label}
              disabled={previewing}
              onPress={() => format(tool.apply)}
              style={styles.tool}
            >
              {tool.face}
            </Touchable>
          ))}
        </Inline>
        <Button
          variant="plain"
          label={previewing ? 'Write' : 'Preview'}
          onPress={() => setPreviewing(!previewing)}
        />
      </Inline>
      {previewing ? (
        <Card style={styles.tall}>
          <Markdown source={value} />
        </Card>
      ) : (
        <TextBox
          ref={input}
          multiline
          label={label}
          value={value}
          onChangeText={text => {
            setSelection(current => ({ ...current, moved: false }));
            onChange(text);
          }}
          selection={selection.moved ? selection : undefined}
          onSelectionChange={({ nativeEvent }) =>
            setSelection({ ...nativeEvent.selection, moved: false })
          }
          invalid={Boolean(error)}
          style={styles.tall}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tool: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tall: { minHeight: 220 },
});
