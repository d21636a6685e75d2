import type { PlanItem } from '@daymark/core/plan/item';
import type { CalendarDate } from '@daymark/core/time/dates';
import { isFrameItem } from '@daymark/planner/repair/itemKinds';

import { sayDay } from '../../wording/days';
import { add } from './add';
import { cancelDayTrip } from './cancelDayTrip';
import { dayTrip } from './dayTrip';
import { dayAt, dayOf, type Draft, isPastDay, itemById, type Outcome } from './draft/draft';
import { isOver } from './draft/items';
import type { EditCall, When } from './editCall';
import { exchangeDays } from './exchangeDays';
import { exchangeItems } from './exchangeItems';
import { dayNamed } from './fitting/placeItem';
import { keep } from './keep';
import { move } from './move';
import { note } from './note';
import { planAround } from './planAround';
import { remove } from './remove';
import { reshape } from './reshape';
import { resize } from './resize';
import { runLate } from './runLate';
import { shift } from './shift';
import { swap } from './swap';
import { sayDate, sayItem } from './wording/say';

const NOT_IN_PLAN = "That isn't in the plan any more";

/** Hands a call to its tool, once the days and items that it names are known to be open to change. */
export function runEdit(draft: Draft, call: EditCall): Outcome {
  const objection = datesIn(call)
    .map((date) => objectToDate(draft, date))
    .find(Boolean);
  if (objection) return { draft, text: objection };
  if ('itemId' in call) return runOnItem(draft, call);
  switch (call.tool) {
    case 'add':
      return add(draft, call);
    case 'reshape':
      return reshape(draft, call);
    case 'exchangeDays':
      return exchangeDays(draft, call);
    case 'runLate':
      return runLate(draft, call);
    case 'dayTrip':
      return dayTrip(draft, call);
    case 'cancelDayTrip':
      return cancelDayTrip(draft, call);
    case 'planAround':
      return planAround(draft, call);
    case 'keep':
      return keep(draft, call);
  }
}

function runOnItem(draft: Draft, call: Extract<EditCall, { itemId: string }>): Outcome {
  const item = itemById(draft, call.itemId);
  const other = call.tool === 'exchangeItems' ? itemById(draft, call.otherItemId) : item;
  // An earlier call may have taken it away with something else, as a day trip takes its journeys.
  if (!item && call.tool === 'remove' && draft.originals.has(call.itemId))
    return { draft, text: '' };
  if (!item || !other) return { draft, text: NOT_IN_PLAN };
  if (call.tool === 'note') return note(draft, item, call);
  if (call.tool === 'move' && isMissedSight(draft, item, call.when))
    return move(draft, item, call.when);
  const objection = objectToItem(draft, item) ?? objectToItem(draft, other);
  if (objection) return { draft, text: objection };
  switch (call.tool) {
    case 'swap':
      return swap(draft, item, call);
    case 'remove':
      return remove(draft, item);
    case 'move':
      return move(draft, item, call.when);
    case 'shift':
      return shift(draft, item, call);
    case 'resize':
      return resize(draft, item, call);
    case 'exchangeItems':
      return exchangeItems(draft, item, other);
  }
}

/** A sight whose time has passed can still move to a day that has not. */
function isMissedSight(draft: Draft, item: PlanItem, when: When): boolean {
  const day = dayNamed(draft, when) ?? dayOf(draft, item);
  return item.kind === 'sight' && !item.dayTrip && isOver(draft, item) && !isPastDay(draft, day);
}

function datesIn(call: EditCall): CalendarDate[] {
  const dates = [
    'date' in call && call.date,
    'otherDate' in call && call.otherDate,
    'when' in call && call.when.date,
  ];
  return dates.flatMap((date) => date || []);
}

function objectToDate(draft: Draft, date: CalendarDate): string | undefined {
  const { startDate, endDate } = draft.situation.trip;
  const day = dayAt(draft, date);
  if (!day)
    return `${sayDay(date)} is outside your trip, which runs from ${sayDay(startDate)} to ${sayDay(endDate)}`;
  return isPastDay(draft, day)
    ? `${sayDate(draft, day)} is over, so I've left it as it was`
    : undefined;
}

function objectToItem(draft: Draft, item: PlanItem): string | undefined {
  if (item.bookingId)
    return `${item.title} is a booking, so I plan around it. You can change it in the Bookings tab`;
  if (isFrameItem(item))
    return `“${item.title}” follows from your travel and stays. Change those in the Bookings tab, or edit it by hand in the Plan tab`;
  return isOver(draft, item)
    ? `${sayItem(item)} is behind you now, so I've left it as it was`
    : undefined;
}
