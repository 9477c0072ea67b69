// Plain text as someone typed it, with its web and e-mail addresses tappable.

import { tokenize } from 'linkifyjs';
import { Text } from './Text';
import { TextLink } from './TextLink';

export function LinkedText({ text }: { text: string }) {
  return (
    <Text variant="reading" selectable>
      {tokenize(text).map((token, index) =>
        token.isLink ? (
          <TextLink key={index} href={token.toHref('https')}>
            {token.toString()}
          </TextLink>
        ) : (
          token.toString()
        )
      )}
    </Text>
  );
}
