// The bottom tabs, on narrow screens.

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { space, themedStyles, useIsWide } from '@/theme';
import { tabs } from './destinations';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  if (useIsWide()) return null;

  function open(name: string) {
    // A list that is already showing hears this, and scrolls to its top.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon, activeIcon }) => {
          const active = state.routes[state.index]?.name === name;
          const color = active ? 'brand' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => open(name)}
              style={styles.tab}
            >
              <Icon name={active ? activeIcon : icon} size={24} color={color} />
              <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
