// Reads Markdown within limits, since a short text can overflow the lexer's stack or stall it.

import { Lexer, type Token } from 'marked';

const DEEPEST_NESTING = 20;
// A table's short rows are filled out with empty cells, so its size says little of its cost.
const MOST_BLOCKS = 50_000;
// Nested blocks are read again at each level.
const MOST_CHARACTERS_READ = 2_000_000;

export const tooIntricate =
  'This has too much nested or repeated formatting. Simplify its lists, quotes or tables.';

class BoundedLexer extends Lexer {
  private depth = 0;
  private blocks = 0;
  private charactersRead = 0;

  private nested<Result>(source: string, read: () => Result) {
    this.charactersRead += source.length;
    if (++this.depth > DEEPEST_NESTING || this.charactersRead > MOST_CHARACTERS_READ) {
      throw new RangeError(tooIntricate);
    }
    const result = read();
    this.depth--;
    return result;
  }

  override blockTokens<List extends Token[]>(source: string, tokens?: List, clipped?: boolean) {
    return this.nested(source, () => super.blockTokens(source, tokens, clipped) as List);
  }

  override inlineTokens(source: string, tokens?: Token[]) {
    return this.nested(source, () => super.inlineTokens(source, tokens));
  }

  override inline(source: string, tokens?: Token[]) {
    if (++this.blocks > MOST_BLOCKS) throw new RangeError(tooIntricate);
    return super.inline(source, tokens);
  }
}

/** Null for a text that is past the limits. */
export function readMarkdown(markdown: string): Token[] | null {
  try {
    // People expect a new line where they pressed Enter.
    return new BoundedLexer({ gfm: true, breaks: true }).lex(markdown);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** A text that is past the limits stays as it was typed. */
export const markdownTokens = (markdown: string): Token[] =>
  readMarkdown(markdown) ?? [{ type: 'text', raw: markdown, text: markdown }];
