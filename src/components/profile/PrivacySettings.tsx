// What the directory shows of this member.

import { Group, Section, SwitchRow } from '@/components/ui';
import { useChangeMe, useMe } from '@/hooks/useMe';

export function PrivacySettings() {
  const { directoryVisible, showEmail } = useMe();
  const changeMe = useChangeMe();
  return (
    <Section title="Privacy">
      <Group>
        <SwitchRow
          icon="people-outline"
          tone="info"
          title="Show me in the directory"
          caption={
            directoryVisible
              ? 'Residents can find you by name, department or room number'
              : 'Only staff can find you'
          }
          value={directoryVisible}
          onChange={on => changeMe({ directoryVisible: on })}
        />
        <SwitchRow
          icon="mail-outline"
          title="Show my e-mail"
          caption={showEmail ? 'It is on your profile card' : 'It is left off your profile card'}
          value={showEmail}
          onChange={on => changeMe({ showEmail: on })}
        />
      </Group>
    </Section>
  );
}
