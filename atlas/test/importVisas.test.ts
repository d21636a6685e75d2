import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { entryFor } from '@daymark/core/places/country';
import { describe, expect, it } from 'vitest';

import { getEntryPoliciesPath } from '../src/additions/additionFiles';
import { extendAtlas } from '../src/additions/extendAtlas';
import { importVisas } from '../src/importers/importVisas';
import { scratchFolder } from './support/scratchFolder';
import { atlas } from './support/testAtlas';

const HEADER = 'Passport,Destination,Requirement\n';

async function importTable(text: string, { asOf = '2099-01', directory = scratchFolder() } = {}) {
  const path = join(directory, 'table.csv');
  writeFileSync(path, text);
  await importVisas(path, asOf, directory);
  return directory;
}

function getJapanEntry(directory: string, passport: string) {
  return entryFor(extendAtlas(atlas, directory).findCountry('JP')!.entryPolicy, passport);
}

describe('importVisas', () => {
  it.each([
    ['two-letter codes', `${HEADER}IN,JP,30\nJP,JP,-1\n`],
    ['three-letter codes', `${HEADER}IND,JPN,30`],
    ['country names', `${HEADER}India,Japan,30\nDR Congo,Ivory Coast,visa required`],
    ['the matrix layout', 'Passport,IN,JP\nIN,-1,30\nJP,e-visa,-1'],
    ['reordered columns', 'Requirement,Passport,Destination\n30,IN,JP'],
    [
      'a title, a BOM, semicolons and blank rows',
      '\ufeffPassport Index;;\r\n\r\nPASSPORT; Destination ;requirement\r\n;;\r\nin;jp;30\r\n',
    ],
  ])('reads a table with %s', async (_, text) => {
    expect(getJapanEntry(await importTable(text), 'IN')).toEqual({
      entry: 'visa-free',
      days: 30,
      note: null,
    });
  });

  it('keeps the shipped note where the rule is unchanged', async () => {
    expect(getJapanEntry(await importTable(`${HEADER}US,JP,90`), 'US').note).toContain(
      'ticket out of Japan',
    );
  });

  it('does not let an older table override a shipped rule', async () => {
    const directory = await importTable(`${HEADER}IN,JP,30`, { asOf: '2001-01' });
    expect(getJapanEntry(directory, 'IN').entry).toBe('visa');
  });

  it.each([
    ['IN,XX,30', 'table.csv:3: "XX" is not a country'],
    ['IN,JP,maybe', 'table.csv:3: "maybe" is not a number of days'],
    ['IN,JP,', 'table.csv:3: "" is not a number of days'],
    ['US,JP,eta', 'table.csv:3: US to JP contradicts an earlier row'],
  ])('names the line of the bad row %s', async (row, expected) => {
    await expect(importTable(`${HEADER}US,JP,90\n${row}`)).rejects.toThrow(expected);
  });

  it('keeps the previous import when a new one fails', async () => {
    const directory = await importTable(`${HEADER}IN,JP,30`);
    await expect(importTable(`${HEADER}IN,JP,60\nIN,XX,1`, { directory })).rejects.toThrow();
    expect(getJapanEntry(directory, 'IN').days).toBe(30);
  });

  it('does not overwrite a file with a newer format version', async () => {
    const directory = scratchFolder();
    writeFileSync(getEntryPoliciesPath(directory), JSON.stringify({ formatVersion: 99 }));
    await expect(importTable(`${HEADER}IN,JP,30`, { directory })).rejects.toThrow(
      'Upgrade Daymark',
    );
  });
});
