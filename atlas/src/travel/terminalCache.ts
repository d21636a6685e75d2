import type { Terminal } from '@daymark/core/places/terminal';
import { LRUCache } from 'lru-cache';

import type { Atlas } from '../atlas';

const MAX_CACHED_SEARCHES = 1000;

/** A copy of `atlas` that caches the results of `searchTerminals`. */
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
