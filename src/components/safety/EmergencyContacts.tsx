// The numbers to call when something can't wait.

import { StyleSheet } from 'react-native';
import { Column, Group, Notice, Section, Text, Touchable } from '@/components/ui';
import { useEmergencyContacts } from '@/hooks/useDuty';
import { size, space } from '@/theme';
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
      <Column gap="none">
        {useEmergencyContacts().map(({ id, name, phone }) => (
          <Touchable key={id} onPress={() => dial(phone)} style={styles.line}>
            <Text variant="label" tone="warning">
              {name}
            </Text>
            <Text variant="label" tone="warning" style={styles.number}>
              {phone}
            </Text>
          </Touchable>
        ))}
      </Column>
    </Notice>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    padding: space.xs,
  },
  number: { textDecorationLine: 'underline' },
});
