// Reads an uploaded roster. The bytes decide whether it is a workbook or CSV.

import { readFile } from 'node:fs/promises';
import { fileTypeFromBuffer } from 'file-type';
import { wrongType } from '@server/platform/http/refusal';
import { tableOfCsv } from './csv';
import { rowsOf } from './rows';
import { tableOfWorkbook } from './workbook';

const workbookTypes = ['xlsx', 'xlsm', 'xltx', 'zip'];

export async function readRoster(path: string) {
  const bytes = await readFile(path);
  // It throws only for an archive that is cut short, which the workbook reader explains.
  const type = await fileTypeFromBuffer(bytes).catch(() => ({ ext: 'zip' }));
  if (type && workbookTypes.includes(type.ext)) return rowsOf(await tableOfWorkbook(bytes));
  // Text can start like a binary format: UTF-16's mark like MPEG audio, "BM Wing" like a bitmap.
  const isText = !type || type.ext === 'mp1' || (type.ext !== 'pdf' && !bytes.includes(0));
  if (isText) return rowsOf(tableOfCsv(bytes));
  throw wrongType(
    "That file can't be read as a roster. Save it as an Excel workbook (.xlsx) with no password, or as “CSV UTF-8”."
  );
}
