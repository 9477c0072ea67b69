// A message box with its send button, for the bottom bar of a conversation.

import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLeaveWarning } from '@/hooks/useLeaveWarning';
import { messageOf } from '@/lib/failure';
import { size } from '@/theme';
import { IconButton } from './Button';
import { Field } from './Field';
import { Inline } from './Layout';
import { Notice } from './Notice';
import { TextBox } from './TextBox';

const CHARACTERS_PER_ROW = 32;

interface Props {
  label: string;
  onSend: (text: string) => Promise<unknown>;
  /** Shown in place of the box, unless that would take away something typed. */
  closedBecause?: string;
}

export function ReplyBox({ label, onSend, closedBecause }: Props) {
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string>();
  const isBlank = !text.trim();
  useLeaveWarning(!isBlank);
  // A phone's input grows by itself; a browser's needs telling.
  const rows = text
    .split('\n')
    .reduce((sum, line) => sum + 1 + Math.floor(line.length / CHARACTERS_PER_ROW), 0);

  async function send() {
    setFailure(undefined);
    try {
      await onSend(text);
      // Keeps anything typed while it was on its way.
      setText(current => (current.startsWith(text) ? current.slice(text.length) : current));
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  if (closedBecause && isBlank)
    return <Notice tone="neutral" icon="lock-closed-outline" message={closedBecause} />;
  return (
    <Field error={closedBecause ?? failure}>
      <Inline style={styles.row}>
        <TextBox
          multiline
          {...(Platform.OS === 'web' && { rows })}
          label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
          invalid={Boolean(failure)}
          style={styles.input}
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          variant="primary"
          disabled={isBlank}
          onPress={send}
        />
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { flex: 1, minHeight: size.touch, maxHeight: 140, paddingVertical: 10 },
});
