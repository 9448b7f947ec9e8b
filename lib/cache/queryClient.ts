import { QueryClient } from '@tanstack/react-query';

/** Starts the key of each read that is not kept for offline work. */
export const ON_DEMAND = 'on-demand';

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // A request is always tried: a home's own server can be in reach when the internet is not.
      queries: { networkMode: 'always', retry: false, queryKeyHashFn: (key) => key.join('/') },
    },
  });
