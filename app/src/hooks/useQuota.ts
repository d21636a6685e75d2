import type { Quota } from '@daymark/core/accounts/quota';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

export const QUOTA_KEY = ['quota'];

export function useQuota(): UseQueryResult<Quota> {
  const api = useApi();
  return useQuery({
    queryKey: QUOTA_KEY,
    queryFn: () => api.getQuota({}),
    subscribed: useIsFocused(),
  });
}
