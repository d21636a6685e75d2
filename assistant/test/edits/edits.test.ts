import { everyItem, findItem } from '@daymark/core/plan/day';
import { durationOf, startOf } from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import { sumOf } from '@daymark/planner/collections';
import { describe, expect, it } from 'vitest';

import type { Situation } from '../../src/situation';
import type { EditCall, Reshaping } from '../../src/tools/edits/editCall';
import { runEdits } from '../../src/tools/edits/runEdits';
import { at, paris, situationFor, tour, TUESDAY } from '../answers/situations';
import { applyProposal, findMeal, findUnplannedSight, listSights } from '../support/conversation';

const WEDNESDAY = '2027-05-12';
const ALL_DATES = paris.trip.days.map(({ date }) => date);
const COOKING_CLASS = { is: 'own', title: 'Cooking class', kind: 'sight' } as const;

const tuesdaySight = listSights(paris, 1)[0]!;
const louvre = everyItem(paris.trip).find(({ title }) => title === 'Louvre Museum')!;

const applyCalls = (situation: Situation, ...calls: EditCall[]) =>
  applyProposal(situation, runEdits(situation, calls));
const reshapeDays = (reshaping: Reshaping, dates = [TUESDAY]) =>
  applyCalls(paris, { tool: 'reshape', dates, reshaping });
const listTitles = (situation: Situation, dayIndex: number) =>
  listSights(situation, dayIndex).map(({ title }) => title);

describe('an edit to one item', () => {
  it('removes a sight and leaves the other days unchanged', () => {
    const { trip } = applyCalls(paris, { tool: 'remove', itemId: tuesdaySight.id });
    expect(findItem(trip, tuesdaySight.id)).toBeUndefined();
    expect(trip.days.toSpliced(1, 1)).toEqual(paris.trip.days.toSpliced(1, 1));
  });

  it('swaps a sight for another on the same day', () => {
    const { id, name } = findUnplannedSight(paris);
    const result = applyCalls(paris, {
      tool: 'swap',
      itemId: tuesdaySight.id,
      activity: { is: 'venue', venueId: id },
    });
    expect(listTitles(result, 1)).toContain(name);
    expect(listTitles(result, 1)).not.toContain(tuesdaySight.title);
  });

  it('adds an activity that is in no guide at the requested time', () => {
    const { trip } = applyCalls(paris, {
      tool: 'add',
      activity: COOKING_CLASS,
      when: { date: TUESDAY, time: '16:00' },
    });
    expect(trip.days[1]!.items).toContainEqual(
      expect.objectContaining({ title: 'Cooking class', startTime: '16:00' }),
    );
  });

  it('shifts a meal by the requested minutes', () => {
    const dinner = findMeal(paris, 1, 'dinner');
    const result = applyCalls(paris, {
      tool: 'shift',
      itemId: dinner.id,
      direction: 'later',
      minutes: 30,
    });
    expect(startOf(findMeal(result, 1, 'dinner'))).toBe(startOf(dinner) + 30);
  });

  it('sets the duration of a visit', () => {
    const { trip } = applyCalls(paris, {
      tool: 'resize',
      itemId: louvre.id,
      direction: 'exactly',
      minutes: 90,
    });
    expect(durationOf(findItem(trip, louvre.id)!)).toBe(90);
  });

  it('adds a note without touching another item', () => {
    const { proposal } = runEdits(paris, [{ tool: 'note', itemId: louvre.id, text: 'Bring ID' }]);
    expect(proposal).toMatchObject({ after: [{ id: louvre.id, notes: 'Bring ID' }] });
  });

  it('refuses a day on which the sight is closed, and offers other days', () => {
    const reply = runEdits(paris, [{ tool: 'move', itemId: louvre.id, when: { date: TUESDAY } }]);
    expect(reply.proposal).toBeUndefined();
    expect(reply.text).toContain('closed');
    expect(reply.choices?.[0]).toMatch(/^Move Louvre Museum to/);
  });

  it('refuses a day that is spent at another stop', () => {
    const reply = runEdits(tour, [
      { tool: 'add', activity: { is: 'venue', venueId: 'rome:pantheon' }, when: { date: TUESDAY } },
    ]);
    expect(reply.proposal).toBeUndefined();
    expect(reply.text).toContain("It's in Rome, and you're in Paris then");
  });
});

