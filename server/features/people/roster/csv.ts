// A CSV roster as a table, whichever separator it was saved with.

import { isUtf8 } from 'node:buffer';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { mostRosterRows } from '@domain/rules/roster';
import { invalid } from '@server/platform/http/refusal';
import { findHeader, HEADER_WITHIN_ROWS, noHeader, type Table } from './header';
import { tooManyRows } from './rows';

const separators = [',', ';', '\t', '|'];
const filler = new Set(Buffer.from(`${separators.join('')} \r\n`));
// Room for an empty row after each full one.
const MOST_LINES = 2 * mostRosterRows + HEADER_WITHIN_ROWS;

const lenient: Options = {
  bom: true,
  record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

function parseWhole(bytes: Buffer, delimiter: string): Table {
  try {
    return parse(bytes, { ...lenient, delimiter, to: MOST_LINES + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid(
      'file',
      `Row ${Number(error.records) + 1} has a stray or unclosed quotation mark`
    );
  }
}

export function tableOfCsv(file: Buffer) {
  if (!isUtf8(file) || file.includes(0)) {
    throw invalid(
      'file',
      "This file isn't UTF-8, so names could be garbled. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx)."
    );
  }
  // Excel also saves every empty row that was ever formatted.
  const bytes = file.subarray(0, file.findLastIndex(byte => !filler.has(byte)) + 1);
  const top = { ...lenient, to: HEADER_WITHIN_ROWS, to_line: 2 * HEADER_WITHIN_ROWS, quote: false };
  const separator = separators.find(delimiter => findHeader(parse(bytes, { ...top, delimiter })));
  if (!separator) throw noHeader();
  const table = parseWhole(bytes, separator);
  if (table.length > MOST_LINES) throw tooManyRows();
  return table;
}
