// A CSV download that opens cleanly in Excel, where typed text never becomes a formula.

import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import { formatIn } from '@domain/rules/college-time';
import type { Scope } from '../scope';
import type { RawAnswer } from './handlers';

// Other requests are served between turns.
const ROWS_A_TURN = 200;

/** `columns` gives each heading its cell. An instant is written in the college's time. */
export function csvAnswer<Row>(
  { college }: Scope,
  fileName: string,
  rows: Row[],
  columns: Record<string, (row: Row) => string | number | boolean | Date | null>
): RawAnswer {
  const options: Options = {
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: {
      boolean: value => ({ value: value ? 'Yes' : 'No', quoted: true }),
      date: instant => formatIn(college.timeZone, instant, 'yyyy-MM-dd HH:mm'),
    },
  };
  const cellsOf = (row: Row) => Object.values(columns).map(cellOf => cellOf(row));
  return async response => {
    let text = stringify([Object.keys(columns)], { ...options, bom: true });
    for (let start = 0; start < rows.length; start += ROWS_A_TURN) {
      text += stringify(rows.slice(start, start + ROWS_A_TURN).map(cellsOf), options);
      await nextTurn();
    }
    response.attachment(fileName).send(text);
  };
}
