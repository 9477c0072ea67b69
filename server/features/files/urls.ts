// The addresses of files, as fields of the records that hold them.

import { sql, type SQLWrapper } from 'drizzle-orm';
import { fileUrl } from '@domain/rules/addresses';

const prefix = sql`${fileUrl('')}`.inlineParams();

export const urlOfFile = (fileId: SQLWrapper) => sql<string | null>`${prefix} || ${fileId}`;

export const urlsOfFiles = (fileIds: SQLWrapper) =>
  sql<string[]>`array(select ${urlOfFile(sql`unnest(${fileIds})`)})`;
