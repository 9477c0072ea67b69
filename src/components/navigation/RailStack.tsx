// A stack of screens, with a side rail on wide screens.

import { router, Stack, usePathname } from 'expo-router';
import { type ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Inline, Logo, Text, Touchable } from '@/components/ui';
import { OnRail } from '@/hooks/useGoBack';
import { radius, size, space, themedStyles, useIsWide } from '@/theme';
import { tabs, type Destination } from './destinations';

/** The rail closes the screen that it leaves, so that screens don't pile up. A home stays, for Back. */
function travel(from: string, to: string) {
  if (from === to) return;
  const staysBeneath = from === '/manage' ? to !== '/' : tabs.some(({ href }) => href === from);
  if (staysBeneath) router.navigate(to);
  else router.dismissTo(to);
}

function RailLink({ label, icon, count, active, href }: Destination & { active?: boolean }) {
  const styles = useStyles();
  const path = usePathname();
  const ink = active ? ({ tone: 'brand' } as const) : ({ color: 'secondary' } as const);
  return (
    <Touchable
      role="link"
      aria-label={count ? `${label}, ${count} waiting` : label}
      aria-current={active && 'page'}
      onPress={() => travel(path, href)}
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
  const current = destinations.findLast(({ href, leadsTo = [] }) =>
    [href, ...leadsTo].some(start => path.startsWith(`${start}/`))
  );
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
      </ScrollView>
      {exit && (
        <View style={styles.exit}>
          <RailLink {...exit} />
        </View>
      )}
    </View>
  );
}

export function RailStack({
  screenLayout,
  ...rail
}: Props & Pick<ComponentProps<typeof Stack>, 'screenLayout'>) {
  const styles = useStyles();
  const [wide, path] = [useIsWide(), usePathname()];
  return (
    <View style={styles.frame}>
      {wide && <Rail {...rail} />}
      <View style={styles.fill}>
        <OnRail value={wide && rail.destinations.some(({ href }) => href === path)}>
          <Stack screenOptions={{ headerShown: false }} screenLayout={screenLayout} />
        </OnRail>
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
  links: { padding: space.md },
  exit: { padding: space.md, borderTopWidth: 1, borderColor: colors.line },
  brand: { padding: space.sm, marginBottom: space.xs },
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
