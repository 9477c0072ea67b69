// Finds a member and signs them up.

import { useState } from 'react';
import type { Attendee, CollegeEvent } from '@domain/contract/events';
import type { Person } from '@domain/contract/fields';
import { ordinal, seatsLeft } from '@domain/rules/events';
import { Avatar, Group, Loaded, Notice, Row, SearchBox, Sheet } from '@/components/ui';
import { useAttendeeActions, useMemberSearch } from '@/hooks/useAttendees';
import { dotted } from '@/lib/words';
import { toast } from '@/store/feedback.store';

interface Props {
  event: CollegeEvent;
  listed: Attendee[];
  onClose: () => void;
}

export function AddAttendeeSheet({ event, listed, onClose }: Props) {
  const [words, setWords] = useState('');
  const matches = useMemberSearch(words);
  const { add } = useAttendeeActions(event);

  async function choose({ id, name }: Person) {
    const { position } = await add(id);
    toast(position ? `${name} is ${ordinal(position)} on the waitlist` : `${name} is going`);
    onClose();
  }

  return (
    <Sheet title="Add someone" onClose={onClose}>
      {!seatsLeft(event) && (
        <Notice message="It's full, so they join the waitlist. Raise the capacity to seat more." />
      )}
      <SearchBox label="Search by name or room" onSearch={setWords} />
      <Loaded read={matches} skeleton="rows">
        {members => (
          <Group>
            {!members.length && <Row title="Nobody matches that" />}
            {members.map(member => (
              <Row
                key={member.id}
                leading={<Avatar person={member} />}
                title={member.name}
                caption={dotted(member.room, member.department)}
                {...(listed.some(({ userId }) => userId === member.id)
                  ? { pill: { label: 'On the list' } }
                  : { onPress: () => choose(member) })}
              />
            ))}
          </Group>
        )}
      </Loaded>
    </Sheet>
  );
}
