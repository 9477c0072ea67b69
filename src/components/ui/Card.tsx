// White rounded cards: one with free content, and one that groups rows between hairlines.

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadows, space, themedStyles } from '@/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props) {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

export function Hairline() {
  return <View style={useStyles().hairline} />;
}

export function Group({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, ...shadows.card },
  padded: { padding: space.lg, gap: space.sm },
  clipped: { overflow: 'hidden' },
  hairline: { height: 1, backgroundColor: colors.line },
}));
