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

import { createServices, type Services } from '@/services/services';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ children }: PropsWithChildren): ReactNode {
  const [services] = useState(createServices);
  const { state, queryClient, start } = services;

  useLayoutEffect(() => start(), [start]);

  return (
    <StateProvider store={state}>
      <QueryClientProvider client={queryClient}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </QueryClientProvider>
    </StateProvider>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('This needs a ServicesProvider above it');
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}
