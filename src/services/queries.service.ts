// The query cache, and how socket events make parts of it stale.

import { QueryClient, type Query } from '@tanstack/react-query';
import type { LiveEvent, LiveIds } from '@domain/contract/live';
import { Problem } from '@/lib/failure';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { refetchOn?: LiveEvent[]; recordId?: string };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The HTTP client knows better than the system whether the server can be reached.
      networkMode: 'always',
      gcTime: 12 * 60 * 60 * 1000,
      retry: (failures, error) => failures < 1 && !(error instanceof Problem),
    },
  },
});

// Spreads out the refetches of a whole college that hears the same event, and merges bursts.
const SPREAD_MS = 600;
let heard: { event: LiveEvent; ids: string[] }[] = [];

function refetchHeard() {
  const hints = heard;
  heard = [];
  const isConcerned = ({ meta }: Query) =>
    hints.some(
      ({ event, ids }) =>
        meta?.refetchOn?.includes(event) &&
        (!meta.recordId || !ids.length || ids.includes(meta.recordId))
    );
  void queryClient.invalidateQueries({ predicate: isConcerned });
}

export function hearEvent(event: LiveEvent, ids: LiveIds = {}) {
  if (!heard.length) setTimeout(refetchHeard, Math.random() * SPREAD_MS);
  heard.push({ event, ids: Object.values(ids) });
}
