import type { Atlas } from '@daymark/atlas/atlas';
import type { ParsedLeg } from '@daymark/core/bookings/parsedLeg';
import { MAX_BOOKINGS_A_TRIP } from '@daymark/core/bookings/transport';
import type { CalendarDate } from '@daymark/core/time/dates';

import type { Draft } from './draft';
import { finishLeg } from './finishLeg';
import { dropRepeats } from './legs/dropRepeats';
import { readLegs } from './legs/readLegs';
import { readBoardingPass } from './structured/readBoardingPass';
import { readSchemaOrg } from './structured/readSchemaOrg';
import { dropDistantLines } from './text/dropDistantLines';
import { htmlToText, isHtml } from './text/htmlToText';
import { toPlainText } from './text/plainText';

/** The legs of a pasted confirmation, in travel order. `today` settles a missing year. */
export function readConfirmation(atlas: Atlas, text: string, today: CalendarDate): ParsedLeg[] {
  return readDrafts(atlas, text, today).map(finishLeg);
}

export function readDrafts(atlas: Atlas, text: string, today: CalendarDate): Draft[] {
  const drafts = readBestSource(atlas, text, today).slice(0, MAX_BOOKINGS_A_TRIP);
  // Legs on one day stay as the text has them, since their clocks may be in different zones.
  if (drafts.every(({ depart }) => depart.date))
    drafts.sort((one, other) => (one.depart.date ?? '').localeCompare(other.depart.date ?? ''));
  return drafts;
}

/** Markup is surer than words, and words say more than a barcode. */
function readBestSource(atlas: Atlas, pasted: string, today: CalendarDate): Draft[] {
  const { text, jsonLd } = isHtml(pasted) ? htmlToText(pasted) : { text: pasted, jsonLd: [pasted] };
  const marked = jsonLd.flatMap((json) => readSchemaOrg(atlas, json));
  if (marked.some(isTimed)) return dropRepeats(marked);

  const worded = readLegs(atlas, dropDistantLines(toPlainText(text)), today);
  if (worded.some(isTimed)) return worded;
  return [readBoardingPass(atlas, text, today), worded].find(({ length }) => length > 0) ?? marked;
}

function isTimed({ depart }: Draft): boolean {
  return depart.minutes !== undefined;
}
