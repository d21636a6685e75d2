import { groupBy } from '@daymark/core/groupBy';
import aircodes from 'aircodes';
import { z } from 'zod';

import { readDataFile } from './readDataFile';

const TRADING_AS = /^.*\s(?:d\/b\/a|t\/a|dba)\s+/i;
const LEGAL_FORM =
  /(?:[\s,]+\(?(?:ag|a\/?s|co|company|corp|corporation|gmbh|inc|jsc|limited|llc|ltda?|n\.?v|p\.?l\.?c|pte|pty|pvt|s\.?a|s\.?a\.?s|s\.?p\.?a)\.?\)?)+$/i;

/** Airlines' names by IATA code: as travellers know them where written, or else the company's. */
export function readAirlines(): Map<string, string> {
  // A star marks a code that two companies share. Neither is named, since it could be the wrong one.
  const companies = groupBy(aircodes.findAirline(''), ({ iata }) => iata.replace('*', ''));
  const names = new Map<string, string>();
  for (const [code, [company, rival]] of companies) {
    if (code && company && !rival)
      names.set(code, company.name.replace(TRADING_AS, '').trim().replace(LEGAL_FORM, ''));
  }
  const written = readDataFile('airlines.yaml', z.record(z.string().length(2), z.string()));
  return new Map([...names, ...Object.entries(written)]);
}
