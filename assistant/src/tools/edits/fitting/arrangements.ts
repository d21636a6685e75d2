import { bestOf, sumOf } from '@daymark/planner/collections';
import type { Stretch } from '@daymark/planner/frames/frame';
import type { Setting } from '@daymark/planner/setting/setting';
import { type TimedStep, timeSteps } from '@daymark/planner/timetable/timeSteps';

import type { Draft } from '../draft/draft';
import { orderCost } from './orderCost';
import type { Piece } from './pieces';

/** A day's pieces in an order that can be done, each with its timed step. */
export type Arrangement = { pieces: Piece[]; timed: TimedStep[]; cost: number };

export type Arrange = (pieces: Piece[]) => Arrangement | undefined;

/** Times a whole day as one route. The pieces' own windows keep each to its part of the day. */
export function createArranger(
  draft: Draft,
  stretches: [Stretch, ...Stretch[]],
  journeyIds: string[],
): Arrange {
  const [first] = stretches;
  const last = stretches.findLast(({ ground, locale }) => ground === locale.town) ?? first;
  const wholeDay: Stretch = { ...first, span: [0, Infinity], to: last.to };
  const setting: Setting = {
    ...draft.setting,
    travelMinutes: (from, to) => ('isArrival' in to ? 0 : draft.setting.travelMinutes(from, to)),
  };
  return (pieces) => {
    const ruleCost = orderCost(
      draft,
      pieces.map(({ item }) => item),
      journeyIds,
    );
    const timetable = ruleCost < Infinity ? timeSteps(setting, wholeDay, pieces) : undefined;
    const tolls = sumOf(pieces, ({ toll }) => toll);
    return timetable && { pieces, timed: timetable.timed, cost: timetable.cost + ruleCost + tolls };
  };
}

export function cheapest<Option extends { cost: number }>(
  options: (Option | undefined)[],
): Option | undefined {
  return bestOf(options, (option) => -(option?.cost ?? Infinity));
}

/** The best place for one more piece. */
export function insert(arrange: Arrange, pieces: Piece[], piece: Piece): Arrangement | undefined {
  const from = pieces.findLastIndex((other) => !canPrecede(piece, other)) + 1;
  const blocked = pieces.findIndex((other) => !canPrecede(other, piece));
  const options: (Arrangement | undefined)[] = [];
  for (let index = from; index <= (blocked < 0 ? pieces.length : blocked); index += 1)
    options.push(arrange(pieces.toSpliced(index, 0, piece)));
  return cheapest(options);
}

/** Gives back, piece by piece, whatever ground turns out not to be needed. */
export function restore(
  arrange: Arrange,
  start: Arrangement,
  formsOf: (piece: Piece) => Piece[],
): Arrangement {
  return [...start.pieces.entries()]
    .filter(([, { toll }]) => toll > 0)
    .sort(([, one], [, other]) => other.toll - one.toll)
    .reduce((best, [index, piece]) => {
      for (const form of formsOf(piece).filter(({ toll }) => toll < piece.toll)) {
        const restored = arrange(best.pieces.with(index, form));
        if (restored && restored.cost < best.cost) return restored;
      }
      return best;
    }, start);
}

/** Each piece's start. The planner starts all as soon as it can, so those with a time to keep are eased back to it. */
export function startsOf({ pieces, timed }: Arrangement): number[] {
  let leaveBy = Infinity;
  return timed.reduceRight<number[]>((starts, { start, travel, window, step }, index) => {
    const eased = Math.max(
      start,
      Math.min(pieces[index]?.near ?? start, window.latest, leaveBy - step.minutes),
    );
    leaveBy = eased - travel;
    return [eased, ...starts];
  }, []);
}

function canPrecede(one: Piece, other: Piece): boolean {
  return one.windows.some(({ earliest }) =>
    other.windows.some(({ latest }) => earliest + one.minutes <= latest),
  );
}
