import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request is always attempted, and a failure is shown at once with a retry action.
      queries: { networkMode: 'always', retry: false },
      // Mutation variables include passwords, so they are not cached.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
