// The sheet of an .xlsx workbook that holds the roster, as a table.

import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { invalid, Refusal, tooLarge } from '@server/platform/http/refusal';
import { findHeader, noHeader } from './header';
import { DATE_CELL } from './rows';

const MOST_UNPACKED_BYTES = 32 * 1024 * 1024;
const MOST_CELLS = 2_000_000;
// A piece unpacks to at most about a thousand times its size.
const PIECE_BYTES = 4096;

const filledCell = /<(?:\w+:)?c\s[^<>]{0,200}?\br=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>/g;

const tooMuch = () =>
  tooLarge(
    'That workbook unpacks too large. Copy just the roster into a new one, or save it as CSV.'
  );

/** The reader fills in every cell up to the farthest one with a value. */
function checkExtent(xml: string) {
  let [columns, rows] = [0, 0];
  for (const [, letters = '', digits] of xml.matchAll(filledCell)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    [columns, rows] = [Math.max(columns, column), Math.max(rows, Number(digits))];
  }
  if (columns * rows > MOST_CELLS) throw tooMuch();
}

/** Counts the bytes as they unpack, since the sizes that an archive states can be wrong. */
function checkSize(bytes: Buffer) {
  let unpacked = 0;
  const archive = new Unzip(entry => {
    if ((entry.originalSize ?? 0) > MOST_UNPACKED_BYTES) throw tooMuch();
    const pieces: Uint8Array[] = [];
    entry.ondata = (error, piece, isLast) => {
      if (error) throw error;
      if ((unpacked += piece.length) > MOST_UNPACKED_BYTES) throw tooMuch();
      pieces.push(piece);
      if (isLast) checkExtent(Buffer.concat(pieces).toString('latin1'));
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    archive.push(bytes.subarray(start, start + PIECE_BYTES), start + PIECE_BYTES >= bytes.length);
  }
}

async function readSheets(bytes: Buffer) {
  try {
    checkSize(bytes);
    return await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('file', 'That workbook is damaged or incomplete. Save it again and retry.');
  }
}

const textOf = (cell: unknown) => (cell instanceof Date ? DATE_CELL : String(cell ?? ''));

export async function tableOfWorkbook(bytes: Buffer) {
  const [roster, another] = (await readSheets(bytes))
    .map(({ sheet, data }) => ({ sheet, table: data.map(row => row.map(textOf)) }))
    .filter(({ table }) => findHeader(table));
  if (!roster) throw noHeader();
  if (another) {
    throw invalid(
      'file',
      `The sheets “${roster.sheet}” and “${another.sheet}” both look like rosters. Keep only the one to import.`
    );
  }
  return roster.table;
}
