// Roll calls, running and past.

import { router } from 'expo-router';
import { useState } from 'react';
import type { RollCallSummary } from '@domain/contract/roll-calls';
import { StartSheet } from '@/components/roll-call/StartSheet';
import { Button, PagedList, Row, Screen } from '@/components/ui';
import { useRollCalls } from '@/hooks/useRollCalls';
import { dayAndTime } from '@/lib/dates';

const openBoard = ({ id }: RollCallSummary) => router.navigate(`/manage/roll-calls/${id}`);

const rollCallRow = (rollCall: RollCallSummary) => (
  <Row
    icon="shield-checkmark-outline"
    tone={rollCall.endedAt ? 'neutral' : 'danger'}
    title={rollCall.message}
    caption={`${dayAndTime(rollCall.startedAt)} · ${rollCall.startedBy.name}`}
    pill={!rollCall.endedAt && { label: 'Running', tone: 'danger' }}
    onPress={() => openBoard(rollCall)}
  />
);

export default function RollCallsScreen() {
  const rollCalls = useRollCalls();
  const [starting, setStarting] = useState(false);
  const running = rollCalls.data?.find(rollCall => !rollCall.endedAt);
  return (
    <Screen
      title="Roll calls"
      footer={
        running ? (
          <Button label="Open the running roll call" onPress={() => openBoard(running)} />
        ) : (
          <Button
            label="Start a roll call"
            icon="megaphone-outline"
            onPress={() => setStarting(true)}
          />
        )
      }
    >
      <PagedList
        grouped
        read={rollCalls}
        renderItem={rollCallRow}
        empty={{
          icon: 'shield-checkmark-outline',
          title: 'No roll calls yet',
          message:
            'In an emergency or a drill, start one to ask everyone who lives in whether they are safe.',
        }}
      />
      {starting && <StartSheet onClose={() => setStarting(false)} />}
    </Screen>
  );
}
