// Draws Markdown with the app's own text styles. HTML stays text, and images become links, so
// that reading never fetches from another host.

import { decode } from 'html-entities';
import type { MarkedToken, Token, Tokens } from 'marked';
import { Fragment, useMemo, type ReactNode } from 'react';
import { Text as Span, View } from 'react-native';
import { markdownTokens } from '@domain/rules/markdown';
import { fonts, radius, space, themedStyles } from '@/theme';
import { Hairline } from './Card';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { TextLink } from './TextLink';

const each = (tokens: Token[], draw: (token: MarkedToken) => ReactNode) =>
  tokens.map((token, index) => <Fragment key={index}>{draw(token as MarkedToken)}</Fragment>);

function Spans({ tokens }: { tokens: Token[] }) {
  const styles = useStyles();
  return each(tokens, token => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return (
          <Span style={styles[token.type]}>
            <Spans tokens={token.tokens} />
          </Span>
        );
      case 'codespan':
        return <Span style={styles.code}>{token.text}</Span>;
      case 'link':
        return (
          <TextLink href={token.href}>
            <Spans tokens={token.tokens} />
          </TextLink>
        );
      case 'image':
        return <TextLink href={token.href}>{token.text || token.href}</TextLink>;
      case 'br':
        return '\n';
      case 'escape':
        return token.text;
      case 'text':
        return token.tokens ? (
          <Spans tokens={token.tokens} />
        ) : (
          decode(token.text, { scope: 'strict' })
        );
      default:
        return token.raw;
    }
  });
}

function List({ items, ordered, start }: Tokens.List) {
  const styles = useStyles();
  return (
    <Column role="list" gap="xs">
      {items.map((item, index) => (
        <Inline key={index} role="listitem" style={styles.top}>
          <Text variant="reading" color="secondary" style={styles.marker}>
            {ordered ? `${Number(start) + index}.` : '•'}
          </Text>
          <Column fill gap="xs">
            <Blocks tokens={item.tokens} />
          </Column>
        </Inline>
      ))}
    </Column>
  );
}

function Table({ header, rows }: Tokens.Table) {
  const styles = useStyles();
  return (
    <View role="table">
      {[header, ...rows].map((cells, row) => (
        <Inline key={row} role="row" style={[styles.top, styles.tableRow]}>
          {cells.map((cell, index) => (
            <Text
              key={index}
              role={row ? 'cell' : 'columnheader'}
              variant={row ? 'body' : 'label'}
              style={styles.cell}
            >
              <Spans tokens={cell.tokens} />
            </Text>
          ))}
        </Inline>
      ))}
    </View>
  );
}

function Blocks({ tokens }: { tokens: Token[] }) {
  const styles = useStyles();
  return each(tokens, token => {
    switch (token.type) {
      case 'space':
      case 'def':
        return null;
      case 'hr':
        return <Hairline />;
      case 'heading':
        return (
          <Text
            variant={token.depth > 2 ? 'row' : 'section'}
            heading={Math.max(token.depth, 2)}
            style={styles.heading}
          >
            <Spans tokens={token.tokens} />
          </Text>
        );
      case 'list':
        return <List {...token} />;
      case 'table':
        return <Table {...token} />;
      case 'blockquote':
        return (
          <Column style={styles.quote}>
            <Blocks tokens={token.tokens} />
          </Column>
        );
      case 'code':
        return (
          <Text selectable style={[styles.code, styles.codeBlock]}>
            {token.text}
          </Text>
        );
      default:
        return (
          <Text variant="reading" selectable>
            <Spans tokens={token.type === 'paragraph' ? token.tokens : [token]} />
          </Text>
        );
    }
  });
}

export default function RichText({ markdown }: { markdown: string }) {
  const tokens = useMemo(() => markdownTokens(markdown), [markdown]);
  return (
    <Column>
      <Blocks tokens={tokens} />
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  strong: { fontFamily: fonts.bold },
  em: { fontFamily: fonts.italic },
  del: { textDecorationLine: 'line-through' },
  code: { backgroundColor: colors.tones.neutral.tint },
  codeBlock: { padding: space.md, borderRadius: radius.control },
  heading: { marginTop: space.sm },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.brand },
  top: { alignItems: 'flex-start' },
  marker: { minWidth: space.lg },
  tableRow: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  cell: { flex: 1 },
}));
