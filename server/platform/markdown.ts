// The words of a Markdown text, for excerpts and search.

import { createContext, Script } from 'node:vm';
import { decode } from 'html-entities';
import type { MarkedToken, Token } from 'marked';
import { readMarkdown, tooIntricate } from '@domain/rules/markdown';
import { invalid } from './http/refusal';

const LONGEST_READ_MS = 2000;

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

const context = createContext({ readMarkdown, markdown: '' });
const reading = new Script('readMarkdown(markdown)');

/** The reader's own limits can't interrupt a regular expression that backtracks. */
function readInTime(markdown: string): Token[] | null {
  try {
    context.markdown = markdown;
    return reading.runInContext(context, { timeout: LONGEST_READ_MS });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT') return null;
    throw error;
  }
}

/** Refuses a body that would stall the server or a phone. */
export function plainTextOf(body: string) {
  const tokens = readInTime(body);
  if (!tokens) throw invalid('body', tooIntricate);
  return join(tokens).replace(/\s+/g, ' ').trim();
}
