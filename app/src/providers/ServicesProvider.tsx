import type { ApiClient } from '@daymark/core/api/endpoints';
import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as StateProvider } from 'jotai';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';

import { createServices } from '@/services/services';

const ApiContext = createContext<ApiClient | null>(null);

export function ServicesProvider({ children }: PropsWithChildren): ReactNode {
  const [{ api, state, queryClient, start }] = useState(createServices);

  useLayoutEffect(() => start(), [start]);

  return (
    <StateProvider store={state}>
      <QueryClientProvider client={queryClient}>
        <ApiContext value={api}>{children}</ApiContext>
      </QueryClientProvider>
    </StateProvider>
  );
}

export function useApi(): ApiClient {
  const api = useContext(ApiContext);
  if (!api) throw new Error('useApi needs a ServicesProvider above it');
  return api;
}
