// Who hears of a case. None goes in the audit trail, since its member can limit any case later.

import type { LiveEvent, LiveIds } from '@domain/contract/live';
import { caseSideOf } from '@domain/rules/cases';
import type { Audience, SystemTx } from '@server/platform/scope';
import { holdStaff } from '../accounts/staff';
import { notify } from '../notifications/notify';
import { watchersOf } from '../queues/alerts';
import type { cases } from './tables';

export type Case = typeof cases.$inferSelect;

/** The staff who may read a case now. Someone whom it names may have left the staff since. */
export const readersOf = async (tx: SystemTx, { readerIds }: Case): Promise<Audience> =>
  readerIds ? (await holdStaff(tx, readerIds)).map(({ id }) => id) : 'staff';

export const repliersTo = (record: Case) =>
  record.replierIds.filter(id => caseSideOf({ id, role: 'staff' }, record));

/** Who hears of a case as new work: those whom it names, or else the queue's watchers. */
export const firstToHear = async (tx: SystemTx, { userId }: Case, readers: Audience) =>
  Array.isArray(readers) ? readers : watchersOf(tx, 'cases', userId);

const noticeOf = ({ id, subject }: Case, title: string, area = '') =>
  ({ category: 'cases', title, body: subject, link: `${area}/cases/${id}`, sourceId: id }) as const;

export const tellMember = (tx: SystemTx, record: Case, title: string) =>
  notify(tx, [record.userId], noticeOf(record, title));

export const tellStaff = (tx: SystemTx, staffIds: string[], record: Case, title: string) =>
  notify(tx, staffIds, noticeOf(record, title, '/manage'));

export function hint(
  tx: SystemTx,
  { id: caseId, userId }: Case,
  readers: Audience,
  event: LiveEvent,
  ids?: LiveIds
) {
  tx.emit(readers, event, { caseId, ...ids });
  tx.emit([userId], event, { caseId, ...ids });
}
