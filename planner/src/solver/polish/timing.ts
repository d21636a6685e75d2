import type { Model, Offer, RankedStop } from '../model';

/** A route's stops in two ordered lists. Only the `located` ones decide its travel. */
export type Order = { located: readonly RankedStop[]; anywhere: readonly RankedStop[] };

export type Timing = { visits: Offer[]; score: number };

type Label = { freeAt: number; forgone: number };

/**
 * The best way to interleave an order's two lists and to choose their slots, if there is one that
 * scores `leastScore` or more.
 */
export function bestTiming(
  model: Model,
  route: number,
  { located, anywhere }: Order,
  leastScore: number,
): Timing | undefined {
  const { from, to, startsAt, endsBy } = model.problem.routes[route]!;
  const idealScore = [...located, ...anywhere].reduce(
    (sum, stop) => sum + topScore(stop, route),
    0,
  );
  const fronts: Label[][] = [];
  const visits: Offer[] = [];
  let best: Timing | undefined;

  const extend = (locatedDone: number, anywhereDone: number, label: Label): void => {
    const score = idealScore - label.forgone;
    if (score < leastScore || (best && score <= best.score)) return;
    const front = (fronts[locatedDone * (anywhere.length + 1) + anywhereDone] ??= []);
    if (front.some((seen) => seen.freeAt <= label.freeAt && seen.forgone <= label.forgone)) return;
    front.push(label);

    const place = locatedDone === 0 ? from : located[locatedDone - 1]!.location;
    const [nextLocated, nextAnywhere] = [located.at(locatedDone), anywhere.at(anywhereDone)];
    if (nextLocated) visit(nextLocated, place, label, locatedDone + 1, anywhereDone);
    if (nextAnywhere) visit(nextAnywhere, place, label, locatedDone, anywhereDone + 1);
    if (!nextLocated && !nextAnywhere && label.freeAt + model.travelTime(place, to) <= endsBy) {
      best = { visits: [...visits], score };
    }
  };

  const visit = (
    stop: RankedStop,
    place: number,
    label: Label,
    locatedDone: number,
    anywhereDone: number,
  ): void => {
    const arrival = label.freeAt + model.timeToReach(stop, place);
    for (const offer of stop.offersByRoute[route]!) {
      if (arrival > offer.latest) continue;
      visits.push(offer);
      extend(locatedDone, anywhereDone, {
        freeAt: Math.max(arrival, offer.earliest) + stop.duration,
        forgone: label.forgone + topScore(stop, route) - offer.score,
      });
      visits.pop();
    }
  };

  extend(0, 0, { freeAt: startsAt, forgone: 0 });
  return best;
}

function topScore(stop: RankedStop, route: number): number {
  return stop.offersByRoute[route]!.reduce((top, { score }) => Math.max(top, score), -Infinity);
}
