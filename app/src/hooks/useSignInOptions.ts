import type { ReplyOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

export function useSignInOptions(): UseQueryResult<ReplyOf<typeof endpoints.getSignInOptions>> {
  const api = useApi();
  return useQuery({ queryKey: ['sign-in-options'], queryFn: () => api.getSignInOptions({}) });
}
