// A roll call's live board.

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { RollCallBoard, RollCallEntry } from '@domain/contract/roll-calls';
import { answerNames, rollCallAnswers } from '@domain/rules/roll-calls';
import { answerLooks } from '@/components/roll-call/answers';
import { BoardSummary } from '@/components/roll-call/BoardSummary';
import { EntryRow } from '@/components/roll-call/EntryRow';
import { ActionSheet, Button, Buttons, PagedList, Screen, SearchBox } from '@/components/ui';
import {
  exportRollCall,
  useRollCallActions,
  useRollCallBoard,
  useRollCallEntries,
} from '@/hooks/useRollCalls';
import { ask, toast } from '@/store/feedback.store';

function RunningActions({ id, counts }: RollCallBoard) {
  const { remind, end } = useRollCallActions(id);
  async function confirmEnd() {
    const message = `Needing help: ${counts.needHelp}. Not heard from: ${counts.unanswered}. Nobody can answer once it has ended.`;
    if (await ask({ title: 'End this roll call?', message, accept: 'End it', destructive: true }))
      await end();
  }
  return (
    <Buttons>
      <Button
        label={`Remind ${counts.unanswered}`}
        disabled={!counts.unanswered}
        onPress={() => remind().then(() => toast('Reminder sent'))}
      />
      <Button variant="danger" label="End roll call" onPress={confirmEnd} />
    </Buttons>
  );
}

export default function RollCallBoardScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const board = useRollCallBoard(id).data;
  const { answerFor } = useRollCallActions(id);
  const [words, setWords] = useState('');
  const [chosen, setChosen] = useState<RollCallEntry>();
  const running = board && !board.endedAt;

  return (
    <Screen
      title={board?.endedAt ? 'Roll call (ended)' : 'Roll call'}
      parent="/manage/roll-calls"
      actions={[
        board && {
          label: 'Export the list',
          icon: 'download-outline',
          onPress: () => exportRollCall(board),
        },
      ]}
      footer={running && <RunningActions {...board} />}
    >
      <PagedList
        grouped
        read={useRollCallEntries(id, words)}
        header={
          board && (
            <>
              <BoardSummary board={board} />
              <SearchBox label="Find a name or room" onSearch={setWords} />
            </>
          )
        }
        renderItem={entry => (
          <EntryRow entry={entry} onPress={running ? () => setChosen(entry) : undefined} />
        )}
        empty={{
          icon: 'people-outline',
          title: 'Nobody found',
          message: 'The list holds residents, and staff with a room.',
        }}
      />
      {chosen && (
        <ActionSheet
          title={`Answer for ${chosen.name}`}
          onClose={() => setChosen(undefined)}
          actions={rollCallAnswers.map(answer => ({
            ...answerLooks[answer],
            label: answerNames[answer],
            run: () => answerFor(chosen.id, answer),
          }))}
        />
      )}
    </Screen>
  );
}
