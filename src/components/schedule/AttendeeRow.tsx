// Someone on an event's list, to tick off or remove.

import type { Attendee, CollegeEvent } from '@domain/contract/events';
import { ordinal } from '@domain/rules/events';
import { IconButton, Row, TickBox } from '@/components/ui';
import { useAttendeeActions } from '@/hooks/useAttendees';
import { askToRemove } from '@/lib/questions';
import { dotted } from '@/lib/words';

export function AttendeeRow({ event, attendee }: { event: CollegeEvent; attendee: Attendee }) {
  const { tick, remove } = useAttendeeActions(event);
  const { member, room, position, attended } = attendee;

  async function confirmRemoval() {
    if (await askToRemove(member.name, 'They are told, and anyone waiting moves up.'))
      await remove(member.id);
  }

  return (
    <TickBox
      label={`${member.name} attended`}
      ticked={attended}
      onChange={came => tick(member.id, came)}
    >
      <Row
        title={member.name}
        caption={dotted(position ? `${ordinal(position)} on the waitlist` : 'Confirmed', room)}
        trailing={
          <IconButton
            variant="quiet"
            icon="person-remove-outline"
            label={`Remove ${member.name}`}
            onPress={confirmRemoval}
          />
        }
      />
    </TickBox>
  );
}
