import { randomUUID } from 'node:crypto';

import { everyDay, everyItem, findItem } from '@daymark/core/plan/day';
import type { PlanEdit } from '@daymark/core/plan/edits';
import { createItem, timesOf } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createEditQueue } from '@/services/trips/editQueue';
import { withPendingEdits } from '@/services/trips/snapshot';
import { createTripCache } from '@/services/trips/tripCache';
import { editQueueFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';

import type { Traveller } from './support/client';
import { useTestServer } from './support/testServer';
import { createUnreliableNetwork, OUTCOMES } from './support/unreliableNetwork';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => ({}));
// The generated steps decide when a phone retries, so the retry timer must not fire.
vi.mock('@/lib/backoff', () => ({ getBackoffMs: () => 3_600_000 }));
vi.mock('react-native-mmkv', () => {
  const stores = new Map<string, Map<string, string>>();
  return {
    createMMKV: ({ id }: { id: string }) => {
      const store = stores.get(id) ?? new Map<string, string>();
      stores.set(id, store);
      return {
        getString: (key: string) => store.get(key),
        getAllKeys: () => [...store.keys()],
        set: (key: string, value: string) => store.set(key, value),
        remove: (key: string) => store.delete(key),
      };
    },
  };
});

const server = await useTestServer();

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 12 };
const YEAR_MS = 365 * 86_400_000;
const STEP_DURATION_MS = 1000;
/** Few enough that the phones' edits often conflict. */
const CONTESTED_ITEM_COUNT = 3;

type Network = ReturnType<typeof createUnreliableNetwork>;

/** The app's trip cache and edit queue, on a device whose clock is wrong by `clockOffsetMs`. */
function createPhone(client: Traveller, trip: TripDetail, network: Network, clockOffsetMs: number) {
  const userId = randomUUID();
  const params = { id: trip.id };
  const tickets = { acceptTrip: () => true, eraseTrip: vi.fn() };

  function launchApp() {
    const cache = createTripCache({ userId, tickets, onChange: vi.fn() });
    let isRunning = true;
    const queue = createEditQueue({
      store: openStore(editQueueFormat, userId),
      send: async ({ key, change }, ageMs) => {
        const body = { key, ageMs, edits: change.kind === 'edit' ? change.edits : [] };
        const reply = await network.send(() => client.editPlan({ params, body }));
        if (!isRunning) throw new Error('The app was killed before the response arrived');
        cache.acceptDetail(reply);
      },
      now: () => Date.now() + clockOffsetMs,
      newKey: randomUUID,
      onChange: vi.fn(),
      onRefused: vi.fn(),
    });
    const kill = () => {
      isRunning = false;
      queue.stop();
    };
    return { cache, queue, kill };
  }

  let app = launchApp();
  app.cache.acceptDetail(trip);
  return {
    readTrip: () => withPendingEdits(app.cache.readDetail(trip.id)!, app.queue.pending()),
    addEdit: (edit: PlanEdit) =>
      app.queue.add({ kind: 'edit', tripId: trip.id, edits: [edit], venues: [] }),
    countPending: () => app.queue.pending().length,
    retry: () => void app.queue.drain(),
    refresh: () =>
      void network
        .send(() => client.read(trip))
        .then((reply) => app.cache.acceptDetail(reply), vi.fn()),
    restart: () => {
      app.kill();
      app = launchApp();
    },
  };
}

async function createScenario(clockOffsetsMs: [number, number]) {
  const client = await server.login('free');
  const trip = await client.build();
  const network = createUnreliableNetwork();
  const phones = [
    createPhone(client, trip, network, clockOffsetsMs[0]),
    createPhone(await server.secondPhoneOf(client), trip, network, clockOffsetsMs[1]),
  ];

  async function deliverAll() {
    while (network.countPackets() > 0) await network.processPacket(0, 'deliver');
  }

  /** Restores the connection, and returns the server's trip once both phones have synchronised. */
  async function synchronise() {
    await deliverAll();
    phones.forEach((phone) => phone.retry());
    await deliverAll();
    phones.forEach((phone) => phone.refresh());
    await deliverAll();
    return client.read(trip);
  }

  return { trip, network, phones, synchronise };
}

const clockOffset = fc.integer({ min: -YEAR_MS, max: YEAR_MS });
const clockOffsets = fc.tuple(clockOffset, clockOffset);

