import { startInWords } from '@domain/rules/events';
import type { SystemTx } from '@server/platform/scope';
import { notify } from '../notifications/notify';
import type { EventRow } from './tables';

export const tell = (
  tx: SystemTx,
  userIds: string[],
  event: EventRow,
  news: string,
  detail?: string
) =>
  notify(tx, userIds, {
    category: 'events',
    title: `${news}: ${event.title}`,
    body: [startInWords(tx.college.timeZone, event), detail].filter(Boolean).join(' · '),
    link: `/events/${event.id}`,
  });
