// A roll call's message and live counts.

import { StyleSheet, View } from 'react-native';
import type { RollCallBoard } from '@domain/contract/roll-calls';
import { answerNames } from '@domain/rules/roll-calls';
import { Card, Inline, Notice, Text } from '@/components/ui';
import { dayAndTime, timeOf } from '@/lib/dates';
import { radius, space, usePalette } from '@/theme';

const tallies = [
  ['needHelp', answerNames.need_help, 'danger'],
  ['unanswered', answerNames.unanswered, 'warning'],
  ['safe', answerNames.safe, 'success'],
  ['away', answerNames.away, 'info'],
] as const;

export function BoardSummary({ board }: { board: RollCallBoard }) {
  const { tones } = usePalette();
  const { counts, unreachable, remindedAt, endedAt } = board;
  const history = [
    `Started by ${board.startedBy.name}, ${dayAndTime(board.startedAt)}`,
    remindedAt && `reminded ${timeOf(remindedAt)}`,
    endedAt && `ended ${dayAndTime(endedAt)}`,
  ];
  return (
    <>
      <Inline wrap>
        {tallies.map(([key, label, tone]) => (
          <View
            key={key}
            accessible
            role="img"
            aria-label={`${label}: ${counts[key]}`}
            style={[styles.tally, { backgroundColor: tones[tone].tint }]}
          >
            <Text variant="title" tone={tone}>
              {counts[key]}
            </Text>
            <Text variant="tag" tone={tone}>
              {label}
            </Text>
          </View>
        ))}
      </Inline>
      <Card>
        <Text variant="row">{board.message}</Text>
        <Text variant="caption" color="muted">
          {history.filter(Boolean).join(' · ')}
        </Text>
      </Card>
      {unreachable > 0 && !endedAt && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message={`No push can reach ${unreachable} of those who haven't answered. Knock on their doors.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tally: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.card,
  },
});
