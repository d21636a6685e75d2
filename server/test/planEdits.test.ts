import { randomUUID } from 'node:crypto';

import { findItem } from '@daymark/core/plan/day';
import {
  applyEdits,
  type ItemChanges,
  MAX_ITEMS_A_DAY,
  type PlanEdit,
} from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import { reorderItem } from '@daymark/core/plan/moves';
import { describe, expect, test } from 'vitest';

import { TRAIN, type Traveller } from './support/client';
import { useTestServer } from './support/testServer';

const server = await useTestServer();
const MINUTE = 60_000;

const add = (item: PlanItem): PlanEdit => ({ op: 'add', item });
const remove = ({ id }: PlanItem): PlanEdit => ({ op: 'remove', itemId: id });
const update = ({ id }: PlanItem, changes: ItemChanges): PlanEdit => ({
  op: 'update',
  itemId: id,
  changes,
});
const copyOf = (item: PlanItem) => ({ ...item, id: randomUUID() });

async function withTrip() {
  const phone = await server.login('free');
  const trip = await phone.build({ bookings: [TRAIN] });
  const sendFrom =
    (device: Traveller) =>
    (edits: PlanEdit[], ageMs = 0, key = randomUUID()) =>
      device.editPlan({ params: trip, body: { key, ageMs, edits } });
  const [item, next] = trip.days[0]!.items as [PlanItem, PlanItem];
  return {
    phone,
    trip,
    item,
    next,
    train: trip.departure!.items[0]!,
    send: sendFrom(phone),
    sendFromTablet: sendFrom(await server.secondPhoneOf(phone)),
  };
}

test('the server ends with the plan that the phone worked out', async () => {
  const { trip, item, next, send } = await withTrip();
  const edits: PlanEdit[] = [
    ...reorderItem(trip, item.id, 2),
    update(next, { dayId: trip.days[1]!.id }),
    add({ ...copyOf(item), startTime: '19:30', endTime: '21:00' }),
    remove(trip.days[2]!.items[0]!),
    { op: 'retitle', dayId: item.dayId, summary: 'A slow start' },
  ];
  const { days, departure } = applyEdits(trip, edits).plan;
  expect(await send(edits)).toMatchObject({ days, departure, revision: trip.revision + 1 });
});

test('edits that are sent again are not applied again', async () => {
  const { item, send } = await withTrip();
  const key = randomUUID();
  await send([update(item, { notes: 'north gate' })], 0, key);
  const latest = await send([update(item, { notes: 'north gate, bring ID' })]);
  expect(await send([update(item, { notes: 'north gate' })], 0, key)).toEqual(latest);
});

test('simultaneous edits are all kept', async () => {
  const { phone, trip, item, send } = await withTrip();
  await Promise.all(Array.from({ length: 15 }, () => send([add(copyOf(item))])));
  const after = await phone.read(trip);
  expect([after.days[0]!.items.length, after.revision]).toEqual([18, trip.revision + 15]);
});

test('an edit of what has gone is left out, and the rest are applied', async () => {
  const { item, next, send } = await withTrip();
  await send([remove(item)]);
  const after = await send([
    update(item, { notes: 'gone' }),
    add({ ...copyOf(item), dayId: randomUUID() }),
    update(next, { notes: 'kept' }),
  ]);
  expect(after.days[0]!.items.map(({ notes }) => notes)).toEqual(['kept', '']);
});

test('a batch that overfills a day changes nothing', async () => {
  const { phone, trip, item, send } = await withTrip();
  const edits = Array.from({ length: MAX_ITEMS_A_DAY }, () => add(copyOf(item)));
  await expect(send(edits)).rejects.toThrow('A day holds at most 60 items');
  expect(await phone.read(trip)).toEqual(trip);
});

