import type { Atlas } from '@daymark/atlas/atlas';
import type { Terminal } from '@daymark/core/places/terminal';

/** A copy of `atlas` that runs each terminal search once. Its cache is unbounded, so use it for one text. */
export function memoiseSearches(atlas: Atlas): Atlas {
  const resultsByQuery = new Map<string, Terminal[]>();
  return {
    ...atlas,
    searchTerminals(text, type) {
      const query = `${type}|${text}`;
      const results = resultsByQuery.get(query) ?? atlas.searchTerminals(text, type);
      resultsByQuery.set(query, results);
      return results;
    },
  };
}
