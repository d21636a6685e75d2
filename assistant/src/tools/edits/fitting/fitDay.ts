import type { Day } from '@daymark/core/plan/day';
import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { sumOf } from '@daymark/planner/collections';

import { dayOf, type Draft } from '../draft/draft';
import { journeysOf, stretchesOf } from '../draft/grounds';
import { isPartOf, isTheirs, worthAt } from '../draft/items';
import {
  type Arrange,
  type Arrangement,
  cheapest,
  createArranger,
  insert,
  restore,
} from './arrangements';
import { TOLL } from './costs';
import { splitFixtures } from './fixtures';
import { concessionsOf, type Entrant, type Piece, pieceOf, withoutTable } from './pieces';

/** One way to make a day work. Its cost is what it adds to that of the day as it stood. */
export type Fit = Arrangement & { draft: Draft; day: Day; displaced: PlanItem[] };

type Attempt = Arrangement & { displaced: PlanItem[] };

type Puzzle = {
  draft: Draft;
  arrange: Arrange;
  fixtures: Piece[];
  /** Fixtures included, in the order of the day. */
  standing: Piece[];
  newcomers: Piece[];
  /** From a piece as it is to the one that gives most ground. */
  formsOf: (piece: Piece) => Piece[];
};

type Concede = (piece: Piece) => Piece;

/** Uses breaks and shifts times, and so takes nothing from the day. */
export function fitGently(draft: Draft, dayId: string, newcomers: Entrant[]): Fit | undefined {
  return solve(draft, dayId, newcomers, (puzzle) => keepOrder(puzzle, (piece) => piece));
}

/** Goes on, as far as it must, to reorder, move meals, shorten, and push out the least valuable sights. */
export function fitFirmly(draft: Draft, dayId: string, newcomers: Entrant[] = []): Fit | undefined {
  return solve(draft, dayId, newcomers, (puzzle, usualCost) => {
    const asItIs: Concede = (piece) => piece;
    const anyTable: Concede = (piece) =>
      (piece.item.meal &&
        puzzle.formsOf(piece).findLast(({ minutes }) => minutes === piece.minutes)) ||
      piece;
    const utmost: Concede = (piece) => puzzle.formsOf(piece).at(-1) ?? piece;

    const inOrder = cheapest([keepOrder(puzzle, asItIs), keepOrder(puzzle, anyTable)]);
    if (inOrder && inOrder.cost - usualCost <= TOLL.slight) return inOrder;
    const whole = cheapest([inOrder, rebuild(puzzle, anyTable)]);
    if (whole && whole.cost - usualCost <= TOLL.bearable) return whole;
    return cheapest([whole, keepOrder(puzzle, utmost), rebuild(puzzle, utmost)]);
  });
}

function solve(
  draft: Draft,
  dayId: string,
  entrants: Entrant[],
  search: (puzzle: Puzzle, usualCost: number) => Attempt | undefined,
): Fit | undefined {
  const day = withoutIdleOuting(dayOf(draft, { dayId }), entrants);
  const stretches = stretchesOf(draft, day);
  const [first, ...later] = stretches;
  if (!first) return undefined;

  const arrange = createArranger(
    draft,
    [first, ...later],
    journeysOf(day)?.map(({ id }) => id) ?? [],
  );
  const { movable, fixtures } = splitFixtures(draft, day);
  const staying = movable.map((item) =>
    pieceOf(draft, stretches, { item, near: startOf(item), isStanding: true }),
  );
  const standing = [...fixtures, ...staying].sort(
    (one, other) => startOf(one.item) - startOf(other.item),
  );
  const newcomers = entrants.map(({ item, near }) =>
    pieceOf(draft, stretches, { item: { ...item, dayId }, near }),
  );

  const known = new Map(fixtures.map((piece) => [piece.item.id, [piece]]));
  const formsOf = (piece: Piece): Piece[] => {
    const forms = known.get(piece.item.id) ?? [piece, ...concessionsOf(draft, stretches, piece)];
    known.set(piece.item.id, forms);
    return forms;
  };
  const usualCost = arrange(standing)?.cost ?? 0;
  const best = search({ draft, arrange, fixtures, standing, newcomers, formsOf }, usualCost);
  return best && { ...best, draft, day, cost: best.cost - usualCost };
}

function keepOrder(
  { arrange, standing, newcomers, formsOf }: Puzzle,
  concede: Concede,
): Attempt | undefined {
  const arrangement = newcomers.reduce(
    (sofar, piece) => sofar && insert(arrange, sofar.pieces, concede(piece)),
    arrange(standing.map(concede)),
  );
  return arrangement && { ...restore(arrange, arrangement, formsOf), displaced: [] };
}

/** Puts the day together again, what matters most first, so that what is left over matters least. */
function rebuild(puzzle: Puzzle, concede: Concede): Attempt | undefined {
  const { draft, arrange, fixtures, formsOf } = puzzle;
  const { needed, spare } = rank(puzzle);
  let arrangement = arrange(fixtures);
  for (const piece of needed) arrangement &&= insert(arrange, arrangement.pieces, concede(piece));
  if (!arrangement) return undefined;

  const displaced: PlanItem[] = [];
  for (const piece of spare) {
    const fuller: Arrangement | undefined = insert(arrange, arrangement.pieces, concede(piece));
    if (fuller) arrangement = fuller;
    else displaced.push(piece.item);
  }
  const restored = restore(arrange, arrangement, formsOf);
  const loss = sumOf(displaced, (item) => TOLL.displacement + worthAt(draft, item));
  return { ...restored, displaced, cost: restored.cost + loss };
}

function rank({ draft, fixtures, standing, newcomers }: Puzzle): {
  needed: Piece[];
  spare: Piece[];
} {
  const movable = standing.filter((piece) => !fixtures.includes(piece));
  const sights = movable
    .filter(({ item }) => item.kind === 'sight')
    .map((piece) => ({ piece, worth: worthAt(draft, piece.item) }))
    .sort((one, other) => other.worth - one.worth)
    .map(({ piece }) => piece);
  // A day trip is not worth its journeys without its main sight.
  const reasonToGo = sights.find(({ item }) => item.dayTrip);
  const spare = sights.filter((piece) => piece !== reasonToGo && !isTheirs(draft, piece.item));
  const needed = [...newcomers, ...movable.filter((piece) => !spare.includes(piece))];
  const isSetInTime = ({ item, windows }: Piece): boolean =>
    item.role === 'outing' ||
    (windows.length === 1 &&
      !newcomers.some((each) => each.item !== item && isPartOf(item, each.item)));
  return {
    needed: [...needed.filter(isSetInTime), ...needed.filter((piece) => !isSetInTime(piece))],
    spare,
  };
}

/** With nothing left to see there, a day trip's journeys go, and its meals are taken in town. */
function withoutIdleOuting(day: Day, entrants: Entrant[]): Day {
  const items = [...day.items, ...entrants.map(({ item }) => item)];
  if (!journeysOf(day) || items.some(({ kind, dayTrip }) => dayTrip && kind === 'sight'))
    return day;
  const inTown = day.items.flatMap((item) => {
    if (!item.dayTrip) return item;
    if (item.meal) return { ...withoutTable(item), origin: 'planner' as const, dayTrip: false };
    return item.origin === 'traveller' ? { ...item, dayTrip: false } : [];
  });
  return { ...day, items: inTown };
}
