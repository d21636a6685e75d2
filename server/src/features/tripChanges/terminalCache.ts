import type { Atlas } from '@daymark/atlas/atlas';
import type { Terminal } from '@daymark/core/places/terminal';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_SEARCHES = 1000;

/** Each stage of a refit resolves every booking of the trip again, for the preview and then for the save. */
export function cacheTerminalSearches(atlas: Atlas): Atlas {
  const cache = new LRUCache<string, Terminal[]>({ max: MAX_CACHED_SEARCHES });
  return {
    ...atlas,
    searchTerminals(text, type) {
      const key = `${type} ${text}`;
      const terminals = cache.get(key) ?? atlas.searchTerminals(text, type);
      cache.set(key, terminals);
      return terminals;
    },
  };
}
