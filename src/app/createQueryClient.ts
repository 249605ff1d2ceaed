import { QueryClient } from '@tanstack/react-query';

/**
 * `networkMode: 'always'` stops TanStack Query from pausing a request offline and sending it later. Nothing is
 * retried automatically: a failed read shows Retry, and a write must never be repeated.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      // With `gcTime: 0`, variables such as passwords leave memory when their screen closes.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
