import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { Entry, EntryKind } from '@daymark/core/places/country';
import { foldText } from '@daymark/core/text';
import { getCountryDataList } from 'countries-list';
import { CsvError, parse } from 'csv-parse/sync';

import { DataFileError } from '../dataFileError';

const MAX_REPORTED_FAULTS = 20;
const REFUSED_ENTRY: Entry = {
  entry: 'unknown',
  days: null,
  note: 'Holders of this passport may be refused entry.',
};

const ENTRY_KINDS = new Map<string, EntryKind>([
  ['visa free', 'visa-free'],
  ['eta', 'eta'],
  ['visa on arrival', 'on-arrival'],
  ['e visa', 'e-visa'],
  ['evisa', 'e-visa'],
  ['visa required', 'visa'],
]);

/** Names in the Passport Index tables that neither countries-list nor `Intl` uses. */
const EXTRA_COUNTRY_NAMES: Record<string, string[]> = {
  CD: ['DR Congo'],
  CG: ['Congo'],
  CI: ['Ivory Coast'],
  CV: ['Cape Verde'],
  CZ: ['Czech Republic'],
  MO: ['Macao'],
  PS: ['Palestine'],
  SZ: ['Swaziland'],
  TR: ['Turkey'],
  VA: ['Vatican'],
};

export type VisaRule = { passport: string; destination: string; entry: Entry };

type Row = { lineNumber: number; cells: string[] };
type RawRule = { lineNumber: number; passport: string; destination: string; requirement: string };

/** Reads a Passport Index table, in its tidy or its matrix layout, with country names or ISO codes. */
export async function readVisaTable(path: string): Promise<VisaRule[]> {
  const fileName = basename(path);
  const codesByName = indexCountryCodes();
  const rulesByPair = new Map<string, VisaRule>();
  const faults = new Set<string>();

  for (const raw of listRawRules(parseRows(await readFile(path), fileName))) {
    const addFault = (message: string): void =>
      void faults.add(`${fileName}:${raw.lineNumber}: ${message}`);
    const passport = codesByName.get(foldText(raw.passport));
    const destination = codesByName.get(foldText(raw.destination));
    if (!passport || !destination) {
      addFault(`"${passport ? raw.destination : raw.passport}" is not a country name or ISO code`);
      continue;
    }
    if (passport === destination) continue;

    const entry = parseRequirement(raw.requirement);
    const earlierRule = rulesByPair.get(passport + destination);
    if (!entry)
      addFault(
        `"${raw.requirement}" is not a number of days or one of: ${[...ENTRY_KINDS.keys()].join(', ')}, no admission`,
      );
    else if (earlierRule && !isDeepStrictEqual(earlierRule.entry, entry))
      addFault(`${passport} to ${destination} contradicts an earlier row`);
    else rulesByPair.set(passport + destination, { passport, destination, entry });
  }

  if (faults.size > 0) throw new DataFileError([...faults].slice(0, MAX_REPORTED_FAULTS));
  if (rulesByPair.size === 0)
    throw new DataFileError([
      `${fileName}: expected a header row with a Passport column, followed by at least one rule`,
    ]);
  return [...rulesByPair.values()];
}

function parseRows(bytes: Buffer, fileName: string): Row[] {
  const rows: Row[] = [];
  try {
    parse(bytes, {
      bom: true,
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (cells: string[], { lines }) => void rows.push({ lineNumber: lines, cells }),
    });
  } catch (error) {
    throw error instanceof CsvError ? new DataFileError([`${fileName}: ${error.message}`]) : error;
  }
  return rows;
}

function listRawRules(rows: Row[]): RawRule[] {
  const headerIndex = rows.findIndex(
    ({ cells }) => cells.length > 1 && cells.map(foldText).includes('passport'),
  );
  const header = rows[headerIndex]?.cells;
  if (!header) return [];
  const columnNames = header.map(foldText);

  return rows.slice(headerIndex + 1).flatMap(({ lineNumber, cells }) => {
    const getCell = (columnName: string): string => cells[columnNames.indexOf(columnName)] ?? '';
    const passport = getCell('passport');
    if (columnNames.includes('destination')) {
      return {
        lineNumber,
        passport,
        destination: getCell('destination'),
        requirement: getCell('requirement'),
      };
    }
    return header.flatMap((destination, index) =>
      destination && columnNames[index] !== 'passport'
        ? { lineNumber, passport, destination, requirement: cells[index] ?? '' }
        : [],
    );
  });
}

function parseRequirement(text: string): Entry | undefined {
  const days = Number(text);
  if (Number.isInteger(days) && days > 0) return { entry: 'visa-free', days, note: null };
  if (['no admission', 'covid ban'].includes(foldText(text))) return REFUSED_ENTRY;
  const entry = ENTRY_KINDS.get(foldText(text));
  return entry && { entry, days: null, note: null };
}

function indexCountryCodes(): Map<string, string> {
  const displayNames = new Intl.DisplayNames('en', { type: 'region' });
  return new Map(
    getCountryDataList().flatMap(({ iso2, iso3, name }) =>
      [iso2, iso3, name, displayNames.of(iso2) ?? name, ...(EXTRA_COUNTRY_NAMES[iso2] ?? [])].map(
        (alias): [string, string] => [foldText(alias), iso2],
      ),
    ),
  );
}
