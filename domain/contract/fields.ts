// Field types that every feature's contract is built from. Messages are fit to show beside a field.

import { z } from 'zod';
import { limits } from '../rules/limits';

export const id = z.guid('Choose one from the list').toLowerCase();

/** An instant in an answer. */
export const instant = z.iso.datetime();

/** An instant in a request, with any offset. Handlers get a Date. */
export const instantInput = z.iso
  .datetime({ offset: true, error: 'Give a date and time' })
  .transform(value => new Date(value))
  .refine(date => +date >= 0 && date.getUTCFullYear() < 3000, 'That date is out of range');

export const day = z.iso
  .date('Give a date')
  .refine(value => value >= '1970' && value < '3000', 'That date is out of range');

/** Text that may be empty. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const optionalText = (max: number, whenMissing = 'Enter some text') =>
  z
    .string(whenMissing)
    .trim()
    .max(max, `Use at most ${max.toLocaleString('en-AU')} characters`)
    .refine(value => !/[\0\p{Cs}]/u.test(value), "This holds a character that can't be saved");

export const text = (max: number, whenEmpty: string) =>
  optionalText(max, whenEmpty).min(1, whenEmpty);

export const flag = z.boolean('Choose on or off');

const pageSizeRule = `Ask for 1 to ${limits.largestPage} items`;

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number<number>(pageSizeRule)
    .int(pageSizeRule)
    .min(1, pageSizeRule)
    .max(limits.largestPage, pageSizeRule)
    .default(limits.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ q: optionalText(limits.search).default('') });
export type SearchQuery = z.output<typeof searchQuery>;

export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** What anyone may know of a member whom they come across. */
export const person = z.object({ id, name: z.string(), photoUrl: z.string().nullable() });
export type Person = z.infer<typeof person>;

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

/** The first problem with each field. */
export function fieldProblems({ issues }: z.ZodError) {
  const problems = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = String(path[0] ?? 'body');
    if (!problems.has(field)) problems.set(field, message);
  }
  return Object.fromEntries(problems);
}
