// The numbers to call when something can't wait.

import { Button, Group, Inline, Notice, Section, Text } from '@/components/ui';
import { useEmergencyContacts } from '@/hooks/useDuty';
import { CallRow, dial } from './CallRow';

const notWatched = "Cases and bookings aren't watched around the clock. If it can't wait, call.";

export function EmergencyContacts() {
  return (
    <Section title="Need help now?">
      <Text color="secondary">{notWatched}</Text>
      <Group>
        {useEmergencyContacts().map(({ id, name, phone, note }) => (
          <CallRow key={id} title={name} phone={phone} detail={note} />
        ))}
      </Group>
    </Section>
  );
}

/** The short form, for the top of a screen that is about something else. */
export function UrgentHelpNotice() {
  return (
    <Notice tone="warning" icon="call-outline" message={notWatched}>
      <Inline wrap>
        {useEmergencyContacts().map(({ id, name, phone }) => (
          <Button
            key={id}
            variant="secondary"
            label={`${name} ${phone}`}
            onPress={() => dial(phone)}
          />
        ))}
      </Inline>
    </Notice>
  );
}
