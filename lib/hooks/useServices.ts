import { createContext, use } from 'react';

import type { ServiceContext } from '@/lib/services/context';

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServices(): ServiceContext {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}
