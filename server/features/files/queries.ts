import { pipeline } from 'node:stream/promises';
import { and, eq } from 'drizzle-orm';
import type { StoredFile } from '@domain/contract/files';
import { fileUrl } from '@domain/rules/addresses';
import { arg, prepared } from '@server/platform/database/prepared';
import type { RawAnswer } from '@server/platform/http/handlers';
import { notFound } from '@server/platform/http/refusal';
import type { Runtime } from '@server/platform/runtime';
import type { Call } from '@server/platform/scope';
import { CHUNK_BYTES } from './commands';
import { attachments, fileChunks, files, type FileVariant } from './tables';

const selectFileWithHolders = prepared(db =>
  db
    .select({ file: files, holder: attachments })
    .from(files)
    .leftJoin(attachments, eq(attachments.fileId, files.id))
    .where(eq(files.id, arg('id')))
);

const selectChunk = prepared(db =>
  db
    .select({ bytes: fileChunks.bytes })
    .from(fileChunks)
    .where(
      and(
        eq(fileChunks.fileId, arg('id')),
        eq(fileChunks.variant, arg('variant')),
        eq(fileChunks.position, arg('position'))
      )
    )
);

/** For those who may read a record that holds it or, while none does, for its uploader. */
export async function loadFile(call: Call & { runtime: Runtime }, id: string): Promise<StoredFile> {
  const mayRead = ({ kind, recordId }: typeof attachments.$inferSelect) =>
    call.runtime.features.map(feature => feature.fileReaders?.[kind]).find(Boolean)?.(
      call,
      recordId
    );

  for (const { file, holder } of await selectFileWithHolders(call, { id })) {
    if (holder ? await mayRead(holder) : file.uploaderId === call.member.id) {
      return { id, url: fileUrl(id), name: file.name, mediaType: file.mediaType, size: file.size };
    }
  }
  throw notFound('file');
}

export function sendFile(call: Call, file: StoredFile, variant: FileVariant): RawAnswer {
  if (variant === 'thumb' && !file.mediaType.startsWith('image/')) throw notFound('thumbnail');

  const chunkAt = async (position: number) =>
    (await selectChunk(call, { id: file.id, variant, position }))[0]?.bytes ?? Buffer.alloc(0);
  const isLast = (chunk: Buffer) => chunk.length < CHUNK_BYTES;

  async function* chunksFrom(chunk: Buffer) {
    yield chunk;
    for (let position = 1; !isLast(chunk); position++) yield (chunk = await chunkAt(position));
  }

  return async response => {
    const first = await chunkAt(0);
    response.attachment(file.name).type(variant === 'thumb' ? 'image/jpeg' : file.mediaType);
    if (variant === 'full') response.setHeader('Content-Length', file.size);
    // Most pictures are one chunk, and a stream would cost more than sending it.
    if (isLast(first)) return void response.end(first);
    await pipeline(chunksFrom(first), response).catch((error: NodeJS.ErrnoException) => {
      // Readers often leave before the end.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  };
}
