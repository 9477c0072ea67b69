import type { LiveEvent, LiveIds } from '@domain/contract/live';
import type { Tx } from '@server/platform/scope';

/** Sends an event to those who may see all of these: a thread, or a post and its thread. */
export function hintReaders(
  tx: Tx,
  records: { hidden: boolean; authorId: string }[],
  event: LiveEvent,
  ids: LiveIds
) {
  const authors = new Set(records.filter(record => record.hidden).map(record => record.authorId));
  tx.emit(authors.size ? 'staff' : 'everyone', event, ids);
  if (authors.size === 1) tx.emit([...authors], event, ids);
}
