import type { Atlas } from '@daymark/atlas/atlas';
import { type TransportType, transportTypeSchema } from '@daymark/core/bookings/transport';

import type { Meaning } from '../words/language';
import { isFree, means, type Service, type Token } from './token';

const FLIGHT_NUMBER = /^(?<code>[a-z][a-z\d]|\d[a-z])(?<digits>\d{1,4})$/;
const AIRCRAFT = /^(?:a3[0-8]\d|a22\d|b7[0-8]\d|e1[79]\d|e29\d|q400|at7\d|co2)$/;
const SERVICE_NUMBER = /^[a-z]{0,3}\d{1,5}[a-z]?$/;
const DETAIL_VALUE = /^(?:[a-z]?\d{1,5}[a-z]?|[a-z])$/;

/** Marks the numbers of flights, trains and the rest, and spends those of seats and gates. */
export function findServices(atlas: Atlas, tokens: Token[], isCased: boolean): void {
  const named = new Set(
    tokens.flatMap(({ carrier }) => (carrier ? [carrier.name, carrier.code] : [])),
  );

  tokens.forEach((token, index) => {
    if (token.date ?? token.time ?? token.reference ?? token.isSpent) return;
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (means(previous, 'detail') && /^[.:]? $/.test(token.lead) && DETAIL_VALUE.test(token.key)) {
      Object.assign(token, { isSpent: true, meanings: [] });
      return;
    }

    const isSplit =
      token.key.length <= 3 &&
      next &&
      isFree(next) &&
      /^[ \t-]$/.test(next.lead) &&
      /^\d{1,5}$/.test(next.key);
    const label = tokens
      .slice(Math.max(0, index - 3), index)
      .findLast((it) => !means(it, 'number'));
    const isGroundLabel =
      label?.line === token.line && (typeOfLabel(label) ?? 'flight') !== 'flight';
    const flight =
      token.brand || token.carrier || isGroundLabel
        ? undefined
        : readFlight(atlas, token.key + (isSplit ? next.key : ''));

    if (flight && (!isSplit || token.key.length === 2) && !means(token, 'number')) {
      const isLabelled = typeOfLabel(label) === 'flight' || token.heading.includes('flight');
      const isNamed = named.has(flight.carrier?.code) || named.has(flight.carrier?.name);
      // "at 9" and "de 14" are not flights, but "DE 1414" is.
      const isWord =
        token.meanings.length > 0 && !isNamed && !(isCased && /^[A-Z]+$/.test(token.text));
      const isShort =
        flight.number.length < 4 || (/\d/.test(token.key.slice(0, 2)) && flight.number.length < 5);
      if (isWord || (isShort && !isLabelled && !isNamed && !/^[a-z]{2}\d/.test(token.key))) return;
      Object.assign(token, { service: { ...flight, isSure: isLabelled || isNamed }, meanings: [] });
      if (isSplit) next.isSpent = true;
    } else if (isFree(token)) {
      const hasPrefix = isSplit && isGroundLabel && /^[a-z]+$/.test(token.key);
      token.service = readLabelled(
        token,
        hasPrefix ? `${token.key} ${next.key}` : token.key,
        label,
        next,
      );
      if (token.service && hasPrefix) next.isSpent = true;
    }
  });
}

export function typeMeant(meanings: Meaning[]): TransportType | undefined {
  return transportTypeSchema.options.find((type) => meanings.includes(type));
}

function typeOfLabel(label: Token | undefined): TransportType | undefined {
  return label?.brand ? 'train' : (label?.carrier?.type ?? typeMeant(label?.meanings ?? []));
}

function readFlight(atlas: Atlas, written: string): Omit<Service, 'isSure'> | undefined {
  const { code = '', digits } = FLIGHT_NUMBER.exec(written)?.groups ?? {};
  const name = code && !AIRCRAFT.test(written) && atlas.findAirlineName(code);
  if (!name) return undefined;
  const carrier = { name, type: 'flight', code: code.toUpperCase() } as const;
  return { number: carrier.code + Number(digits), type: 'flight', carrier };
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
    if (/^\d$/.test(written) && !label.brand && !(label.carrier && token.lead === ' '))
      return undefined;
    if (
      /^(?:nights?|days?|adults?|hours?)$/.test(next?.key ?? '') &&
      next?.cell === token.cell &&
      next.line === token.line
    )
      return undefined;
    if (means(label, 'detail') || AIRCRAFT.test(written)) return undefined;
    return {
      number: label.brand ? `${label.brand} ${number}` : number,
      type,
      carrier: label.carrier,
      isSure: true,
    };
  }
  const headed = typeMeant(token.heading);
  const isHeaded =
    (headed ?? token.heading.includes('service')) && !token.heading.includes('detail');
  return isHeaded && /[\t\n]/.test(token.lead) ? { number, type: headed, isSure: true } : undefined;
}
