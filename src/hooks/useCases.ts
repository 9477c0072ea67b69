import { useRef } from 'react';
import type {
  CaseChange,
  CaseFilter,
  CaseInput,
  CaseReply,
  SupportCase,
} from '@domain/contract/cases';
import type { LiveEvent } from '@domain/contract/live';
import { Refused } from '@/lib/failure';
import { tallies, type QueueQuery } from './useQueues';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const refetchOn: LiveEvent[] = ['case:message', 'cases:updated'];
const reads: ReadKey[] = ['GET /cases', 'GET /cases/:id', 'GET /queues/cases', ...tallies];

export const useMyCases = () => usePages('GET /cases', {}, { refetchOn });

export const useCase = (id: string) => useRead('GET /cases/:id', { params: { id } }, { refetchOn });

export const useCaseQueue = (query: QueueQuery<CaseFilter>) =>
  usePages('GET /queues/cases', { query }, { refetchOn, keepPrevious: true });

export function useOpenCase() {
  const open = useWrite('POST /cases', reads);
  return (body: CaseInput) => open({ body });
}

export function useCaseActions({ id, version }: SupportCase) {
  const change = useWrite('PATCH /cases/:id', reads);
  const addMessage = useWrite('POST /cases/:id/messages', reads);
  // A retry must match the first try, or it would get a new key and post twice.
  const unansweredVersion = useRef<number>(undefined);

  async function reply(body: CaseReply) {
    const seen = unansweredVersion.current ?? version;
    unansweredVersion.current = undefined;
    await addMessage({ params: { id }, body: { ...body, version: seen } }).catch(error => {
      if (!(error instanceof Refused)) unansweredVersion.current = seen;
      throw error;
    });
  }

  return {
    change: (body: CaseChange) => change({ params: { id }, body: { ...body, version } }),
    reply,
  };
}