describe('the last write wins', () => {
  type Edit = (item: PlanItem) => PlanEdit;
  const change =
    (changes: ItemChanges): Edit =>
    (item) =>
      update(item, changes);

  describe.each(['older', 'newer'])('when the %s edit arrives first', (first) => {
    test.each<[string, Edit, Edit, ItemChanges | undefined]>([
      ['on one field', change({ notes: 'a' }), change({ notes: 'b' }), { notes: 'b' }],
      [
        'and a field that it left alone is kept',
        change({ notes: 'a', title: 'A' }),
        change({ title: 'B' }),
        { notes: 'a', title: 'B' },
      ],
      ['as a removal', change({ notes: 'a' }), remove, undefined],
      ['over a removal', remove, change({ notes: 'b' }), { notes: 'b' }],
      ['over putting an item back', add, remove, undefined],
    ])('%s', async (_, older, newer, result) => {
      const { phone, trip, item, send, sendFromTablet } = await withTrip();
      const sends = [
        () => send([older(item)], 10 * MINUTE),
        () => sendFromTablet([newer(item)], MINUTE),
      ];
      for (const each of first === 'older' ? sends : sends.toReversed()) await each();
      expect(findItem(await phone.read(trip), item.id)).toEqual(result && { ...item, ...result });
    });
  });

  test('without mixing the start of one edit with the end of another', async () => {
    const { item, send, sendFromTablet } = await withTrip();
    await sendFromTablet([update(item, { endTime: '10:30' })]);
    const after = await send([update(item, { startTime: '11:30', endTime: '12:30' })], MINUTE);
    expect(findItem(after, item.id)).toMatchObject({ startTime: '10:00', endTime: '10:30' });
  });

  test("though a slow request makes a phone's next edit look older", async () => {
    const { item, send, sendFromTablet } = await withTrip();
    await send([update(item, { notes: 'first' })]);
    await send([update(item, { notes: 'second' })], 5 * MINUTE);
    const after = await sendFromTablet([update(item, { notes: 'before both' })], MINUTE);
    expect(findItem(after, item.id)?.notes).toBe('second');

    await send([remove(item)], 6 * MINUTE);
    expect(findItem(await send([add(item)], 7 * MINUTE), item.id)).toEqual(item);
  });
});

describe('ids in edits', () => {
  test("cannot reach another's trip", async () => {
    const [mine, theirs] = [await withTrip(), await withTrip()];
    await mine.send([
      remove(theirs.next),
      add(copyOf(theirs.item)),
      update(mine.item, { dayId: theirs.item.dayId }),
      { op: 'retitle', dayId: theirs.item.dayId, summary: 'Mine' },
      add({ ...theirs.item, dayId: mine.item.dayId }),
    ]);
    await mine.phone.reviseItem({ params: theirs.item, body: { notes: 'Mine' } });
    expect(await theirs.phone.read(theirs.trip)).toEqual(theirs.trip);
    const revised = await theirs.phone.reviseItem({
      params: theirs.item,
      body: { title: 'Theirs' },
    });
    expect(revised).toEqual({ ...theirs.item, title: 'Theirs' });
  });

  test("cannot repeat those of the user's other trips", async () => {
    const { phone, item, send } = await withTrip();
    const elsewhere = (await phone.build()).days[0]!.items[0]!;
    await expect(send([add({ ...item, id: elsewhere.id })])).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

test("a booking's item takes notes, but cannot be re-timed, removed or forged", async () => {
  const { phone, trip, item, train, send } = await withTrip();
  const attempts = [
    update(train, { startTime: '08:00' }),
    update(train, { dayId: item.dayId }),
    update(train, { kind: 'sight', bookingId: null }),
    add({ ...item, id: train.id }),
    remove(train),
    add(copyOf(train)),
    update(item, { kind: 'booking' }),
    update(item, { bookingId: train.bookingId }),
  ];
  for (const edit of attempts) await expect(send([edit])).rejects.toMatchObject({ status: 409 });
  const retiming = phone.reviseItem({ params: train, body: { startTime: '08:00' } });
  await expect(retiming).rejects.toThrow('Change the booking instead');
  expect(await phone.read(trip)).toEqual(trip);

  const body = { notes: 'Coach 4', startTime: train.startTime };
  expect(await phone.reviseItem({ params: train, body })).toEqual({ ...train, ...body });
});

describe('/items/:id', () => {
  test('a new start keeps the length, and the day stays in order', async () => {
    const { phone, item } = await withTrip();
    const moved = await phone.reviseItem({ params: item, body: { startTime: '18:00' } });
    expect(moved).toEqual({ ...item, startTime: '18:00', endTime: '19:00', sortOrder: 2 });
  });

  test('a new position re-times the day', async () => {
    const { phone, trip, item } = await withTrip();
    await phone.reviseItem({ params: item, body: { sortOrder: 1 } });
    const { days } = applyEdits(trip, reorderItem(trip, item.id, 1)).plan;
    expect((await phone.read(trip)).days).toEqual(days);
    expect(days[0]!.items[1]!.id).toBe(item.id);
  });

  test('a bad time or an unknown day changes nothing', async () => {
    const { phone, trip, item } = await withTrip();
    await expect(
      phone.reviseItem({ params: item, body: { startTime: '25:61' } }),
    ).rejects.toMatchObject({
      fields: { startTime: 'Use a time such as 09:30' },
    });
    await expect(phone.reviseItem({ params: item, body: { dayId: randomUUID() } })).rejects.toThrow(
      'That day is no longer in the trip',
    );
    expect(await phone.read(trip)).toEqual(trip);
  });

  test('a deleted item is gone', async () => {
    const { phone, trip, item } = await withTrip();
    await phone.deleteItem({ params: item });
    expect(findItem(await phone.read(trip), item.id)).toBeUndefined();
    await expect(phone.deleteItem({ params: item })).rejects.toMatchObject({ status: 404 });
  });
});
