// Which categories are pushed to this member's phones.

import { openSettings } from 'expo-linking';
import { notifyCategories } from '@domain/rules/notifications';
import { Button, Group, Notice, Row, Section, SwitchRow, Text } from '@/components/ui';
import { useChangeMe, useMe } from '@/hooks/useMe';
import { usePushDenied } from '@/hooks/usePush';
import { categoryLabels } from '@/lib/notification-labels';

export function PushDeniedNotice() {
  if (!usePushDenied()) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off for Verandah on this phone, so you could miss a safety alert."
    >
      <Button variant="secondary" label="Open Settings" onPress={openSettings} />
    </Notice>
  );
}

export function PushSettings() {
  const { notifyPrefs } = useMe();
  const changeMe = useChangeMe();
  return (
    <Section title="Notifications">
      <Text color="secondary">
        Choose what is pushed to your phone. Everything still lands in your inbox.
      </Text>
      <Group>
        <Row
          icon="warning-outline"
          tone="danger"
          title="Safety"
          caption="Emergencies and roll calls"
          pill={{ label: 'Always on' }}
        />
        {notifyCategories.map(category => {
          const { name, covers, ...look } = categoryLabels[category];
          return (
            <SwitchRow
              key={category}
              title={name}
              caption={covers}
              {...look}
              value={notifyPrefs[category]}
              onChange={on => changeMe({ notifyPrefs: { [category]: on } })}
            />
          );
        })}
      </Group>
    </Section>
  );
}
