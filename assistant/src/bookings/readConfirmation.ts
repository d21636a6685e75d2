import type { Atlas } from '@daymark/atlas/atlas';
import { cacheTerminalSearches } from '@daymark/atlas/travel/terminalCache';
import type { ParsedLeg } from '@daymark/core/bookings/parsedLeg';
import { MAX_BOOKINGS_A_TRIP } from '@daymark/core/bookings/transport';
import type { CalendarDate } from '@daymark/core/time/dates';
import { sumOf } from '@daymark/planner/collections';

import type { Draft } from './draft';
import { finishLeg } from './finishLeg';
import { dropRepeats } from './legs/dropRepeats';
import { readFieldList } from './legs/readFieldList';
import { readLegs } from './legs/readLegs';
import { type CalendarEvent, parseEvents } from './structured/parseEvents';
import { readBoardingPass } from './structured/readBoardingPass';
import { readEvent, scanEvent } from './structured/readEvent';
import { readSchemaOrg } from './structured/readSchemaOrg';
import { dropDistantLines } from './text/dropDistantLines';
import { dropRepeatedBlocks } from './text/dropRepeatedBlocks';
import { htmlToText, isHtml } from './text/htmlToText';
import { toPlainText } from './text/plainText';
import { splitFieldLists } from './text/splitFieldLists';
import { scan } from './tokens/scan';
import { isTime } from './tokens/token';

const CLOCK_TIME = /\d[:h][0-5]\d/g;
/** A leg may also print its check-in and boarding times. */
const MAX_TIMES_PER_LEG = 4;
/** A search for an unknown name takes over a millisecond. A typical leg needs about two. */
const MAX_TERMINAL_SEARCH_COUNT = 300;
const CALENDAR_START = /BEGIN:V/i;

/** Its message is written for the traveller. */
export class TooManyLegsError extends Error {
  constructor() {
    super(
      `That's too much to read at once: a trip holds at most ${MAX_BOOKINGS_A_TRIP} bookings. Paste one confirmation at a time.`,
    );
  }
}

/**
 * The legs of a pasted confirmation, in travel order. `today` settles a missing year.
 * Throws `TooManyLegsError` if `text` has more legs than a trip can hold.
 */
export function readConfirmation(atlas: Atlas, text: string, today: CalendarDate): ParsedLeg[] {
  return readDrafts(atlas, text, today).map(finishLeg);
}

export function readDrafts(atlas: Atlas, text: string, today: CalendarDate): Draft[] {
  const drafts = readBestSource(atlas, text, today);
  assertLegCount(drafts.length);
  // Legs on one day stay as the text has them, since their clocks may be in different zones.
  if (drafts.every(({ depart }) => depart.date))
    drafts.sort((one, other) => (one.depart.date ?? '').localeCompare(other.depart.date ?? ''));
  return drafts;
}

/** Markup is surer than words, and words say more than a barcode. */
function readBestSource(atlas: Atlas, pasted: string, today: CalendarDate): Draft[] {
  const events = parseEvents(pasted);
  if (!events) return readDocument(atlas, pasted, today);

  const legs = readEvents(atlas, events, today);
  const textAboveCalendar = pasted.slice(0, pasted.search(CALENDAR_START));
  return legs.length > 0 ? legs : readDocument(atlas, textAboveCalendar, today);
}

function readDocument(atlas: Atlas, pasted: string, today: CalendarDate): Draft[] {
  const { text, jsonLd } = isHtml(pasted) ? htmlToText(pasted) : { text: pasted, jsonLd: [pasted] };
  const marked = jsonLd.flatMap((json) => readSchemaOrg(atlas, json));
  if (marked.some(isTimed)) return dropRepeats(marked);

  const worded = readPlainText(atlas, dropRepeatedBlocks(toPlainText(text)), today);
  if (worded.some(isTimed)) return worded;
  return [readBoardingPass(atlas, text, today), worded].find(({ length }) => length > 0) ?? marked;
}

function readEvents(atlas: Atlas, events: CalendarEvent[], today: CalendarDate): Draft[] {
  assertLegCount(events.length);
  const scannedEvents = events.map((event) => ({ event, scanned: scanEvent(atlas, event, today) }));
  const timeCount = sumOf(scannedEvents, ({ scanned }) => scanned.tokens.filter(isTime).length);
  assertLegCount(timeCount / MAX_TIMES_PER_LEG);
  const cachedAtlas = cacheTerminalSearches(limitTerminalSearches(atlas));
  const legs = scannedEvents.flatMap(({ event, scanned }) =>
    readEvent(cachedAtlas, event, scanned, today),
  );
  return dropTimedRepeats(legs);
}

function readPlainText(atlas: Atlas, text: string, today: CalendarDate): Draft[] {
  assertLegCount(estimateLegCount(text));
  const messages = splitFieldLists(text);
  assertLegCount(messages.length);
  const cachedAtlas = cacheTerminalSearches(limitTerminalSearches(atlas));
  const legs = messages.flatMap((message) => readFieldList(cachedAtlas, message, today) ?? []);
  const isEveryMessageRead = legs.length > 0 && legs.length === messages.length;
  return isEveryMessageRead
    ? dropTimedRepeats(legs)
    : readLegs(atlas, scan(atlas, dropDistantLines(text), today), today);
}

/** A copy of `atlas` that throws `TooManyLegsError` after `MAX_TERMINAL_SEARCH_COUNT` searches. */
function limitTerminalSearches(atlas: Atlas): Atlas {
  let searchCount = 0;
  return {
    ...atlas,
    searchTerminals(text, type) {
      searchCount += 1;
      if (searchCount > MAX_TERMINAL_SEARCH_COUNT) throw new TooManyLegsError();
      return atlas.searchTerminals(text, type);
    },
  };
}

/** `dropRepeats` compares departures only, so it would merge all of a day's untimed legs. */
function dropTimedRepeats(legs: Draft[]): Draft[] {
  return [...dropRepeats(legs.filter(isTimed)), ...legs.filter((leg) => !isTimed(leg))];
}

/** A low estimate from the number of clock times, which is far cheaper than reading `text`. */
function estimateLegCount(text: string): number {
  const lines = text.split('\n');
  // A group booking repeats each leg for every passenger, so a repeated pair of lines counts once.
  const linesByPair = new Map(
    lines.map((line, index) => [`${lines[index - 1] ?? ''}\n${line}`, line]),
  );
  const distinctText = [...linesByPair.values()].join('\n');
  return (distinctText.match(CLOCK_TIME)?.length ?? 0) / MAX_TIMES_PER_LEG;
}

function assertLegCount(legCount: number): void {
  if (legCount > MAX_BOOKINGS_A_TRIP) throw new TooManyLegsError();
}

function isTimed({ depart }: Draft): boolean {
  return depart.minutes !== undefined;
}
