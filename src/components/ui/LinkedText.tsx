// Plain text as someone typed it, with its web and e-mail addresses tappable.

import { lazyOr } from '@/lib/lazy-or';
import { Text } from './Text';

// It brings the list of top-level domains, which the first screen doesn't need.
const LinkedWords = lazyOr(
  () => import('./LinkedWords'),
  ({ text }) => text
);

export function LinkedText({ text }: { text: string }) {
  return (
    <Text variant="reading" selectable>
      <LinkedWords text={text} meanwhile={text} />
    </Text>
  );
}
