import { createContext, type ReactNode } from 'react';

import type { Services } from '@/services';

import { useProvided } from './useProvided';

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useProvided(ServicesContext, 'ServicesProvider');
}
