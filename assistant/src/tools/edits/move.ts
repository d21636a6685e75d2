import { type PlanItem, startOf } from '@daymark/core/plan/item';

import { dayTrip } from './dayTrip';
import { dayOf, type Draft, itemById, openDays, type Outcome, withHold } from './draft/draft';
import { journeysOf, stretchesOf } from './draft/grounds';
import { isAppointment, isPause, visitsIn } from './draft/items';
import type { When } from './editCall';
import { exchangeItems } from './exchangeItems';
import { fitFirmly } from './fitting/fitDay';
import { dayNamed, placeItem, startsAsked } from './fitting/placeItem';
import { settle } from './fitting/settle';
import { sayClock, sayDate, sayItem, saySlot } from './wording/say';
import { refusePlacing } from './wording/whyNot';

export function move(draft: Draft, item: PlanItem, asked: When): Outcome {
  const home = dayOf(draft, item);
  const isAnyOtherDay = Object.values(asked).every((value) => value === undefined);
  const day = dayNamed(draft, asked) ?? (isAnyOtherDay ? undefined : home);
  const when = { ...asked, date: day?.date };

  if (day === home && isAlready(draft, item, when)) {
    const held = withHold(draft, item.id, { starts: startsAsked(when, home, item) });
    return { draft: held, text: `${sayItem(item)} is already on ${saySlot(draft, item)}` };
  }
  if (day !== home && item.dayTrip && journeysOf(home) && !item.meal && !isAppointment(item)) {
    const outing = stretchesOf(draft, home).at(-1)?.ground;
    return dayTrip(draft, { dayTripId: outing?.id, date: day?.date }, { from: home });
  }
  const rival = day !== home && item.meal && day?.items.find(({ meal }) => meal === item.meal);
  if (rival) return exchangeItems(draft, item, rival, when.time);

  const others = openDays(draft).filter(
    ({ id, items }) => id !== home.id && !items.some(({ meal }) => meal && meal === item.meal),
  );
  const moved =
    item.role === 'outing'
      ? settle(
          fitFirmly(withHold(draft, item.id, { starts: startsAsked(when, home, item) }), home.id),
        )
      : placeItem(draft, claimed(item, when), {
          when,
          days: others,
          near: item.meal ? startOf(item) : undefined,
        });
  if (!moved) return refusePlacing(draft, item, when);
  const start = sayClock(draft, itemById(moved, item.id)?.startTime ?? item.startTime);
  const text =
    day === home
      ? `on ${sayDate(draft, home)} moves to ${start}`
      : `moves to ${saySlot(moved, item)}`;
  return { draft: moved, text: `${sayItem(item)} ${text}` };
}

/** A visit with a set time may be a ticket, and a break that was moved is wanted, so later edits go round both. */
export function claimed(item: PlanItem, { time }: When = {}): PlanItem {
  return isPause(item) || (time && item.sightId) ? { ...item, origin: 'traveller' } : item;
}

function isAlready(draft: Draft, item: PlanItem, when: When): boolean {
  const day = dayOf(draft, item);
  const [from, to] = startsAsked(when, day, item) ?? [0, Infinity];
  const indexOf = (itemId: string): number => day.items.findIndex(({ id }) => id === itemId);
  return (
    day.items.includes(item) &&
    from <= startOf(item) &&
    startOf(item) <= to &&
    (!when.position || visitsIn(day).at(when.position === 'first' ? 0 : -1) === item) &&
    (!when.beforeItemId || indexOf(item.id) <= indexOf(when.beforeItemId)) &&
    (!when.afterItemId || indexOf(item.id) >= indexOf(when.afterItemId))
  );
}
