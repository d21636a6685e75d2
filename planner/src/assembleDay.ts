import type { Day } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import { roundDownToFive, roundUpToFive } from '@daymark/core/time/clock';

import { type Draft, type Entry, spotOf, toItem } from './draft';
import type { Frame } from './frames/frame';
import type { Setting } from './setting/setting';
import { DAY, LODGING } from './tuning';

/** A frame and what fills it, as one day whose items are in order. */
export function assembleDay(setting: Setting, frame: Frame, filling: Draft[]): Day {
  const { day, fixed } = frame;
  const timed = [...fixed, ...filling].sort((one, other) => one.span[0] - other.span[0]);
  const drafts = [
    ...timeOpening(setting, frame, timed),
    ...timed,
    ...timeClosing(setting, frame, timed),
  ];
  return withItems(
    day,
    drafts.map((draft) => toItem(draft, day.id)),
  );
}

/** The day with just these items, in the order that every later edit will keep them in. */
export function withItems(day: Day, items: PlanItem[]): Day {
  const edits = items.map((item) => ({ op: 'add', item }) as const);
  const empty: Day = { ...day, items: [] };
  return applyEdits({ days: [empty] }, edits).plan.days[0] ?? empty;
}

/** Working back from the first thing of the day, so that nobody is up sooner than they need be. */
function timeOpening(setting: Setting, frame: Frame, timed: Draft[]): Draft[] {
  const morning = timed.filter(({ span }) => span[0] >= DAY.smallHoursEnd);
  return frame.opening.reduceRight<Draft[]>((later, entry) => {
    const ahead = [...later, ...morning];
    const deadlines = [ahead[0], ahead.find((draft) => spotOf(draft.entry))].map((next) =>
      next ? next.span[0] - wayBetween(setting, frame, entry, next.entry) : Infinity,
    );
    const time = roundDownToFive(Math.min(DAY.latestStart, ...deadlines));
    return [{ entry, span: [time, time] }, ...later];
  }, []);
}

function timeClosing(setting: Setting, frame: Frame, timed: Draft[]): Draft[] {
  return frame.closing.map((entry) => {
    const backAt = timed.map(
      (last) => last.span[1] + wayBetween(setting, frame, last.entry, entry),
    );
    const time = roundUpToFive(Math.max(LODGING.checkOutBy, ...backAt));
    return { entry, span: [time, time] };
  });
}

function wayBetween(
  { travelMinutes }: Setting,
  { stretches }: Frame,
  one: Entry,
  other: Entry,
): number {
  const base = stretches[0]?.from;
  const [from, to] = [spotOf(one) ?? base, spotOf(other) ?? base];
  const isTravel = other.kind === 'transit' || other.kind === 'booking';
  return Math.max(LODGING.bagsMinutes, from && to && !isTravel ? travelMinutes(from, to) : 0);
}
