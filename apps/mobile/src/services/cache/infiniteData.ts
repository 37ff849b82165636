import type { InfiniteData } from '@tanstack/react-query';
import { isJsonObject } from './cachedObjects';

const KEPT_PAGE_COUNT = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return isJsonObject(data) && Array.isArray(data.pages) && Array.isArray(data.pageParams);
}

/** Shortens the data of an infinite query, and returns any other `data` unchanged. */
export function keepFirstPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, KEPT_PAGE_COUNT), pageParams: data.pageParams.slice(0, KEPT_PAGE_COUNT) };
}
