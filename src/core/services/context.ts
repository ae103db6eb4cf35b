import {createContext, useContext} from 'react';
import {type StoreApi, useStore} from 'zustand';

import type {Services} from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

/** Returns a getter that creates one instance per `Services` object, on first use. */
export function defineSingleton<T>(
  createInstance: (services: Services) => T,
): (services: Services) => T {
  const instances = new WeakMap<Services, T>();
  return services => {
    const instance = instances.get(services) ?? createInstance(services);
    instances.set(services, instance);
    return instance;
  };
}

export function createStoreHook<State>(
  getStore: (services: Services) => StoreApi<State>,
): <Slice>(selector: (state: State) => Slice) => Slice {
  return function useBoundStore(selector) {
    return useStore(getStore(useServices()), selector);
  };
}
