import type { Atlas } from '@daymark/atlas/atlas';
import { type TransportType, transportTypeSchema } from '@daymark/core/bookings/transport';
import { sumOf } from '@daymark/planner/collections';

import { around, cheapest } from '../nearness';
import { isAirportCode, typeMeant } from '../tokens/findServices';
import { means, type Token } from '../tokens/token';
import { TYPE_HINTS } from '../words/operators';
import { findLabelledSpans } from './labelledSpans';

const WEIGHTS = { service: 6, carrier: 4, word: 1.5, airportCode: 1.5, hint: 0.4 };
/** A sign this many words away counts for half. */
const HALVING_WORDS = 12;
const SMALL_PRINT_SHARE = 0.4;
const SIGNS_EACH_SIDE = 12;
/** What the whole text's signs count for, shared among the types. */
const WHOLE_TEXT_WEIGHT = 2;

export type TransportAt = (at: number) => TransportType | undefined;

type Sign = { at: number; type: TransportType; weight: number };

/** Says what kind of vehicle the text is about at any point, by the signs round it and in the whole. */
export function createTransportFinder(atlas: Atlas, tokens: Token[]): TransportAt {
  const dated = new Set(
    tokens.flatMap(({ date, role, sentence }) => (date && role !== 'aside' ? sentence : [])),
  );
  const signs = tokens.flatMap((token) => {
    const sign = signOf(atlas, token);
    const isSmallPrint = token.isInProse && !dated.has(token.sentence);
    return sign ? { ...sign, weight: sign.weight * (isSmallPrint ? SMALL_PRINT_SHARE : 1) } : [];
  });
  const weightOf = (some: Sign[]): number => sumOf(some, ({ weight }) => weight);
  const shares = transportTypeSchema.options
    .map((type) => ({
      type,
      share: weightOf(signs.filter((sign) => sign.type === type)) / weightOf(signs),
    }))
    .filter(({ share }) => share > 0);

  const labelledSpans = findLabelledSpans(tokens);

  return (at) => {
    const span = labelledSpans.find(({ start, end }) => start <= at && at <= end);
    if (span) return span.type;
    const near = around(signs, at, SIGNS_EACH_SIDE).map((sign) => ({
      ...sign,
      weight: sign.weight / (1 + ((sign.at - at) / HALVING_WORDS) ** 2),
    }));
    return cheapest(
      shares,
      ({ type, share }) =>
        -share * WHOLE_TEXT_WEIGHT - weightOf(near.filter((sign) => sign.type === type)),
    )?.type;
  };
}

function signOf(atlas: Atlas, token: Token): Sign | undefined {
  const { at, service, carrier, brand, meanings, key } = token;
  if (service?.type)
    return { at, type: service.type, weight: service.isSure ? WEIGHTS.service : WEIGHTS.word };
  if (carrier?.type) return { at, type: carrier.type, weight: WEIGHTS.carrier };
  // Buses are also called "Intercity".
  if (brand)
    return { at, type: 'train', weight: brand === 'Intercity' ? WEIGHTS.hint : WEIGHTS.carrier };
  const hinted = TYPE_HINTS.get(key);
  if (hinted) return { at, type: hinted, weight: WEIGHTS.hint };
  const type = typeMeant(meanings);
  // A coach is also part of a train, and a class on a plane.
  if (type)
    return {
      at,
      type,
      weight: type === 'bus' && means(token, 'detail') ? WEIGHTS.hint : WEIGHTS.word,
    };
  return isAirportCode(atlas, token)
    ? { at, type: 'flight', weight: WEIGHTS.airportCode }
    : undefined;
}
