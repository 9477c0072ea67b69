// The emergency contacts that members see.

import { useState } from 'react';
import type { EmergencyContact } from '@domain/contract/duty';
import { ContactSheet } from '@/components/safety/ContactSheet';
import { Button, PagedList, Row, Screen, Text } from '@/components/ui';
import { useEmergency } from '@/hooks/useDuty';

export default function EmergencyContactsScreen() {
  const emergency = useEmergency();
  const [editing, setEditing] = useState<{ contact?: EmergencyContact }>();
  return (
    <Screen
      title="Emergency contacts"
      footer={<Button label="Add a contact" icon="add" onPress={() => setEditing({})} />}
    >
      <PagedList
        grouped
        read={{ ...emergency, data: emergency.data?.contacts }}
        header={
          <Text color="secondary">
            Members see these on Safety, on Counselling and when they open a case, offline too.
          </Text>
        }
        renderItem={contact => (
          <Row
            icon="call-outline"
            tone="success"
            title={contact.name}
            caption={contact.phone}
            onPress={() => setEditing({ contact })}
          />
        )}
        empty={{
          icon: 'call-outline',
          title: 'No contacts',
          message: 'Until you add one, members see only 000.',
        }}
      />
      {editing && <ContactSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
