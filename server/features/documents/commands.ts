import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { DocumentInput } from '@domain/contract/documents';
import { contentProblem, withContent } from '@domain/rules/documents';
import { arg, prepared } from '@server/platform/database/prepared';
import { found, invalid } from '@server/platform/http/refusal';
import { plainTextOf } from '@server/platform/markdown';
import type { Tx } from '@server/platform/scope';
import { auditVerb } from '../audit/record';
import { attachFiles, detachFiles } from '../files/attachments';
import { documents } from './tables';

type Content = Parameters<typeof withContent>[0];

const lockDocument = prepared(db => {
  const { id, title, fileId, body, version } = documents;
  return db
    .select({ title, fileId, body, version })
    .from(documents)
    .where(eq(id, arg('id')))
    .for('update');
});

async function replaceContent(tx: Tx, id: string, before: Content, change: Partial<DocumentInput>) {
  const content = withContent(before, change);
  const problem = contentProblem(content);
  if (problem) throw invalid('body', problem);
  if (content.fileId !== before.fileId) {
    const fileIds = content.fileId ? [content.fileId] : [];
    await attachFiles(tx, {
      kind: 'document',
      recordId: id,
      fileIds,
      field: 'fileId',
      accept: 'pdf',
    });
  }
  return { ...content, words: plainTextOf(content.body ?? ''), updatedAt: tx.now };
}

async function record(tx: Tx, verb: string, id: string, title: string) {
  await auditVerb(tx, 'document', id, verb, `the document “${title}”`);
  tx.emit('everyone', 'documents:updated', { documentId: id });
}

export async function createDocument(tx: Tx, input: DocumentInput) {
  const id = randomUUID();
  const content = await replaceContent(tx, id, { fileId: null, body: null, version: 0 }, input);
  await tx.db.insert(documents).values({ ...input, ...content, id });
  await record(tx, 'Published', id, input.title);
  return id;
}

export async function changeDocument(tx: Tx, id: string, change: Partial<DocumentInput>) {
  const before = found(await lockDocument(tx, { id }), 'document');
  const { title = before.title, section } = change;
  const replaced = withContent(before, change).version > before.version;
  const content = replaced && (await replaceContent(tx, id, before, change));
  await tx.db
    .update(documents)
    .set({ title, section, updatedAt: tx.now, ...content })
    .where(eq(documents.id, id));
  await record(tx, replaced ? 'Replaced' : 'Edited', id, title);
  return id;
}

export async function deleteDocument(tx: Tx, id: string) {
  const deleted = await tx.db
    .delete(documents)
    .where(eq(documents.id, id))
    .returning({ title: documents.title });
  await detachFiles(tx, { kind: 'document', recordId: id });
  await record(tx, 'Removed', id, found(deleted, 'document').title);
}
