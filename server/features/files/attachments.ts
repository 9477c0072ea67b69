// Ties files to the records that hold them.

import { and, eq, sql } from 'drizzle-orm';
import { anyOf, arg, args, prepared } from '@server/platform/database/prepared';
import { invalid } from '@server/platform/http/refusal';
import type { SystemTx, Tx } from '@server/platform/scope';
import { attachments, files } from './tables';

interface Holder {
  /** A key of some feature's `fileReaders`. */
  kind: string;
  recordId: string;
}

interface Attachment extends Holder {
  fileIds: string[];
  /** The input that a refusal is shown beside. */
  field: string;
  accept?: 'picture' | 'pdf' | 'either';
}

const deleteAttachments = prepared(db =>
  db
    .delete(attachments)
    .where(and(eq(attachments.recordId, arg('recordId')), eq(attachments.kind, arg('kind'))))
    .returning({ fileId: attachments.fileId })
);

const holdFiles = prepared(db =>
  db
    .select()
    .from(files)
    .where(eq(files.id, anyOf('fileIds')))
    .for('key share')
);

const insertAttachments = prepared(db =>
  db
    .insert(attachments)
    .values({ ...args('recordId', 'kind'), fileId: sql`unnest(${arg('fileIds')}::uuid[])` })
);

export const detachFiles = async (tx: SystemTx, holder: Holder) =>
  (await deleteAttachments(tx, holder)).map(row => row.fileId);

/** Makes these the record's files. Each must be on it already, or the member's own upload. */
export async function attachFiles(
  tx: Tx,
  { fileIds, field, accept = 'picture', ...holder }: Attachment
) {
  const held = await detachFiles(tx, holder);
  if (!fileIds.length) return;
  if (new Set(fileIds).size < fileIds.length) throw invalid(field, 'Add each file only once');

  const rows = await holdFiles(tx, { fileIds });
  const usable = rows.filter(file => file.uploaderId === tx.member.id || held.includes(file.id));
  if (usable.length < fileIds.length) {
    throw invalid(field, 'A file is no longer available. Remove it and add it again.');
  }
  for (const { name, mediaType } of usable) {
    const isPdf = mediaType === 'application/pdf';
    if (accept === 'picture' && isPdf) throw invalid(field, `${name} isn't a picture`);
    if (accept === 'pdf' && !isPdf) throw invalid(field, `${name} isn't a PDF`);
  }
  await insertAttachments(tx, { fileIds, ...holder });
}
