import type { AppConfig } from '../api/types';
import { useServices } from './ServicesContext';
import { useObservable } from './useObservable';

export function useAppConfig(): AppConfig {
  return useObservable(useServices().appConfig);
}
