// A member's photo, name and role, at the top of their profile.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ProfileCard } from '@domain/contract/directory';
import { roleNames } from '@domain/rules/roles';
import { Avatar, Card, Inline, Pill, Text } from '@/components/ui';
import { space } from '@/theme';

export function Portrait({ member, children }: { member: ProfileCard; children?: ReactNode }) {
  return (
    <Card style={styles.card}>
      <Avatar person={member} size={88} />
      <Text variant="title" heading={2} centered>
        {member.name}
      </Text>
      <Inline wrap>
        <Pill label={roleNames[member.role]} tone="brand" />
        {!member.directoryVisible && <Pill label="Hidden from residents" icon="eye-off-outline" />}
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingTop: space.xl } });