const editStep = fc.record({
  type: fc.constantFrom('note', 'move', 'remove', 'add'),
  phoneIndex: fc.nat(1),
  index: fc.nat(CONTESTED_ITEM_COUNT - 1),
  minute: fc.nat(1200),
});
const appStep = fc.record({
  type: fc.constantFrom('retry', 'refresh', 'restart'),
  phoneIndex: fc.nat(1),
});
const networkStep = fc.record({ outcome: fc.constantFrom(...OUTCOMES), index: fc.nat(9) });
const steps = fc.array(fc.oneof(editStep, appStep, { arbitrary: networkStep, weight: 2 }), {
  minLength: 30,
  maxLength: 60,
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createEdit(
  trip: TripDetail,
  { type, index, minute }: Generated<typeof editStep>,
): PlanEdit {
  const itemId = everyItem(trip).filter(({ origin }) => origin === 'planner')[index]?.id;
  const timing = { dayId: trip.days[index]!.id, ...timesOf([minute, minute + 30]) };
  if (type === 'add' || !itemId) {
    return {
      op: 'add',
      item: createItem({
        ...timing,
        id: randomUUID(),
        kind: 'sight',
        title: 'Market',
        origin: 'traveller',
      }),
    };
  }
  if (type === 'remove') return { op: 'remove', itemId };
  return { op: 'update', itemId, changes: type === 'move' ? timing : { notes: `Note ${minute}` } };
}

async function runSteps(clockOffsetsMs: [number, number], stepList: Generated<typeof steps>) {
  const { phones, network, synchronise } = await createScenario(clockOffsetsMs);
  const edits: PlanEdit[] = [];
  for (const step of stepList) {
    vi.setSystemTime(Date.now() + STEP_DURATION_MS);
    if ('outcome' in step) {
      await network.processPacket(step.index, step.outcome);
    } else if ('minute' in step) {
      const phone = phones[step.phoneIndex]!;
      edits.push(createEdit(phone.readTrip(), step));
      phone.addEdit(edits.at(-1)!);
    } else {
      phones[step.phoneIndex]![step.type]();
    }
  }
  return { phones, edits, serverTrip: await synchronise() };
}

describe('two phones on a network that drops, repeats and reorders packets', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));

  it('end with the same plan as the server', () =>
    fc.assert(
      fc.asyncProperty(clockOffsets, steps, async (clockOffsetsMs, stepList) => {
        const { phones, serverTrip } = await runSteps(clockOffsetsMs, stepList);
        for (const phone of phones) {
          expect(phone.countPending()).toBe(0);
          expect(everyDay(phone.readTrip())).toEqual(everyDay(serverTrip));
        }
      }),
      PROPERTY_OPTIONS,
    ));

  it('lose no item that either of them added', () =>
    fc.assert(
      fc.asyncProperty(clockOffsets, steps, async (clockOffsetsMs, stepList) => {
        const { edits, serverTrip } = await runSteps(clockOffsetsMs, stepList);
        const expectedIds = edits.flatMap((edit) => (edit.op === 'add' ? edit.item.id : []));
        const addedItems = everyItem(serverTrip).filter(({ origin }) => origin === 'traveller');
        expect(addedItems.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
      }),
      { ...PROPERTY_OPTIONS, numRuns: 4 },
    ));

  it('keep the note that was written last, whatever their clocks say', () =>
    fc.assert(
      fc.asyncProperty(
        clockOffsets,
        fc.array(fc.nat(1), { minLength: 2, maxLength: 5 }),
        async (clockOffsetsMs, writerIndexes) => {
          const { trip, phones, network, synchronise } = await createScenario(clockOffsetsMs);
          const itemId = everyItem(trip)[0]!.id;
          for (const [noteIndex, phoneIndex] of writerIndexes.entries()) {
            phones[phoneIndex]!.addEdit({
              op: 'update',
              itemId,
              changes: { notes: `Note ${noteIndex}` },
            });
            await network.processPacket(0, 'drop');
            vi.setSystemTime(Date.now() + STEP_DURATION_MS);
          }
          expect(findItem(await synchronise(), itemId)?.notes).toBe(
            `Note ${writerIndexes.length - 1}`,
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 6 },
    ));
});
