// A stack of screens, with a side rail on wide screens.

import { router, Stack, usePathname } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Hairline, Icon, Inline, Logo, Text, Touchable } from '@/components/ui';
import { radius, size, space, themedStyles, useIsWide } from '@/theme';
import type { Destination } from './destinations';

function RailLink({ label, icon, count, active, href }: Destination & { active?: boolean }) {
  const styles = useStyles();
  const ink = active ? ({ tone: 'brand' } as const) : ({ color: 'secondary' } as const);
  return (
    <Touchable
      role="link"
      aria-label={count ? `${label}, ${count} waiting` : label}
      aria-current={active && 'page'}
      onPress={() => router.navigate(href)}
      style={[styles.link, active && styles.active]}
    >
      <Icon name={icon} {...ink} />
      <Text variant="row" {...ink} style={styles.fill}>
        {label}
      </Text>
      <CountBadge count={count} />
    </Touchable>
  );
}

interface Props {
  destinations: Destination[];
  /** Leads to the app's other area. */
  exit?: Destination;
}

function Rail({ destinations, exit }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const path = `${usePathname()}/`;
  const current = destinations.findLast(({ href }) => path.startsWith(`${href}/`));
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.links}>
        <Inline gap="md" style={styles.brand}>
          <Logo size={40} />
          <Text variant="section">Verandah</Text>
        </Inline>
        {destinations.map(destination => (
          <RailLink key={destination.href} {...destination} active={destination === current} />
        ))}
        {exit && <Hairline />}
        {exit && <RailLink {...exit} />}
      </ScrollView>
    </View>
  );
}

export function RailStack(props: Props) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {useIsWide() && <Rail {...props} />}
      <View style={styles.fill}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  rail: {
    width: size.rail,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  links: { gap: 2, padding: space.md },
  brand: { padding: space.sm, marginBottom: space.md },
  link: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.tones.brand.tint },
}));
