// The words of a Markdown text, for excerpts and search.

import { decode } from 'html-entities';
import type { MarkedToken, Token } from 'marked';
import { markdownTokens } from '@domain/rules/markdown';

const inlineTypes = new Set(['text', 'strong', 'em', 'del', 'link', 'codespan', 'escape']);

function wordsOf(token: MarkedToken): string {
  if (token.type === 'list') return join(token.items);
  if (token.type === 'table') {
    return [token.header, ...token.rows]
      .flatMap(row => row.map(cell => join(cell.tokens)))
      .join(' ');
  }
  if ('tokens' in token && token.tokens) return join(token.tokens);
  return 'text' in token ? decode(token.text) : '';
}

const join = (tokens: Token[]) =>
  (tokens as MarkedToken[])
    .map(token => (inlineTypes.has(token.type) ? wordsOf(token) : ` ${wordsOf(token)} `))
    .join('');

export const plainTextOf = (markdown: string) =>
  join(markdownTokens(markdown)).replace(/\s+/g, ' ').trim();
