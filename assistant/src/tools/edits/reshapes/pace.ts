import type { Day } from '@daymark/core/plan/day';
import { isHighlight } from '@daymark/planner/choosing/worth';

import { sayCount, sentences } from '../../../wording/sentences';
import type { SightKind } from '../../arguments';
import { ideaFor } from '../choosing/ideas';
import { ANY_SIGHT, tasteFor } from '../choosing/sights';
import { dayOf, type Draft, type Outcome } from '../draft/draft';
import { sightAt, spareVisits, visitsIn } from '../draft/items';
import { fitFirmly } from '../fitting/fitDay';
import { entrantsFor } from '../fitting/placeItem';
import { settle, tidy } from '../fitting/settle';
import { sayDates, sayItem, sayItems } from '../wording/say';
import { candidatesFor, eachDay, setAside, slipIn } from './eachDay';

/** A slower day keeps this share of its sights. */
const SLOWER_SHARE = 0.67;
const MOST_OFFERED = 3;
/** Over more days than this, each gains one sight rather than two, and none is squeezed. */
const FEW_DAYS = 5;

export function slowDown(start: Draft, days: Day[], mostSights: number | undefined): Outcome {
  const excessOn = (day: Day): number => {
    const { length } = visitsIn(day);
    return Math.max(0, length - (mostSights ?? Math.max(1, Math.round(length * SLOWER_SHARE))));
  };
  const { draft, changed, removed } = eachDay(start, days, (sofar, day) => {
    const spare = spareVisits(sofar, day).slice(0, excessOn(day));
    return spare.length > 0 ? tidy(setAside(sofar, spare), day.id) : undefined;
  });
  if (changed.length > 0)
    return {
      draft,
      text: `Here's a gentler pace for ${sayDates(draft, changed)}${removed.length > 0 ? `, without ${sayItems(removed)}` : ''}`,
    };

  const crowded = days.filter((day) => excessOn(day) > 0);
  if (crowded.length === 0)
    return {
      draft,
      text: `You already have no more than ${sayCount(mostSights ?? 1, 'sight')} on ${sayDates(draft, days)}`,
    };
  return {
    draft,
    text: `What is left on ${sayDates(draft, crowded)} is all your own choice, so tell me what should go`,
    choices: crowded
      .flatMap(visitsIn)
      .slice(-MOST_OFFERED)
      .map((item) => `Remove ${sayItem(item)}`),
  };
}

/** More sights, or more of one kind, for which a lesser sight may give way. */
export function fillUp(start: Draft, days: Day[], kind?: SightKind): Outcome {
  const isThorough = days.length <= FEW_DAYS;
  const { draft, changed, added } = eachDay(start, days, (sofar, day) => {
    const fuller = addOne(sofar, day, kind, isThorough);
    const wantsAnother = fuller && isThorough && !kind;
    return (
      (wantsAnother && addOne(fuller, dayOf(fuller, { dayId: day.id }), kind, false)) || fuller
    );
  });
  if (changed.length > 0)
    return { draft, text: `I've found room for ${sayItems(added)} on ${sayDates(draft, changed)}` };
  return {
    draft,
    text: sentences(
      `Your plan already has all ${kind ? `I know of for “${kind.words}” that` : 'that'} will fit on ${sayDates(draft, days)}`,
      "Name anything else, and I'll make room for it",
    ),
  };
}

function addOne(
  draft: Draft,
  day: Day,
  kind: SightKind | undefined,
  maySqueeze: boolean,
): Draft | undefined {
  const taste = kind ? tasteFor(kind) : ANY_SIGHT;
  const guided = candidatesFor(draft, day, taste);
  const visits = guided.length > 0 || kind ? guided : [ideaFor(draft, day) ?? []].flat();
  const fuller = slipIn(draft, day, visits);
  if (fuller || !maySqueeze) return fuller;

  const fits = visits
    .slice(0, 2)
    .map((visit) => fitFirmly(draft, day.id, entrantsFor(draft, day, visit)));
  return settle(
    ...fits.filter((fit) =>
      fit?.displaced.every((item) => {
        const sight = sightAt(draft, item);
        return sight && !isHighlight(sight) && taste(sight) <= 0;
      }),
    ),
  );
}
