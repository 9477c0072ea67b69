// Finds the addresses in a LinkedText.

import { tokenize } from 'linkifyjs';
import { TextLink } from './TextLink';

export default function LinkedWords({ text }: { text: string }) {
  return tokenize(text).map((token, index) =>
    token.isLink ? (
      <TextLink key={index} href={token.toHref('https')}>
        {token.toString()}
      </TextLink>
    ) : (
      token.toString()
    )
  );
}
