// A link within a line of text. An address of an unsafe kind stays plain text.

import type { ReactNode } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { isSafeLink, openLink } from '@/lib/links';
import { themedStyles } from '@/theme';

export function TextLink({ href, children }: { href: string; children: ReactNode }) {
  const styles = useStyles();
  if (!isSafeLink(href)) return children;
  // A real anchor gives browsers their own menu and keyboard handling.
  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => openLink(href) };
  return (
    <NativeText role="link" {...opening} style={styles.link}>
      {children}
    </NativeText>
  );
}

const useStyles = themedStyles(colors => ({
  link: { color: colors.tones.brand.text, textDecorationLine: 'underline' },
}));
