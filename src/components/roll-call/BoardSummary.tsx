// A roll call's message and live counts.

import type { RollCallBoard } from '@domain/contract/roll-calls';
import { answerNames } from '@domain/rules/roll-calls';
import { Card, Counts, Notice, Text } from '@/components/ui';
import { dayAndTime, timeOf } from '@/lib/dates';
import { dotted } from '@/lib/words';

const tallies = [
  ['needHelp', answerNames.need_help, 'danger'],
  ['unanswered', answerNames.unanswered, 'warning'],
  ['safe', answerNames.safe, 'success'],
  ['away', answerNames.away, 'info'],
] as const;

export function BoardSummary({ board }: { board: RollCallBoard }) {
  const { counts, unreachable, remindedAt, endedAt } = board;
  const history = [
    `Started by ${board.startedBy.name}, ${dayAndTime(board.startedAt)}`,
    remindedAt && `reminded ${timeOf(remindedAt)}`,
    endedAt && `ended ${dayAndTime(endedAt)}`,
  ];
  return (
    <>
      <Counts counts={tallies.map(([key, label, tone]) => ({ label, tone, count: counts[key] }))} />
      <Card>
        <Text variant="row">{board.message}</Text>
        <Text variant="caption" color="muted">
          {dotted(...history)}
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
