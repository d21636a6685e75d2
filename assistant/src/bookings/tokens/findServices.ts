import type { Atlas } from '@daymark/atlas/atlas';
import { type TransportType, transportTypeSchema } from '@daymark/core/bookings/transport';

import type { Meaning } from '../words/language';
import { IATA_CODES_BY_ICAO } from '../words/operators';
import { isFree, means, type Service, type Token } from './token';

const LABEL_REACH_WORDS = 3;
const NAMED_LABEL_REACH_WORDS = 5;
/** A booking's number has room for no longer a name before its figures. */
const LONGEST_PREFIX = 14;
const FLIGHT_NUMBER = /^(?<prefix>[a-z]{3}|[a-z][a-z\d]|\d[a-z]) ?(?<digits>\d{1,4})$/;
const AIRCRAFT = /^(?:a3[0-8]\d|a22\d|b7[0-8]\d|e1[79]\d|e29\d|q400|at7\d|co2)$/;
const SERVICE_NUMBER = /^[a-z]{0,3}\d{1,5}[a-z]?$/;
const DETAIL_VALUE = /^(?:[a-z]?\d{1,5}[a-z]?|[a-z])$/;

/** Marks the numbers of flights, trains and the rest, and spends those of seats and gates. */
export function findServices(atlas: Atlas, tokens: Token[], isCased: boolean): void {
  const named = new Set(
    tokens.flatMap(({ carrier }) => (carrier ? [carrier.name, carrier.code] : [])),
  );
  const isSurfaceOnly = isSurfaceItinerary(atlas, tokens);

  /** "At 9" and "de 14" are not flights, but "DE 1414" is. */
  const believed = (
    flight: Omit<Service, 'isSure'>,
    token: Token,
    label: Token | undefined,
  ): Service | undefined => {
    const { carrier, number } = flight;
    const isLabelled = typeOfLabel(label) === 'flight' || token.heading.includes('flight');
    const isNamed = carrier !== undefined && (named.has(carrier.code) || named.has(carrier.name));
    const isWord =
      !isFree(token) && !isNamed && !(isCased && carrier && /^[A-Z]+$/.test(token.text));
    const isSeatLike = /^(?:[A-Z]\d|\d[A-Z])\d\d?$/.test(number);
    if (isWord || token.brand || means(token, 'number')) return undefined;
    if (isLabelled || isNamed) return { ...flight, isSure: true };
    if (!carrier || isSeatLike || token.lead === '/') return undefined;
    // "NX 201" on a coach ticket is not an Air Macau flight.
    return isSurfaceOnly ? { number, isSure: false } : { ...flight, isSure: false };
  };

  tokens.forEach((token, index) => {
    if (token.date ?? token.time ?? token.reference ?? token.isSpent) return;
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (means(previous, 'detail') && /^[.:]? $/.test(token.lead) && DETAIL_VALUE.test(token.key)) {
      Object.assign(token, { isSpent: true, meanings: [] });
      return;
    }

    const label = findLabel(tokens, index);
    const isGround =
      label?.line === token.line &&
      ((typeOfLabel(label) ?? 'flight') !== 'flight' || means(label, 'service'));
    const isSplit =
      next &&
      isFree(next) &&
      /^[ \t-]$/.test(next.lead) &&
      /^\d{1,5}$/.test(next.key) &&
      /^(?!\d+$)\w{1,3}$/.test(token.key);
    const written = isSplit ? `${token.key} ${next.key}` : token.key;
    const flight = isGround ? undefined : readFlight(atlas, written);
    const service =
      (flight && believed(flight, token, label)) ??
      (isFree(token) ? readLabelled(token, written, label, next) : undefined);
    if (!service) return;
    Object.assign(token, { service, meanings: [] });
    if (isSplit) next.isSpent = true;
  });
}

export function typeMeant(meanings: Meaning[]): TransportType | undefined {
  return transportTypeSchema.options.find((type) => meanings.includes(type));
}

