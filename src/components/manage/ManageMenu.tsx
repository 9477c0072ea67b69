// The parts of Manage, in groups.

import { router } from 'expo-router';
import { Group, Row, Section } from '@/components/ui';
import { sectionGroups, useManageSections } from './sections';

export function ManageMenu() {
  const sections = useManageSections().filter(section => !section.headline);
  return sectionGroups.map(group => {
    const members = sections.filter(section => section.group === group);
    if (!members.length) return null;
    return (
      <Section key={group} title={group}>
        <Group>
          {members.map(({ href, title, caption, icon, tone }) => (
            <Row
              key={href}
              {...{ title, caption, icon, tone }}
              onPress={() => router.navigate(href)}
            />
          ))}
        </Group>
      </Section>
    );
  });
}
