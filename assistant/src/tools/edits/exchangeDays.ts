import type { Day } from '@daymark/core/plan/day';
import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { isFrameItem } from '@daymark/planner/repair/itemKinds';

import { sentences } from '../../wording/sentences';
import { dayAt, dayOf, type Draft, type Outcome, withDay } from './draft/draft';
import { frameOf } from './draft/grounds';
import { hasBegun, isAppointment, isPause, isTheirs, visitsIn } from './draft/items';
import type { Asked } from './editCall';
import { fitFirmly } from './fitting/fitDay';
import { startsOn } from './fitting/placeItem';
import { addsConflict, settle } from './fitting/settle';
import { agree, sayDate, sayItem, sayItems } from './wording/say';
import { whyNot } from './wording/whyNot';

export function exchangeDays(draft: Draft, { date, otherDate }: Asked<'exchangeDays'>): Outcome {
  const [one, other] = [dayAt(draft, date), dayAt(draft, otherDate)];
  if (!one || !other || one === other)
    return { draft, text: 'Which two days should trade places?' };
  const pair = `${sayDate(draft, one)} and ${sayDate(draft, other)}`;
  const objection = objectTo(draft, one, other);
  if (objection) return { draft, text: `${pair} can't trade places: ${objection}` };

  const days = [withPlanOf(one, other), withPlanOf(other, one)];
  const traded = days.reduce(withDay, draft);
  const stuck = days.flatMap((day) =>
    visitsIn(day).filter(
      (item) => !isAppointment(item) && startsOn(traded, day, item).length === 0,
    ),
  );
  const excuse = (item: PlanItem): string =>
    sentences(
      `${sayItem(item)} can't go on ${sayDate(traded, dayOf(traded, item))}`,
      whyNot(traded, item, dayOf(traded, item)),
    );

  const exchanged = days.reduce<Draft | undefined>(
    (sofar, day) => sofar && refit(sofar, day),
    traded,
  );
  if (!exchanged) {
    const theirs = stuck.find((item) => isTheirs(draft, item) || item.dayTrip);
    return {
      draft,
      text: sentences(
        `${pair} can't trade places`,
        theirs ? excuse(theirs) : "There isn't time around what is fixed on them",
      ),
    };
  }
  const staying = [...one.items, ...other.items].filter(isAppointment);
  return {
    draft: exchanged,
    text: sentences(
      `${pair} trade places`,
      staying.length > 0 && `${sayItems(staying)} ${agree(staying, 'stays', 'stay')} put`,
      ...stuck.map(excuse),
    ),
  };
}

function objectTo(draft: Draft, one: Day, other: Day): string | undefined {
  const placesOn = (day: Day): string =>
    [...new Set(frameOf(draft, day).stretches.map(({ ground }) => ground.id))].join();
  if (placesOn(one) !== placesOn(other)) return "you aren't in the same place on both";
  const isUnderWay = [...visitsIn(one), ...visitsIn(other)].some(
    (item) =>
      hasBegun(draft, item) ||
      [one, other].some(({ id }) => hasBegun(draft, { ...item, dayId: id })),
  );
  return isUnderWay ? 'today is already under way' : undefined;
}

/** Travel, stays and appointments belong to their dates, and so does a meal that only one of the days has. */
function withPlanOf(day: Day, source: Day): Day {
  const staysBehind = (item: PlanItem, { items }: Day): boolean =>
    isFrameItem(item) ||
    isAppointment(item) ||
    (item.meal !== null &&
      !item.dayTrip &&
      !items.some((each) => each.meal === item.meal && !isAppointment(each)));
  const items = [
    ...day.items.filter((item) => staysBehind(item, source)),
    ...source.items
      .filter((item) => !staysBehind(item, day))
      .map((item) => ({ ...item, dayId: day.id })),
  ];
  return { ...day, items: items.sort((first, second) => startOf(first) - startOf(second)) };
}

/** A day that works as it comes keeps its breaks too. */
function refit(draft: Draft, day: Day): Draft | undefined {
  const fit = fitFirmly(draft, day.id);
  const isAsItCame =
    fit?.displaced.length === 0 &&
    fit.cost === 0 &&
    !addsConflict(draft, day) &&
    !day.items.some(isFrameItem);
  if (isAsItCame) return draft;
  return settle(
    fit && { ...fit, day: { ...day, items: day.items.filter((item) => !isPause(item)) } },
  );
}
