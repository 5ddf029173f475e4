import type { AxiosAdapter } from 'axios';
import { createContext, useContext } from 'react';

export interface ApiConfig {
  baseUrl: string;
  /** Replaces axios's network transport. */
  adapter?: AxiosAdapter;
}

export const ApiConfigContext = createContext<ApiConfig | null>(null);

export function useApiConfig(): ApiConfig {
  const config = useContext(ApiConfigContext);
  if (config === null) throw new Error('useApiConfig requires an ApiConfigContext provider');
  return config;
}
