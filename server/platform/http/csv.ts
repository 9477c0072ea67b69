// A CSV download that opens cleanly in Excel, where typed text never becomes a formula.

import { stringify } from 'csv-stringify/sync';
import { formatIn } from '@domain/rules/college-time';
import type { Scope } from '../scope';
import type { RawAnswer } from './handlers';

/** `columns` gives each heading its cell. An instant is written in the college's time. */
export function csvAnswer<Row>(
  { college }: Scope,
  fileName: string,
  rows: Row[],
  columns: Record<string, (row: Row) => string | number | boolean | Date | null | undefined>
): RawAnswer {
  const cells = rows.map(row => Object.values(columns).map(cellOf => cellOf(row)));
  const text = stringify([Object.keys(columns), ...cells], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: {
      boolean: value => ({ value: value ? 'Yes' : 'No', quoted: true }),
      date: instant => formatIn(college.timeZone, instant, 'yyyy-MM-dd HH:mm'),
    },
  });
  return response => void response.attachment(fileName).send(text);
}
