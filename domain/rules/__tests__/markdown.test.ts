import { lexer } from 'marked';
import { expect, test } from 'vitest';
import { markdownTokens } from '../markdown';

test('within the limits Markdown reads as usual, and past them it stays as typed', () => {
  const page = '# Guests\n\n- **Sign in** at [the desk](tel:000)\n  > by 10 pm\nsharp';
  expect(markdownTokens(page)).toEqual(lexer(page, { gfm: true, breaks: true }));
  const deep = '>'.repeat(5000);
  expect(markdownTokens(deep)).toEqual([{ type: 'text', raw: deep, text: deep }]);
});
