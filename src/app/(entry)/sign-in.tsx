// Sign-in. The college's login also returns here.

import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { emergencyNumber } from '@domain/rules/duty';
import { Card, Column, Gradient, Logo, Notice, Text, TextLink } from '@/components/ui';
import { useSignIn } from '@/hooks/useSignIn';
import { useParts } from '@/lib/parts';
import { useSession } from '@/store/session.store';
import { radius, space, themedStyles } from '@/theme';

function Onward() {
  const [href] = useState(() => useSession.getState().destination ?? '/');
  useEffect(() => useSession.setState({ destination: null }), []);
  return <Redirect href={href} />;
}

export default function SignInScreen() {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { SignInControl } = useParts();
  const { collegeName = 'college', failure, attempt } = useSignIn();
  if (useSession(state => state.token)) return <Onward />;

  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <StatusBar style="light" />
      <Gradient style={[styles.hero, { paddingTop: top + space.xxl }]}>
        <Logo size={88} onHeader />
        <Text variant="display" color="onHeader" heading={1}>
          Verandah
        </Text>
        <Text variant="reading" color="onHeader" centered>
          Everything at {collegeName}, in one place
        </Text>
      </Gradient>
      <Column gap="xl" style={[styles.panel, { paddingBottom: bottom + 64 }]}>
        <Card style={styles.card}>
          <Column gap="xs">
            <Text variant="title" heading={2} centered>
              Welcome home
            </Text>
            <Text color="secondary" centered>
              Use the account the college gave you.
            </Text>
          </Column>
          {failure && <Notice tone="danger" message={failure} />}
          <SignInControl attempt={attempt} />
        </Card>
        <Text variant="caption" color="muted" centered>
          In an emergency call{' '}
          <TextLink href={`tel:${emergencyNumber}`}>{emergencyNumber}</TextLink>
        </Text>
      </Column>
    </ScrollView>
  );
}

const OVERLAP = 40;

const useStyles = themedStyles(colors => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: OVERLAP + space.xxl,
  },
  panel: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    marginTop: -OVERLAP,
    paddingHorizontal: space.lg,
  },
  card: { gap: space.lg, padding: space.xl, borderRadius: radius.sheet },
}));
