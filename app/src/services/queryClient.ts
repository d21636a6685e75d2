import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, isRefusal } from '@/services/api/problem';
import { crashReports } from '@/services/crashReports/crashReports';

const MAX_RETRIES = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportFault }),
    mutationCache: new MutationCache({ onError: reportFault }),
    defaultOptions: {
      queries: { retry: (failures, error) => failures < MAX_RETRIES && !isRefusal(error) },
      // Offline, an action fails at once with "You're offline" instead of waiting.
      mutations: { networkMode: 'always' },
    },
  });
}

/** A refusal or a poor connection is no fault of the app's. */
function reportFault(error: Error): void {
  if (!(error instanceof ApiError) || error.problem.kind === 'bad-reply')
    crashReports.record(error);
}
