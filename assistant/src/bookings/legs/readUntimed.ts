import type { Atlas } from '@daymark/atlas/atlas';

import type { Calendar } from '../calendar';
import type { Draft } from '../draft';
import { cheapest } from '../nearness';
import { createStopFinder } from '../places/findStops';
import { FIT } from '../places/locate';
import { chooseRoute } from '../places/route';
import { fitOf } from '../places/stop';
import type { Scan } from '../tokens/scan';
import { gapBetween, isDate, type Token } from '../tokens/token';
import { describeWhole } from './describeGroups';
import { nameEnd } from './nameEnds';
import type { TransportAt } from './transportAt';

const MOST_PHRASES_READ = 25;
const CARRIER_WITHIN_WORDS = 50;

/** An open ticket or a receipt has a reference and a route, but no times. */
export function readUntimed(
  atlas: Atlas,
  { tokens, phrases, isCased }: Scan,
  transportAt: TransportAt,
  calendar: Calendar,
): Draft[] {
  const type = transportAt(0);
  if (!type) return [];
  const description = describeWhole(type, tokens);
  const { reference, carrier, number, doubtful } = description;
  if (!reference || doubtful.includes('reference') || !(carrier ?? number)) return [];

  const finder = createStopFinder(atlas, phrases, isCased);
  const stops = phrases
    .slice(0, MOST_PHRASES_READ)
    .flatMap((phrase) => finder.whole(phrase, type))
    .filter((stop) => fitOf(stop) >= FIT.sure);
  const index = stops.findIndex((from, each) => {
    const to = stops[each + 1];
    if (to?.side === 'to')
      return to.line === from.line || from.side === 'from' || stops[each - 1]?.side === 'from';
    return to?.line === from.line && to.phrase.words[0]?.lead.endsWith(' - ');
  });
  const [from, to] = [stops[index], stops[index + 1]];
  const isNear = (token: Token): boolean =>
    from !== undefined && gapBetween(token, from) <= CARRIER_WITHIN_WORDS;
  if (!from || !to || !tokens.some((token) => (token.carrier ?? token.service) && isNear(token)))
    return [];

  const route = chooseRoute(type, from.readings, to.readings);
  const dates = tokens.filter(isDate).filter(({ role }) => !role || role === 'depart');
  const written = cheapest(dates, (date) => gapBetween(date, from));
  const { date, otherDate } = (written && calendar(written)) ?? {};
  return [
    {
      ...description,
      type,
      carrier: description.carrier?.name,
      from: nameEnd(type, from, route.from, stops),
      to: nameEnd(type, to, route.to, stops),
      depart: { date },
      arrive: {},
      otherDate,
    },
  ];
}