/** Whether the text names a land or sea carrier, and neither an airline nor an airport code. */
function isSurfaceItinerary(atlas: Atlas, tokens: Token[]): boolean {
  const types = tokens.flatMap(({ carrier }) => carrier?.type ?? []);
  return (
    types.length > 0 &&
    !types.includes('flight') &&
    !tokens.some((token) => isAirportCode(atlas, token))
  );
}

/** Only after a bracket, dash or arrow, since many words are also codes. */
export function isAirportCode(atlas: Atlas, { meanings, key, lead }: Token): boolean {
  return (
    meanings.length === 0 &&
    key.length === 3 &&
    /[(→>-] ?$/.test(lead) &&
    atlas.findAirport(key) !== undefined
  );
}

/** The token before the number at `index`, skipping "no." and the name in "Train Al Boraq no. 2017". */
function findLabel(tokens: Token[], index: number): Token | undefined {
  const findLastWithin = (
    wordCount: number,
    isLabel: (token: Token) => boolean,
  ): Token | undefined => tokens.slice(Math.max(0, index - wordCount), index).findLast(isLabel);
  const label = findLastWithin(
    LABEL_REACH_WORDS,
    (token) => !means(token, 'number') && token.key !== 'name',
  );
  if (!label || !isFree(label) || !/^(?:n|no|nr)$/.test(tokens[index - 1]?.key ?? '')) return label;
  return findLastWithin(
    NAMED_LABEL_REACH_WORDS,
    (token) => !isFree(token) && !means(token, 'number'),
  );
}

function typeOfLabel(label: Token | undefined): TransportType | undefined {
  return label?.brand ? 'train' : (label?.carrier?.type ?? typeMeant(label?.meanings ?? []));
}

function readFlight(atlas: Atlas, written: string): Omit<Service, 'isSure'> | undefined {
  const { prefix = '', digits } = FLIGHT_NUMBER.exec(written)?.groups ?? {};
  const code = prefix.length === 2 ? prefix : IATA_CODES_BY_ICAO.get(prefix.toUpperCase());
  if (!code || AIRCRAFT.test(written)) return undefined;
  const name = atlas.findAirlineName(code);
  const carrier = name ? ({ name, type: 'flight', code: code.toUpperCase() } as const) : undefined;
  return { number: code.toUpperCase() + Number(digits), type: 'flight', carrier };
}

/** A number after "train", "ICE" or a carrier's name, or under such a heading. */
function readLabelled(
  token: Token,
  written: string,
  label: Token | undefined,
  next: Token | undefined,
): Service | undefined {
  if (!SERVICE_NUMBER.test(written.replace(' ', '')) || /^\d+[xh]$/.test(written)) return undefined;
  const number = written.toUpperCase();
  const isBeside = label?.line === token.line && !/[,;(!]/.test(token.lead);
  const isBelow = label?.line === token.line - 1 && label.cell === 0 && next?.line !== token.line;
  const type = typeOfLabel(label);

  if (label && (isBeside || isBelow) && (type ?? means(label, 'service'))) {
    // "Flight 1 of 2" and "ferry, 2 adults" count things.
    const isTrainTitle = type === 'train' && /^[3-9]$/.test(written) && next?.lead === ': ';
    if (
      /^\d$/.test(written) &&
      !label.brand &&
      !isTrainTitle &&
      !(label.carrier && token.lead === ' ')
    )
      return undefined;
    if (
      /^(?:nights?|days?|adults?|hours?)$/.test(next?.key ?? '') &&
      next?.cell === token.cell &&
      next.line === token.line
    )
      return undefined;
    if (means(label, 'detail') || AIRCRAFT.test(written)) return undefined;
    return {
      number:
        label.brand && label.brand.length <= LONGEST_PREFIX ? `${label.brand} ${number}` : number,
      type,
      carrier: label.carrier,
      isSure: true,
    };
  }
  // "07:00 G87 11:16".
  if (label?.time && next?.time && label.line === next.line && /^[a-z]\d{2,4}$/.test(written))
    return { number, isSure: false };
  const headed = typeMeant(token.heading);
  const isHeaded =
    (headed ?? token.heading.includes('service')) && !token.heading.includes('detail');
  return isHeaded && label?.heading !== token.heading
    ? { number, type: headed, isSure: true }
    : undefined;
}
