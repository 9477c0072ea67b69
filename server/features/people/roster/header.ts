// Finds a roster's header row, and which of its columns hold what.

import { invalid } from '@server/platform/http/refusal';

export type Table = string[][];
export type Header = NonNullable<ReturnType<typeof findHeader>>;

export const HEADER_WITHIN_ROWS = 50;

// Matched against a heading's letters alone, in lower case.
const headings = {
  name: /^(full|student|resident|member|staff|display)?name$/,
  firstName: /^((first|given)names?|forenames?|first)$/,
  lastName: /^((last|family)name|surname|last)$/,
  email: /^(college|student|staff)?email(address)?$/,
  role: /^role$/,
  room: /^room(number|no)?$/,
  department: /^(department|dept)$/,
};
export type Column = keyof typeof headings;

export const isHeading = (column: Column, cell: string) =>
  !cell.includes('@') && headings[column].test(cell.toLowerCase().replace(/[^a-z]/g, ''));

export function findHeader(table: Table) {
  const has = (cells: string[], column: Column) => cells.some(cell => isHeading(column, cell));
  const index = table
    .slice(0, HEADER_WITHIN_ROWS)
    .findIndex(
      row =>
        has(row, 'email') && (has(row, 'name') || (has(row, 'firstName') && has(row, 'lastName')))
    );
  const cells = table[index];
  if (!cells) return undefined;

  const positions = new Map<Column, number>();
  for (const column of Object.keys(headings) as Column[]) {
    const [first, second] = cells.filter(cell => isHeading(column, cell));
    if (second) {
      throw invalid(
        'file',
        `Row ${index + 1} has both “${first}” and “${second}”. Rename or remove one of those columns.`
      );
    }
    if (first) positions.set(column, cells.indexOf(first));
  }
  return { index, positions, width: cells.length };
}

export const noHeader = () =>
  invalid(
    'file',
    'The roster needs a header row with the columns Name and Email. The template shows how.'
  );
