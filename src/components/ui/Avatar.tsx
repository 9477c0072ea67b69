// A member's photo or initials, and their name beside it.

import { View } from 'react-native';
import type { Person } from '@domain/contract/fields';
import { radius, themedStyles } from '@/theme';
import { Column, Inline } from './Layout';
import { Photo } from './Photo';
import { Text } from './Text';

type Someone = Pick<Person, 'name' | 'photoUrl'>;

function initialsOf(name: string) {
  const letters = name.split(/\s+/).map(word => Array.from(word)[0] ?? '');
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

export function Avatar({ person, size = 40 }: { person: Someone; size?: number }) {
  const styles = useStyles();
  const frame = { width: size, height: size };
  const lettering = { fontSize: Math.max(12, size * 0.36), lineHeight: size };
  return (
    <View style={[styles.disc, frame]} aria-hidden>
      {person.photoUrl ? (
        <Photo url={person.photoUrl} label="" style={frame} />
      ) : (
        <Text variant="tag" color="onBrand" allowFontScaling={false} style={lettering}>
          {initialsOf(person.name)}
        </Text>
      )}
    </View>
  );
}

export function Byline({ person, caption }: { person: Someone; caption: string }) {
  const styles = useStyles();
  return (
    <Inline gap="md" style={styles.byline}>
      <Avatar person={person} />
      <Column gap="none" style={styles.byline}>
        <Text variant="row" numberOfLines={2}>
          {person.name}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
  byline: { flexShrink: 1 },
}));
