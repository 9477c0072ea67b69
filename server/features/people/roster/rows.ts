// A roster's rows, as tidy text under known names.

import { mostRosterRows } from '@domain/rules/roster';
import { invalid, tooLarge } from '@server/platform/http/refusal';
import { findHeader, isHeading, noHeader, type Column, type Header, type Table } from './header';

export type RosterRow = ReturnType<typeof readRow>;

/** Stands for a cell that the spreadsheet made a date of, as it does with a room such as 3-12. */
export const DATE_CELL = '#DATE!';

const formulaError = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|SPILL|DIV\/0)!)$/;

export const tooManyRows = () =>
  tooLarge(
    `A roster can have at most ${mostRosterRows.toLocaleString('en-AU')} rows. Split the file.`
  );

const tidy = (cell = '') =>
  cell
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

function flawOf(cells: string[], { positions, width }: Header) {
  if (cells.slice(width).some(cell => tidy(cell))) {
    return 'This row has more cells than the header. Put quotation marks around a value that holds the separator.';
  }
  const used = [...positions.values()].map(position => tidy(cells[position]));
  if (used.includes(DATE_CELL))
    return 'The spreadsheet turned a cell into a date. Format its column as text and type it again.';
  if (used.some(cell => /[\p{Cc}\uFFFD]/u.test(cell)))
    return 'This row holds a garbled character. Type it again.';
  const failed = used.find(cell => formulaError.test(cell));
  return failed && `A formula in this row gives ${failed}`;
}

function readRow(cells: string[], row: number, header: Header) {
  const { positions } = header;
  const cell = (column: Column) => tidy(cells[positions.get(column) ?? -1]);
  // With a surname column and none for first names, "Name" may hold either a first or a full name.
  const nameIsFirst = positions.has('lastName') && !positions.has('firstName');
  const isFull = cell('name') && !(nameIsFirst && !cell('name').endsWith(` ${cell('lastName')}`));
  const parts = isFull
    ? [cell('name')]
    : [cell(nameIsFirst ? 'name' : 'firstName'), cell('lastName')];
  return {
    row,
    name: parts.join(' ').trim(),
    nameIsWhole: parts.every(Boolean),
    email: cell('email'),
    role: cell('role'),
    room: cell('room'),
    department: cell('department'),
    flaw: flawOf(cells, header),
  };
}

export function rowsOf(table: Table) {
  const header = findHeader(table);
  if (!header) throw noHeader();
  const rows = [];
  for (const [index, cells] of table.entries()) {
    if (index <= header.index || !cells.some(cell => cell && tidy(cell))) continue;
    const row = readRow(cells, index + 1, header);
    // Reports repeat their header on each page.
    if (!isHeading('email', row.email)) rows.push(row);
    if (rows.length > mostRosterRows) throw tooManyRows();
  }
  if (!rows.length) throw invalid('file', 'There is nobody under the header row');
  return rows;
}
