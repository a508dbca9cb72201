import { createContext, useContext } from 'react';
import type { HistoryStore } from '../services/history';
import type { PlatformServices } from '../types';

export interface Services extends PlatformServices {
  history: HistoryStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
