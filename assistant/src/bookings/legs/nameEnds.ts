import type { TransportType } from '@daymark/core/bookings/transport';
import { distanceKm } from '@daymark/core/geo/point';
import { foldText } from '@daymark/core/text';

import type { End } from '../draft';
import { around, cheapest } from '../nearness';
import { FIT, type Reading } from '../places/locate';
import { toEnd } from '../places/route';
import { SAME_CITY_KM, type Stop } from '../places/stop';
import { gapBetween } from '../tokens/token';
import { ENGLISH_TOWN_NAMES } from '../words/townNames';

const STOPS_EACH_SIDE = 8;
const BESIDE_WORDS = 8;

/** A ticket names an airport in pieces, such as "MDW" here and "Chicago" there. This joins them. */
export function nameEnd(type: TransportType, stop: Stop, reading: Reading, stops: Stop[]): End {
  const { terminal } = reading;
  if (type !== 'flight' || !terminal) {
    const coded = around(stops, stop.at, STOPS_EACH_SIDE).find(
      ({ name, code, readings }) =>
        code && readings[0]?.terminal?.kind !== 'airport' && foldText(name) === foldText(stop.name),
    );
    return toEnd(
      type,
      { name: withTown(stop, reading, stops), code: stop.code ?? coded?.code },
      reading,
    );
  }

  const sameCity = around(stops, stop.at, STOPS_EACH_SIDE).filter((each) => {
    const other = each.readings[0]?.terminal;
    const isAkin = other?.townName === terminal.townName || gapBetween(each, stop) <= BESIDE_WORDS;
    return other && isAkin && distanceKm(other, terminal) < SAME_CITY_KM;
  });
  const nearest = (some: Stop[]): Stop | undefined =>
    cheapest(some, (each) => gapBetween(each, stop));
  const printedCode = nearest(
    sameCity.filter((each) => isCode(each) && gapBetween(each, stop) <= BESIDE_WORDS),
  );
  const exact =
    printedCode ??
    (reading.isExact
      ? undefined
      : nearest(sameCity.filter(({ readings }) => readings[0]?.isExact)));
  const airport = exact?.readings[0] ?? reading;

  const names = sameCity.filter((each) => {
    const [best] = each.readings;
    return (
      !isCode(each) &&
      best &&
      best.fit >= FIT.partly &&
      (!best.isExact || best.terminal?.code === airport.terminal?.code)
    );
  });
  const town = foldText(airport.terminal?.townName ?? '');
  const codedTowns = names.filter(
    ({ code, readings }) => code && code === airport.terminal?.code && !readings[0]?.isExact,
  );
  const named =
    nearest(codedTowns) ??
    nearest(names.filter(({ name }) => foldText(name).includes(town))) ??
    nearest(names.filter(({ name }) => ENGLISH_TOWN_NAMES.get(foldText(name)) === town)) ??
    nearest(names.filter(({ readings }) => !readings[0]?.isExact)) ??
    nearest(names) ??
    stop;
  const code = stop.code ?? named.code;
  return toEnd(
    type,
    { name: named.name, code },
    {
      ...airport,
      isExact: code?.length === 3 && !printedCode ? false : airport.isExact,
      fit: Math.max(airport.fit, reading.fit),
    },
  );
}

function isCode({ name, readings }: Stop): boolean {
  return name.toUpperCase() === readings[0]?.terminal?.code;
}

/** The whole of "Paris - Bercy Seine". */
function withTown(stop: Stop, { terminal }: Reading, stops: Stop[]): string {
  const [before] = around(stops, stop.at, 1);
  const isItsTown =
    before?.line === stop.line &&
    before.phrase !== stop.phrase &&
    before.readings[0]?.terminal?.townName === terminal?.townName;
  return terminal && isItsTown && stop.phrase.words[0]?.lead === ' - '
    ? `${before.name} ${stop.name}`
    : stop.name;
}
