// Reads a route of the contract: one answer, or a list page by page.

import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useMemo } from 'react';
import type { RouteInput, RouteKey, RouteOutput } from '@domain/contract';
import type { LiveEvent } from '@domain/contract/live';
import { limits } from '@domain/rules/limits';
import { isGone } from '@/lib/failure';
import { callRoute } from '@/services/api.service';
import { useConnection } from '@/store/connection.store';
import { keepAnswer, keptAnswer } from '@/store/offline.store';

export type ReadKey = Extract<RouteKey, `GET ${string}`>;

interface Page {
  items: unknown[];
  nextCursor: string | null;
}
type ListKey = { [Key in ReadKey]: RouteOutput<Key> extends Page ? Key : never }[ReadKey];
type PageOf<Key extends ListKey> = Extract<RouteOutput<Key>, Page>;

interface ReadOptions {
  /** A read with an `id` parameter ignores events that carry only other ids. */
  refetchOn?: LiveEvent[];
  /** For what every screen shows: while the socket is connected, a new screen doesn't ask again. */
  onEveryScreen?: boolean;
  /** Keeps the last answer on the device, to show at once and offline. */
  keepOffline?: boolean;
  /** Shows the previous answer while a changed input loads, as in search. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

export interface Read<Data> {
  /** The latest answer, which outlasts a failed refetch unless the record has gone. */
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface PagedRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  /** Resolves to whether still more follow. */
  loadMore(): Promise<boolean>;
}

// A list kept whole would crowd out the others, and be fetched again page by page at each start.
const KEPT_PAGES = 5;

const firstPagesOf = ({ pages, pageParams }: InfiniteData<Page>) => ({
  pages: pages.slice(0, KEPT_PAGES),
  pageParams: pageParams.slice(0, KEPT_PAGES),
});

// Not for ever, since a socket can die unnoticed.
const freshWhileLive = () => (useConnection.getState().live ? 30_000 : 0);

function useSharedOptions<Data>(queryKey: [ReadKey, object, string], options: ReadOptions) {
  const { params } = queryKey[1] as { params?: { id?: string } };
  return {
    queryKey,
    enabled: options.enabled,
    // A covered screen makes no requests, and catches up when it is shown again.
    subscribed: useIsFocused(),
    staleTime: options.onEveryScreen ? freshWhileLive : 0,
    meta: { refetchOn: options.refetchOn, recordId: params?.id },
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    initialData: () => (options.keepOffline ? keptAnswer<Data>(hashKey(queryKey)) : undefined),
    initialDataUpdatedAt: 0,
  };
}

function useAnswer<Data>(
  queryKey: unknown[],
  { data, error, dataUpdatedAt }: { data?: Data; error: Error | null; dataUpdatedAt: number },
  { keepOffline }: ReadOptions,
  partToKeep?: (answer: Data) => Data
) {
  const answer = isGone(error) ? undefined : data;
  const keptAs = keepOffline && (dataUpdatedAt > 0 || isGone(error)) && hashKey(queryKey);
  useEffect(() => {
    if (keptAs) keepAnswer(keptAs, answer && partToKeep ? partToKeep(answer) : answer);
  }, [keptAs, answer, partToKeep, dataUpdatedAt]);
  return answer;
}

/** With `fresh`, shows nothing cached: a form that starts from an old copy would save it back. */
export function useRead<Key extends ReadKey>(
  key: Key,
  input: RouteInput<Key>,
  options: ReadOptions & { fresh?: boolean } = {}
): Read<RouteOutput<Key>> {
  const mountId = useId();
  const shared = useSharedOptions<unknown>(
    [key, input, options.fresh ? mountId : 'shared'],
    options
  );
  const query = useQuery({ ...shared, queryFn: (): Promise<unknown> => callRoute(key, input) });
  const data = useAnswer(shared.queryKey, query, options) as RouteOutput<Key> | undefined;
  return { data, error: query.error, refetch: query.refetch };
}

/** With `whole`, goes on to the last page: for short lists that a screen needs all of. */
export function usePages<Key extends ListKey>(
  key: Key,
  input: RouteInput<Key>,
  options: ReadOptions & { whole?: boolean } = {}
): PagedRead<PageOf<Key>['items'][number]> & { firstPage?: PageOf<Key> } {
  async function readFrom(cursor?: unknown): Promise<Page> {
    const query = {
      ...(options.whole && { limit: limits.largestPage }),
      ...(input as { query?: object }).query,
      cursor,
    };
    const page = (await callRoute(key, { ...input, query })) as Page;
    if (!options.whole || !page.nextCursor) return page;
    const rest = await readFrom(page.nextCursor);
    return { ...rest, items: [...page.items, ...rest.items] };
  }

  const shared = useSharedOptions<InfiniteData<Page>>(
    [key, input, options.whole ? 'whole' : 'pages'],
    options
  );
  const query = useInfiniteQuery({
    ...shared,
    // In an answer kept as JSON, the first page's missing cursor has become null.
    queryFn: ({ pageParam }) => readFrom(pageParam ?? undefined),
    initialPageParam: undefined as unknown,
    getNextPageParam: page => page.nextCursor,
  });
  const pages = useAnswer(shared.queryKey, query, options, firstPagesOf)?.pages;

  return {
    data: useMemo(
      () => pages?.flatMap(page => page.items as PageOf<Key>['items'][number][]),
      [pages]
    ),
    firstPage: pages?.[0] as PageOf<Key> | undefined,
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    async loadMore() {
      // Asking for the next page would otherwise cancel a refetch that is under way.
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      const { hasNextPage, isError } = await query.fetchNextPage({ cancelRefetch: false });
      return hasNextPage && !isError;
    },
  };
}
