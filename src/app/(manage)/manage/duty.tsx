// The duty roster.

import { useState } from 'react';
import type { Shift } from '@domain/contract/duty';
import { ShiftSheet } from '@/components/safety/ShiftSheet';
import { Avatar, Button, PagedList, Pill, Row, Screen } from '@/components/ui';
import { useOnDuty, useShifts } from '@/hooks/useDuty';
import { dayAndTime } from '@/lib/dates';

export default function DutyRosterScreen() {
  const shifts = useShifts();
  const { current } = useOnDuty();
  const [editing, setEditing] = useState<{ shift?: Shift }>();

  const shiftRow = (shift: Shift) => (
    <Row
      leading={<Avatar person={shift.person} />}
      title={shift.person.name}
      caption={`${dayAndTime(shift.startsAt)} to ${dayAndTime(shift.endsAt)} · ${shift.phone}${shift.repeats ? ' · weekly' : ''}`}
      trailing={
        current?.some(({ id }) => id === shift.id) ? (
          <Pill label="On now" tone="success" />
        ) : undefined
      }
      onPress={() => setEditing({ shift })}
    />
  );

  return (
    <Screen
      title="Duty roster"
      footer={<Button label="Add a shift" icon="add" onPress={() => setEditing({})} />}
    >
      <PagedList
        grouped
        read={shifts}
        renderItem={shiftRow}
        empty={{
          icon: 'moon-outline',
          title: 'Nobody is rostered',
          message: 'Add shifts so that residents know who to call.',
        }}
      />
      {editing && (
        <ShiftSheet
          {...editing}
          usualPhone={shifts.data?.[0]?.phone ?? ''}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
