// What to do in an emergency. All of it opens offline.

import { ShelfList } from '@/components/documents/ShelfList';
import { EmergencyContacts } from '@/components/safety/EmergencyContacts';
import { OnDutyNow } from '@/components/safety/OnDutyNow';
import { Screen, Section, Text } from '@/components/ui';
import { shelves } from '@/lib/document-labels';

export default function SafetyScreen() {
  return (
    <Screen title="Safety" parent="/resources">
      <ShelfList
        shelf={shelves.safety}
        header={
          <>
            <OnDutyNow />
            <EmergencyContacts />
            <Section title="Safety documents">
              <Text color="secondary">
                These save themselves, so they open without a connection.
              </Text>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
