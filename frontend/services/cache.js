import { QueryClient } from '@tanstack/react-query';
import { isPassing } from './apiError';

const FRESH_MS = 10_000;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: {
        // A phone can be "online" with the server out of reach, so every read is simply tried.
        networkMode: 'always',
        retry: (failures, error) => failures < 1 && isPassing(error),
        staleTime: FRESH_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
    },
  });

/** Fetches again. A fetch already under way may predate the change, so it is dropped. */
export async function refresh(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
