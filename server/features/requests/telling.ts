// How what happens to a request gets onto its timeline, into inboxes and onto open screens.

import { and, desc, eq } from 'drizzle-orm';
import type { TimelineEntry } from '@domain/contract/requests';
import { args, callerId, callTime, prepared } from '@server/platform/database/prepared';
import type { SystemTx, Tx } from '@server/platform/scope';
import { notify } from '../notifications/notify';
import { requestEntries } from './tables';

type Told = Record<'id' | 'userId' | 'title' | 'location', string>;

const insertEntry = prepared(db =>
  db
    .insert(requestEntries)
    .values({ ...args('requestId', 'kind', 'body'), authorId: callerId, createdAt: callTime })
);

export const addEntry = (
  tx: SystemTx,
  requestId: string,
  kind: TimelineEntry['kind'],
  body: string
) => insertEntry(tx, { requestId, kind, body });

/** Whether these words are the caller's latest comment. */
export async function hasSaid({ db, member }: Tx, id: string, words: string) {
  const { requestId, authorId, kind, body, position } = requestEntries;
  const [latest] = await db
    .select({ body })
    .from(requestEntries)
    .where(and(eq(requestId, id), eq(authorId, member.id), eq(kind, 'comment')))
    .orderBy(desc(position))
    .limit(1);
  return latest?.body === words;
}

export const tellMember = (tx: SystemTx, { id, userId, title: body }: Told, title: string) =>
  notify(tx, [userId], { category: 'cases', title, body, link: `/requests/${id}`, sourceId: id });

export const tellStaff = (tx: SystemTx, staffIds: string[], request: Told, title: string) =>
  notify(tx, staffIds, {
    category: 'cases',
    title,
    body: `${request.title} · ${request.location}`,
    link: `/manage/requests/${request.id}`,
    sourceId: request.id,
  });

export function hint(tx: SystemTx, { id: requestId, userId }: Told) {
  tx.emit('staff', 'requests:updated', { requestId });
  tx.emit([userId], 'requests:updated', { requestId });
}
