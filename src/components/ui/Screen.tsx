// A pushed screen: a back button and title, on white, or on teal under Manage.

import { use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InManage, OnRail, useGoBack } from '@/hooks/useGoBack';
import type { Read } from '@/hooks/useRead';
import { size, space, themedStyles, useIsWide } from '@/theme';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Inline } from './Layout';
import { Page } from './Page';
import { Scroll } from './Scroll';
import { Loaded } from './States';
import { Text } from './Text';

interface Props {
  title: string;
  /** Round buttons at the end of the header. Falsy entries are left out. */
  actions?: ({ label: string; icon: IconName; onPress: () => unknown } | false | undefined)[];
  /** The bottom bar, for the screen's main action. */
  footer?: ReactNode;
  /** The screen holds a SplitView, and the bottom bar belongs to its list. */
  split?: boolean;
  /** Where Back leads when the screen was opened by a link. */
  parent?: string;
  children: ReactNode;
}

export function Screen({ title, actions = [], parent, ...rest }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const goBack = useGoBack(parent);
  // On a wide screen the rail already shows that this is Manage.
  const teal = !useIsWide() && use(InManage);
  const variant = teal ? 'onHeader' : 'secondary';

  const header = (
    <Inline gap="md" style={[styles.header, teal && styles.teal, { paddingTop: top + space.md }]}>
      {!use(OnRail) && (
        <IconButton label="Back" icon="chevron-back" variant={variant} onPress={goBack} />
      )}
      <Text
        variant="section"
        heading={1}
        color={teal ? 'onHeader' : 'text'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions.map(
        action => action && <IconButton key={action.label} variant={variant} {...action} />
      )}
    </Inline>
  );
  return <Page title={title} header={header} headerIsDark={teal} bottomInset={bottom} {...rest} />;
}

/** For a screen that can't be drawn without its record, such as an editor. */
export function ScreenFor<Data>({
  title,
  read,
  children,
}: {
  title: string;
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (read.data !== undefined) return children(read.data);
  return (
    <Screen title={title}>
      <Scroll>
        <Loaded read={read}>{children}</Loaded>
      </Scroll>
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    minHeight: size.touch + 2 * space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  teal: { borderColor: colors.header, backgroundColor: colors.header },
  title: { flex: 1 },
}));
