import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '../../core/api/call';
import type { CallName } from '../../core/api/calls';
import type { Refusal } from '../../core/api/refusal';
import { createQueryClient, ON_DEMAND } from '../cache/queryClient';
import type { LoadStatus } from '../cache/views';
import { useSessionStore } from '../session/store';
import type { Answer, AnyRequest, Arguments } from './client';
import { request } from './request';

const signedOutQueries = createQueryClient();

const useQueries = () => useSessionStore(({ workspace }) => workspace?.cache.queries ?? signedOutQueries);

interface ReadOptions {
  enabled?: boolean;
}

/** A read that is not kept for offline work. It is repeated after a reconnection and after entries are sent. */
export function useServerRead<Name extends CallName>(
  name: Name,
  args: Arguments<Name> = {},
  { enabled = true }: ReadOptions = {},
): UseQueryResult<Answer<Name>, Refusal> {
  return useQuery<Answer<Name>, Refusal>(
    {
      queryKey: [ON_DEMAND, name, JSON.stringify(args)],
      queryFn: ({ signal }) => request(name, { ...args, signal }),
      enabled,
    },
    useQueries(),
  );
}

export interface ServerPages<Item> {
  items: Item[];
  status: LoadStatus;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

type ItemOf<Name extends CallName> = Answer<Name> extends Page<infer Item> ? Item : never;

export function useServerPages<Name extends CallName>(
  name: Name,
  args: Arguments<Name> = {},
  { enabled = true }: ReadOptions = {},
): ServerPages<ItemOf<Name>> {
  const pages = useInfiniteQuery(
    {
      queryKey: [ON_DEMAND, name, 'pages', JSON.stringify(args)],
      queryFn: ({ pageParam: after, signal }) =>
        (request as AnyRequest)<Page<ItemOf<Name>>>(name, { id: args.id, query: { ...args.query, after }, signal }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
      enabled,
    },
    useQueries(),
  );
  const items = useMemo(() => pages.data?.pages.flatMap((page) => page.items) ?? [], [pages.data]);
  return {
    items,
    status: pages.isError && !pages.isFetching ? 'failed' : pages.data ? 'ready' : 'loading',
    hasMore: pages.hasNextPage,
    loadingMore: pages.isFetchingNextPage,
    loadMore: () => void pages.fetchNextPage({ cancelRefetch: false }),
    retry: () => void (pages.isFetchNextPageError ? pages.fetchNextPage() : pages.refetch()),
  };
}
