import type { FeedQuery } from '@domain/contract/feed';
import { usePages } from './useRead';

export const useFeed = (filter: FeedQuery['filter']) =>
  usePages(
    'GET /feed',
    { query: { filter } },
    {
      keepOffline: true,
      refetchOn: ['feed:updated', 'post:new', 'thread:updated', 'forums:updated'],
    }
  );
