import { DEFAULT_FLAGS } from '@carspotting/domain/flags';
import { DEFAULT_MAP_STYLE_URLS } from '@carspotting/domain/mapStyles';
import type { StorePersistence } from '../adapters/storePersistence';
import { getData, type ApiClient } from '../api/apiClient';
import type { AppConfig } from '../api/types';
import { openCacheStore, type CacheStore } from '../storage/cacheStore';
import { createObservable, type Observable } from '../storage/observable';

/** Also fills in the fields that an earlier release of the app or of the API lacks. */
const DEFAULT_APP_CONFIG: AppConfig = {
  flags: DEFAULT_FLAGS,
  mapStyleUrls: DEFAULT_MAP_STYLE_URLS,
  contactEmail: null,
  brandIdsByLogoStyle: { monochrome: [], colour: [] },
};

/** The flags, map styles and logo list last received on this phone, whoever was signed in. */
export interface AppConfigCache extends Observable<AppConfig> {
  load(): Promise<void>;
  /** Keeps the cached value when the request fails. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

export function createAppConfigCache(persistence: StorePersistence, api: ApiClient): AppConfigCache {
  const config = createObservable(DEFAULT_APP_CONFIG);
  let cache: CacheStore | null = null;

  return {
    getValue: config.getValue,
    subscribe: config.subscribe,
    async load() {
      cache = await openCacheStore(persistence, 'config');
      const json = cache.store.getValue('appConfig');
      if (typeof json === 'string') config.setValue({ ...DEFAULT_APP_CONFIG, ...(JSON.parse(json) as AppConfig) });
    },
    async refresh() {
      const newConfig = await getData(api.GET('/v1/config')).catch(() => null);
      const json = JSON.stringify(newConfig);
      if (!newConfig || !cache || json === cache.store.getValue('appConfig')) return;
      config.setValue({ ...DEFAULT_APP_CONFIG, ...newConfig });
      cache.store.setValue('appConfig', json);
      await cache.save();
    },
    async close() {
      const closingCache = cache;
      cache = null;
      await closingCache?.close();
    },
  };
}
