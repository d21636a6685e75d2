import { around, cheapest } from '../nearness';
import { FIT } from '../places/locate';
import { chooseRoute } from '../places/route';
import { fitOf, type Stop } from '../places/stop';
import type { Side } from '../tokens/findPhrases';
import { gapBetween, type TimeToken } from '../tokens/token';
import { REACH_WORDS } from './groupLegs';
import type { Group } from './scoreGroup';

const WORDS_WORTH = { sameLine: 20, label: 8, sure: 5, comingFirst: 3 };
const STOPS_EACH_SIDE = 3;
const PORT_WITHIN_WORDS = 16;

/** A cruise is one leg, from the first of its ports' times to the last. */
export function groupCruise(times: TimeToken[], stops: Stop[]): Group[] {
  const isSure = (stop: Stop): boolean => fitOf(stop) >= FIT.sure;
  const ports = stops.filter((stop) => isSure(stop) || (stop.side ?? stop.phrase.previous?.date));
  const portOf = (time: TimeToken, side: Side): Stop | undefined =>
    cheapest(
      around(ports, time.at, STOPS_EACH_SIDE).filter(
        (port) => gapBetween(port, time) <= PORT_WITHIN_WORDS,
      ),
      (port) =>
        gapBetween(port, time) -
        Number(port.line === time.line) * WORDS_WORTH.sameLine -
        Number(isSure(port)) * WORDS_WORTH.sure -
        Number(port.side === side) * WORDS_WORTH.label -
        Number(port.at < time.at) * WORDS_WORTH.comingFirst,
    );

  const atPorts = times.filter(
    (time) => time.role !== 'unlikely' && (time.role ?? !time.isInProse) && portOf(time, 'from'),
  );
  const inRows = atPorts.filter((time) => portOf(time, 'from')?.line === time.line);
  const calls = inRows.length > 2 ? inRows : atPorts;
  const depart = calls.find(({ role }) => role !== 'arrive');
  if (!depart) return [];
  const later = calls.filter(({ at }) => at > depart.at);
  const breakAt = later.findIndex(
    (time, index) => gapBetween(time, later[index - 1] ?? depart) > REACH_WORDS,
  );
  const arrive = later
    .slice(0, breakAt < 0 ? undefined : breakAt)
    .findLast(({ role }) => role !== 'depart');
  const from = portOf(depart, 'from');
  const to = arrive ? portOf(arrive, 'to') : ports.find(({ side }) => side === 'to');
  if (!from || !to) return [];
  const route = chooseRoute('cruise', from.readings, to.readings);
  return [
    {
      type: 'cruise',
      from,
      to,
      depart,
      arrive,
      route,
      score: route.fit,
      isUnbelievable: false,
      start: depart.at,
      end: (arrive ?? depart).at,
    },
  ];
}
