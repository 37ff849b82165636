import type { QueryClient } from '@tanstack/react-query';
import { isJsonObject, type JsonObject } from './cachedObjects';

/** Returns a changed copy of `object`, or `object` itself. */
type ObjectUpdate = (object: JsonObject) => JsonObject;

function updateObjects(value: unknown, update: ObjectUpdate): unknown {
  if (Array.isArray(value)) {
    const items = value.map((item) => updateObjects(item, update));
    return items.every((item, index) => item === value[index]) ? value : items;
  }
  if (!isJsonObject(value)) return value;
  const entries = Object.entries(value).map(([key, child]) => [key, updateObjects(child, update)] as const);
  return update(entries.every(([key, child]) => child === value[key]) ? value : Object.fromEntries(entries));
}

/** Applies `update` to every object, at any depth, of every cached response. A stale response stays stale. */
export function updateCachedObjects(queryClient: QueryClient, update: ObjectUpdate): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = updateObjects(query.state.data, update);
    if (data !== query.state.data) query.setState({ data });
  }
}