describe('a reshape', () => {
  it('has fewer sights when slower', () => {
    expect(listSights(reshapeDays({ is: 'slower' }), 1).length).toBeLessThan(
      listSights(paris, 1).length,
    );
  });

  it('has more sights when fuller', () => {
    const light = reshapeDays({ is: 'slower', mostSights: 1 });
    const result = applyCalls(light, {
      tool: 'reshape',
      dates: [TUESDAY],
      reshaping: { is: 'fuller' },
    });
    expect(listSights(result, 1).length).toBeGreaterThan(1);
  });

  it('starts no sight before a late start', () => {
    const [first] = listSights(reshapeDays({ is: 'late-start', time: '11:30' }), 1);
    expect(startOf(first!)).toBeGreaterThanOrEqual(11.5 * 60);
  });

  it('leaves no outdoor sight in the rain', () => {
    const { trip } = reshapeDays({ is: 'rain' }, ALL_DATES);
    const venues = trip.days.flatMap(({ items }) => items).map((item) => venueOf(item, trip));
    expect(venues).not.toContainEqual(expect.objectContaining({ setting: 'outdoor' }));
  });

  it('lowers the total price level when cheaper', () => {
    const sumPrices = ({ trip }: Situation) =>
      sumOf(everyItem(trip), (item) => venueOf(item, trip)?.price ?? 0);
    expect(sumPrices(reshapeDays({ is: 'cheaper' }, ALL_DATES))).toBeLessThan(sumPrices(paris));
  });

  it("keeps the traveller's own appointment at its time", () => {
    const booked = applyCalls(paris, {
      tool: 'add',
      activity: COOKING_CLASS,
      when: { date: TUESDAY, time: '16:00' },
    });
    const { trip } = applyCalls(booked, {
      tool: 'reshape',
      dates: [TUESDAY],
      reshaping: { is: 'free' },
    });
    expect(trip.days[1]!.items).toContainEqual(
      expect.objectContaining({ title: 'Cooking class', startTime: '16:00' }),
    );
  });

  it('spares an item that the same message keeps', () => {
    const lastSight = listSights(paris, 1).at(-1)!;
    const result = applyCalls(
      paris,
      { tool: 'reshape', dates: [TUESDAY], reshaping: { is: 'slower', mostSights: 1 } },
      { tool: 'keep', itemIds: [lastSight.id], dates: [] },
    );
    expect(listTitles(result, 1)).toEqual([lastSight.title]);
  });
});

describe('a day trip', () => {
  const addVersailles = () =>
    applyCalls(paris, { tool: 'dayTrip', dayTripId: 'paris:versailles', date: WEDNESDAY });

  it('has a journey each way', () => {
    expect(
      addVersailles().trip.days[2]!.items.filter(({ role }) => role === 'outing'),
    ).toHaveLength(2);
  });

  it('is replaced by a day in town when cancelled', () => {
    const result = applyCalls(addVersailles(), { tool: 'cancelDayTrip', date: WEDNESDAY });
    expect(new Set(listSights(result, 2).map(({ dayTrip }) => dayTrip))).toEqual(new Set([false]));
  });

  it('leaves early when the place is distant', () => {
    const rome = situationFor({ stops: [['rome', 4]] });
    const result = applyCalls(rome, {
      tool: 'dayTrip',
      dayTripId: 'rome:pompeii',
      date: WEDNESDAY,
    });
    expect(listTitles(result, 2)).toContain('Pompeii excavations');
  });

  it('is refused when the place is too far', () => {
    const reply = runEdits(paris, [{ tool: 'dayTrip', placeId: 'tokyo' }]);
    expect(reply.proposal).toBeUndefined();
    expect(reply.text).toContain('too far for a day');
  });
});

describe('during the trip', () => {
  const atFirstSight = at(paris, `${TUESDAY}T${tuesdaySight.startTime}+02:00`);

  it('plans nothing, not even a break, within a delay', () => {
    const { trip } = applyCalls(atFirstSight, { tool: 'runLate', minutes: 60 });
    const remaining = trip.days[1]!.items.filter((item) => startOf(item) >= startOf(tuesdaySight));
    expect(startOf(remaining[0]!)).toBeGreaterThanOrEqual(startOf(tuesdaySight) + 60);
  });

  it('moves a missed sight to a later day', () => {
    const { id, name } = findUnplannedSight(paris);
    const planned = applyCalls(paris, {
      tool: 'add',
      activity: { is: 'venue', venueId: id },
      when: { date: TUESDAY },
    });
    const missed = listSights(planned, 1).find(({ sightId }) => sightId === id)!;
    const result = applyCalls(at(planned, `${WEDNESDAY}T07:00+02:00`), {
      tool: 'move',
      itemId: missed.id,
      when: { date: WEDNESDAY },
    });
    expect(listTitles(result, 2)).toContain(name);
  });

  it('does not reshape a day that is over', () => {
    const reply = runEdits(atFirstSight, [
      { tool: 'reshape', dates: [ALL_DATES[0]!], reshaping: { is: 'slower' } },
    ]);
    expect(reply.proposal).toBeUndefined();
  });
});

describe('planning around named sights', () => {
  const call: EditCall = { tool: 'planAround', sightIds: [findUnplannedSight(paris).id] };

  it('opens Paywall for a free member', () => {
    expect(runEdits(paris, [call]).opens).toBe('paywall-picks');
  });

  it('puts the sight in the plan for Premium', () => {
    const { trip } = applyCalls(
      { ...paris, traveller: { ...paris.traveller, tier: 'premium' } },
      call,
    );
    expect(everyItem(trip).map(({ sightId }) => sightId)).toContain(call.sightIds[0]);
  });
});
