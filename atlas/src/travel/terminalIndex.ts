import type { Point } from '@daymark/core/geo/point';
import { groupBy } from '@daymark/core/groupBy';
import type { Terminal } from '@daymark/core/places/terminal';

import { KM_A_DEGREE } from '../places/placeTable';

const PREFIX_LENGTH = 2;

/** An airport with scheduled flights, or a guide's hub. Lists have the best known first. */
export type ListedTerminal = {
  terminal: Terminal;
  /** The folded words of its names and its town's, each after a space. */
  words: string;
  /** The middle of the place that it serves. */
  serves: Point;
  /** From 0 for an airstrip to about 9 for a great city's main airport. */
  importance: number;
};

export type TerminalIndex = {
  findAirportByCode(code: string): Terminal | undefined;
  /** The airports whose latitude may be within `km` of `point`, at any longitude. */
  listAirportsNearLatitude(point: Point, km: number): ListedTerminal[];
  /** The terminals in whose names each of `prefixes` begins a word, best known first. */
  listByWordPrefixes(prefixes: string[]): ListedTerminal[];
};

export function indexTerminals(terminals: ListedTerminal[]): TerminalIndex {
  const airports = terminals.filter(({ terminal }) => terminal.kind === 'airport');
  const airportsByCode = groupBy(airports, ({ terminal }) => terminal.code);
  const airportsByDegree = groupBy(airports, ({ terminal }) => Math.floor(terminal.lat));
  const terminalsByPrefix = groupByWordPrefix(terminals);

  return {
    findAirportByCode: (code) => airportsByCode.get(code)?.[0]?.terminal,

    listAirportsNearLatitude({ lat }, km) {
      const margin = km / KM_A_DEGREE;
      const candidates: ListedTerminal[] = [];
      for (let degree = Math.floor(lat - margin); degree <= lat + margin; degree += 1) {
        candidates.push(...(airportsByDegree.get(degree) ?? []));
      }
      return candidates;
    },

    listByWordPrefixes(prefixes) {
      if (prefixes.length === 0) return [];
      const key = prefixes.find(({ length }) => length >= PREFIX_LENGTH)?.slice(0, PREFIX_LENGTH);
      const candidates = key ? [...(terminalsByPrefix.get(key) ?? [])] : terminals;
      const wordStarts = [...new Set(prefixes)].map((prefix) => ` ${prefix}`);
      return candidates.filter(({ words }) => wordStarts.every((start) => words.includes(start)));
    },
  };
}

function groupByWordPrefix(terminals: ListedTerminal[]): Map<string, Set<ListedTerminal>> {
  const groups = new Map<string, Set<ListedTerminal>>();
  for (const terminal of terminals) {
    for (const word of terminal.words.trim().split(' ')) {
      const prefix = word.slice(0, PREFIX_LENGTH);
      groups.set(prefix, (groups.get(prefix) ?? new Set()).add(terminal));
    }
  }
  return groups;
}
