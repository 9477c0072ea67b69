// Reads Markdown within limits, since a short text can overflow the lexer's stack or stall it.

import { Lexer, type Token } from 'marked';

const DEEPEST_NESTING = 20;
const MOST_LINES_WITHOUT_A_GAP = 2000;
// A table's short rows are filled out with empty cells, so its size says little of its cost.
const MOST_BLOCKS = 50_000;
// Nested blocks are read again at each level.
const MOST_CHARACTERS_READ = 2_000_000;
// From each mark, the lexer may scan to the end of its paragraph for a partner.
const MOST_CHARACTERS_SCANNED = 30_000_000;
const marks = /[*_~`[\]<@\\]|:\/\/|www\.|^\W/gm;

export const tooIntricate =
  'This has too much nested or repeated formatting. Simplify it, and leave blank lines between paragraphs.';

class BoundedLexer extends Lexer {
  private depth = 0;
  private blocks = 0;
  private charactersRead = 0;
  private charactersScanned = 0;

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
    this.charactersScanned += source.length * (source.match(marks)?.length ?? 0);
    if (this.charactersScanned > MOST_CHARACTERS_SCANNED) throw new RangeError(tooIntricate);
    return this.nested(source, () => super.inlineTokens(source, tokens));
  }

  override inline(source: string, tokens?: Token[]) {
    if (++this.blocks > MOST_BLOCKS) throw new RangeError(tooIntricate);
    return super.inline(source, tokens);
  }
}

/** Null for a text that is past the limits. */
export function readMarkdown(markdown: string): Token[] | null {
  const runs = markdown.replace(/\r\n?/g, '\n').split(/\n *\n/);
  if (runs.some(run => run.split('\n').length > MOST_LINES_WITHOUT_A_GAP)) return null;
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
