// The duty roster.

import { useState } from 'react';
import type { Shift } from '@domain/contract/duty';
import { ShiftSheet } from '@/components/safety/ShiftSheet';
import { Avatar, Button, PagedList, Row, Screen } from '@/components/ui';
import { useOnDuty, useShifts } from '@/hooks/useDuty';
import { spanOf } from '@/lib/dates';
import { dotted } from '@/lib/words';

export default function DutyRosterScreen() {
  const shifts = useShifts();
  const { current } = useOnDuty();
  const [editing, setEditing] = useState<{ shift?: Shift }>();

  const shiftRow = (shift: Shift) => (
    <Row
      leading={<Avatar person={shift.person} />}
      title={shift.person.name}
      caption={`${spanOf(shift)}\n${dotted(shift.phone, shift.repeats && 'weekly')}`}
      pill={current?.some(({ id }) => id === shift.id) && { label: 'On now', tone: 'success' }}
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
