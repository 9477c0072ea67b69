import { parse } from 'node:path';
import { and, count, eq, lt, notExists, sum } from 'drizzle-orm';
import { DAY, HOUR } from '@domain/rules/college-time';
import { limits } from '@domain/rules/limits';
import type { Db } from '@server/platform/database/connection';
import { args, callerId, only, prepared } from '@server/platform/database/prepared';
import { tooMany } from '@server/platform/http/refusal';
import type { Job } from '@server/platform/jobs';
import type { Tx } from '@server/platform/scope';
import type { CleanFile } from './clean';
import { attachments, fileChunks, files, fileVariant } from './tables';

export const CHUNK_BYTES = 512 * 1024;
const UNATTACHED_KEPT_FOR = 2 * DAY;

const MOST_UNATTACHED = { files: 200, bytes: 25 * limits.fileBytes };

const isUnattached = (db: Db) =>
  notExists(db.select().from(attachments).where(eq(attachments.fileId, files.id)));

const selectUnattached = prepared(db =>
  db
    .select({ files: count(), bytes: sum(files.size).mapWith(Number) })
    .from(files)
    .where(and(eq(files.uploaderId, callerId), isUnattached(db)))
);

const insertChunk = prepared(db =>
  db.insert(fileChunks).values(args('fileId', 'variant', 'position', 'bytes'))
);

export async function storeFile(tx: Tx, givenName: string, file: CleanFile) {
  const { db, member, now } = tx;
  const held = only(await selectUnattached(tx));
  if (
    held.files >= MOST_UNATTACHED.files ||
    held.bytes + file.full.length > MOST_UNATTACHED.bytes
  ) {
    throw tooMany("You've uploaded too many files without using them. They clear after two days.");
  }
  const { id } = only(
    await db
      .insert(files)
      .values({
        uploaderId: member.id,
        name: `${parse(givenName).name || 'file'}.${file.extension}`,
        mediaType: file.mediaType,
        size: file.full.length,
        createdAt: now,
      })
      .returning({ id: files.id })
  );
  for (const variant of fileVariant.enumValues) {
    const whole = file[variant];
    for (let position = 0; whole && position * CHUNK_BYTES < whole.length; position++) {
      const bytes = whole.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES);
      await insertChunk(tx, { fileId: id, variant, position, bytes });
    }
  }
  return id;
}

export const clearUnattachedFiles: Job = {
  name: 'clear unattached files',
  everyMs: HOUR,
  run: ({ database: { db }, clock }) =>
    db
      .delete(files)
      .where(and(lt(files.createdAt, new Date(+clock() - UNATTACHED_KEPT_FOR)), isUnattached(db))),
};
