// Roll calls, as staff run them.

import type { LiveEvent } from '@domain/contract/live';
import type { RollCallBoard } from '@domain/contract/roll-calls';
import type { RollCallAnswer } from '@domain/rules/roll-calls';
import { dayOf } from '@/lib/dates';
import { exportFrom } from './useFiles';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const refetchOn: LiveEvent[] = ['roll-call:updated', 'roll-call:answered'];
const board: ReadKey[] = ['GET /roll-calls/:id', 'GET /roll-calls/:id/entries'];

export const useRollCalls = () =>
  usePages('GET /roll-calls', {}, { refetchOn: ['roll-call:updated'] });

export const useRollCallBoard = (id: string) =>
  useRead('GET /roll-calls/:id', { params: { id } }, { refetchOn });

export const useRollCallEntries = (id: string, q: string) =>
  usePages(
    'GET /roll-calls/:id/entries',
    { params: { id }, query: { q, limit: 50 } },
    { refetchOn, keepPrevious: true }
  );

export const exportRollCall = ({ id, startedAt }: RollCallBoard) =>
  exportFrom('GET /roll-calls/:id/export', { params: { id } }, `roll-call-${dayOf(startedAt)}.csv`);

export function useStartRollCall() {
  const start = useWrite('POST /roll-calls', ['GET /roll-calls']);
  return (message: string) => start({ body: { message } });
}

export function useRollCallActions(id: string) {
  const mark = useWrite('PUT /roll-calls/:id/entries/:userId', board);
  const remind = useWrite('POST /roll-calls/:id/remind', board);
  const end = useWrite('POST /roll-calls/:id/end', board);
  return {
    answerFor: (userId: string, answer: RollCallAnswer) =>
      mark({ params: { id, userId }, body: { answer } }),
    remind: () => remind({ params: { id } }),
    end: () => end({ params: { id } }),
  };
}
