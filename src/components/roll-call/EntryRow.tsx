// One member on the board.

import { StyleSheet } from 'react-native';
import type { RollCallEntry } from '@domain/contract/roll-calls';
import { answerNames } from '@domain/rules/roll-calls';
import { Avatar, Row, Text } from '@/components/ui';
import { timeOf } from '@/lib/dates';
import { dotted } from '@/lib/words';
import { space } from '@/theme';
import { answerLooks } from './answers';

export function EntryRow({ entry, onPress }: { entry: RollCallEntry; onPress?: () => void }) {
  const { room, answer, answeredAt, markedBy, hasDevice, note } = entry;
  const details = [
    room ?? 'No room',
    answeredAt ? timeOf(answeredAt) : !hasDevice && 'No device to push to',
    markedBy && `marked by ${markedBy}`,
  ];
  return (
    <>
      <Row
        leading={<Avatar person={entry} />}
        title={entry.name}
        caption={dotted(...details)}
        pill={{
          label: answerNames[answer ?? 'unanswered'],
          tone: answer ? answerLooks[answer].tone : 'warning',
        }}
        onPress={onPress}
      />
      {note ? (
        <Text variant="label" selectable style={styles.note}>
          “{note}”
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
