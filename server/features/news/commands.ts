import { eq } from 'drizzle-orm';
import type { NewsInput } from '@domain/contract/news';
import { markProblem, withMarks } from '@domain/rules/news';
import { excerptOf } from '@domain/rules/text';
import { arg, args, callerId, callTime, only, prepared } from '@server/platform/database/prepared';
import { found, invalid } from '@server/platform/http/refusal';
import { plainTextOf } from '@server/platform/markdown';
import type { Tx } from '@server/platform/scope';
import { audit, auditVerb } from '../audit/record';
import { attachFiles, detachFiles } from '../files/attachments';
import { notify, retract } from '../notifications/notify';
import { news } from './tables';

type Item = typeof news.$inferSelect;

const verbs = {
  draft: { draft: 'Drafted', published: 'Published' },
  published: { draft: 'Withdrew', published: 'Edited' },
};

const lockItem = prepared(db =>
  db
    .select()
    .from(news)
    .where(eq(news.id, arg('id')))
    .for('update')
);

const insertBlankDraft = prepared(db =>
  db
    .insert(news)
    .values({
      title: '',
      body: '',
      excerpt: '',
      status: 'draft',
      authorId: callerId,
      updatedAt: callTime,
    })
    .returning()
);

const updateItem = prepared(db =>
  db
    .update(news)
    .set({
      ...args('title', 'body', 'excerpt', 'imageIds', 'isAnnouncement', 'isSafety', 'pinned'),
      ...args('status', 'publishedAt', 'announced'),
      updatedAt: callTime,
    })
    .where(eq(news.id, arg('id')))
);

/** Residents hear nothing of a draft, not even its id. */
function hint(tx: Tx, newsId: string, ...versions: Item[]) {
  const wasPublic = versions.some(item => item.status === 'published');
  tx.emit(wasPublic ? 'everyone' : 'staff', 'feed:updated', { newsId });
}

const announce = (tx: Tx, { id, title, excerpt, isSafety }: Item) =>
  notify(tx, 'everyone', {
    category: 'announcements',
    title,
    body: excerpt,
    link: `/news/${id}`,
    sourceId: id,
    isSafety,
  });

async function applyChange(tx: Tx, before: Item, change: Partial<NewsInput>) {
  const { id } = before;
  const { status = before.status, body, imageIds: fileIds } = change;
  const marks = withMarks(before, change);
  const problem = markProblem(marks);
  if (problem) throw invalid(problem.field, problem.message);
  if (fileIds) await attachFiles(tx, { kind: 'news', recordId: id, fileIds, field: 'imageIds' });

  const published = status === 'published';
  const after = {
    ...before,
    ...change,
    ...marks,
    excerpt: body === undefined ? before.excerpt : excerptOf(plainTextOf(body)),
    publishedAt: published ? (before.publishedAt ?? tx.now) : null,
    announced: published && (before.announced || marks.isAnnouncement),
  };
  await updateItem(tx, after);
  hint(tx, id, before, after);

  if (after.announced && !before.announced) await announce(tx, after);
  if (before.announced && !after.announced) await retract(tx, [id]);
  const verb = verbs[before.status][status];
  await auditVerb(tx, 'news', id, verb, `“${after.title}”`);
  return id;
}

/** Every item starts as a draft, so that publishing happens in one place. */
export const createNews = async (tx: Tx, input: NewsInput) =>
  applyChange(tx, only(await insertBlankDraft(tx)), input);

export const changeNews = async (tx: Tx, id: string, change: Partial<NewsInput>) =>
  applyChange(tx, found(await lockItem(tx, { id }), 'news item'), change);

export async function deleteNews(tx: Tx, id: string) {
  const item = found(await tx.db.delete(news).where(eq(news.id, id)).returning(), 'news item');
  await detachFiles(tx, { kind: 'news', recordId: id });
  await retract(tx, [id]);
  await audit(tx, 'news.deleted', id, `Deleted “${item.title}”`);
  hint(tx, id, item);
}
