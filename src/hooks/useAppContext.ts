import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';
import type { AppStore } from '../store/appStore';

export interface AppDependencies {
  store: AppStore;
  services: Services;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppContext(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) {
    throw new Error('AppContext has no provider');
  }
  return dependencies;
}

export function useAppStore(): AppStore {
  return useAppContext().store;
}

export function useServices(): Services {
  return useAppContext().services;
}
