// Someone on an event's list, to tick off or remove.

import { StyleSheet } from 'react-native';
import type { Attendee, CollegeEvent } from '@domain/contract/events';
import { ordinal } from '@domain/rules/events';
import { Avatar, Icon, IconButton, Inline, Row, Touchable } from '@/components/ui';
import { useAttendeeActions } from '@/hooks/useAttendees';
import { ask } from '@/store/feedback.store';
import { size } from '@/theme';

export function AttendeeRow({ event, attendee }: { event: CollegeEvent; attendee: Attendee }) {
  const { tick, remove } = useAttendeeActions(event);
  const { member, room, position, attended } = attendee;

  async function confirmRemoval() {
    const question = {
      title: `Remove ${member.name}?`,
      message: 'They are told, and anyone waiting moves up.',
    };
    if (await ask({ ...question, accept: 'Remove', destructive: true })) await remove(member.id);
  }

  return (
    <Row
      leading={<Avatar person={member} />}
      title={member.name}
      caption={[position ? `${ordinal(position)} on the waitlist` : 'Confirmed', room]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Inline gap="none">
          <IconButton
            variant="quiet"
            icon="person-remove-outline"
            label={`Remove ${member.name}`}
            onPress={confirmRemoval}
          />
          <Touchable
            role="checkbox"
            aria-checked={attended}
            aria-label={`${member.name} attended`}
            onPress={() => tick(member.id, !attended)}
            style={styles.tick}
          >
            <Icon
              name={attended ? 'checkbox' : 'square-outline'}
              color={attended ? 'brand' : 'muted'}
              size={26}
            />
          </Touchable>
        </Inline>
      }
    />
  );
}

const styles = StyleSheet.create({
  tick: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
