// A CSV download that opens cleanly in Excel, where typed text never becomes a formula.

import { stringify } from 'csv-stringify/sync';
import type { RawAnswer } from './handlers';

export const csvAnswer =
  (fileName: string, rows: (string | number | null)[][]): RawAnswer =>
  response => {
    const options = { bom: true, escape_formulas: true, quoted_string: true };
    response
      .attachment(fileName)
      .send(stringify(rows, { ...options, record_delimiter: 'windows' }));
  };
