import { randomUUID } from 'node:crypto';

import type { Turn } from '@daymark/assistant/assistant';
import { EMPTY_MEMORY } from '@daymark/assistant/dialogue/memory';
import { bookingInputSchema } from '@daymark/core/bookings/transport';
import { everyDay, everyItem, findItem } from '@daymark/core/plan/day';
import type { PlanEdit } from '@daymark/core/plan/edits';
import { proposeEdits } from '@daymark/core/plan/proposal';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { MAX_MESSAGES_KEPT } from '../src/features/chat/store';
import { messages } from '../src/features/chat/tables';
import { TRAIN } from './support/client';
import { atlas, useTestServer } from './support/testServer';

const server = await useTestServer();

async function openChat(tier: 'guest' | 'free' | 'premium' = 'free') {
  const ana = await server.login(tier);
  const trip = await ana.build();
  const params = { id: trip.id };
  const item = trip.days[1]!.items[0]!;
  const picnic = { ...item, id: randomUUID(), title: 'Picnic', sightId: null };

  const say = (text: string, turn: Partial<Turn> = {}, key?: string) => {
    server.assistant.next = turn;
    return ana.sendMessage({ params, body: { text, key } });
  };
  const propose = async (...edits: PlanEdit[]) => {
    const proposal = { kind: 'edit' as const, ...proposeEdits(await ana.read(trip), edits, {}) };
    return say('change it', { reply: { topic: 'edit', text: 'Like so?', proposal } });
  };
  return {
    ana,
    trip,
    params,
    item,
    picnic,
    say,
    propose,
    proposeSwap: () =>
      propose(
        { op: 'remove', itemId: item.id },
        { op: 'add', item: picnic },
        { op: 'retitle', dayId: item.dayId, summary: 'A picnic' },
      ),
    offerTrain: (changes = {}) => {
      const booking = bookingInputSchema.parse({ ...TRAIN, ...changes });
      return say('I booked a train', {
        reply: {
          topic: 'booking',
          text: 'Add it?',
          proposal: { kind: 'booking', booking, isArrivalEstimated: true },
        },
      });
    },
    act: (act: 'apply' | 'discard' | 'undo', { id }: { id: string }, body = {}) =>
      ana[`${act}Proposal`]({ params: { id }, body }),
    edit: (...edits: PlanEdit[]) => ana.editPlan({ params, body: { key: randomUUID(), edits } }),
    days: async () => everyDay(await ana.read(trip)),
    history: (before?: number) => ana.listMessages({ params, query: before ? { before } : {} }),
  };
}

describe('the chat', () => {
  it("tells the Assistant the trip, the traveller's style and its own last memory", async () => {
    const { ana, trip, params, say } = await openChat();
    const memory = { ...EMPTY_MEMORY, date: trip.startDate };
    await say('hello', { memory, passport: 'IN' });
    server.assistant.next = {};
    await ana.sendMessage({
      params,
      body: { text: '  and then? ', clock: '12h', units: 'imperial' },
    });

    expect(server.assistant.heard).toMatchObject({
      text: 'and then?',
      memory,
      trip: { id: trip.id, info: { visa: expect.stringContaining('passport from India') } },
      traveller: { tier: 'free', clock: '12h', units: 'imperial', passport: 'IN' },
    });
  });

  it('answers a message that is sent again under its key only once', async () => {
    const { say, history } = await openChat();
    const key = randomUUID();
    const [first, second] = await Promise.all([say('hello', {}, key), say('hello', {}, key)]);
    expect([second, await say('hello', {}, key)]).toEqual([first, first]);
    expect((await history()).messages).toMatchObject([
      { position: 1, role: 'user', text: 'hello' },
      first,
    ]);
  });

  it('pages its history, and forgets the oldest messages past its limit', async () => {
    const { trip, say, history } = await openChat();
    for (let turn = 0; turn < 21; turn += 1) await say(`message ${turn}`);
    const latest = await history();
    expect(latest).toMatchObject({ hasEarlier: true, messages: { length: 40 } });
    expect(await history(latest.messages[0]!.position)).toMatchObject({
      hasEarlier: false,
      messages: [{ text: 'message 0' }, { position: 2 }],
    });

    await server.db
      .update(messages)
      .set({ position: MAX_MESSAGES_KEPT })
      .where(eq(messages.id, latest.messages.at(-1)!.id));
    await say('one more');
    expect(await server.db.$count(messages, eq(messages.tripId, trip.id))).toBe(42);
    expect((await history(3)).messages).toEqual([]);
  });

  it('refuses an empty or over-long message, and one about a plan that is being built', async () => {
    const { ana, trip, say, history } = await openChat();
    await expect(say(' \n ')).rejects.toMatchObject({
      status: 400,
      message: 'Type a message first',
    });
    await expect(say('a'.repeat(2001))).rejects.toMatchObject({
      message: 'Use at most 2000 characters',
    });
    const release = server.planner.hold();
    await ana.regenerate(trip);
    await expect(say('hello').finally(release)).rejects.toMatchObject({ code: 'conflict' });
    expect((await history()).messages).toEqual([]);
  });

  it("is for members, and for the trip's owner alone", async () => {
    await expect((await openChat('guest')).say('hello')).rejects.toMatchObject({
      code: 'sign_in_required',
    });
    const { params, proposeSwap } = await openChat();
    const onMessage = { params: { id: (await proposeSwap()).id }, body: {} };
    const ben = await server.login('premium');
    const attempts = await Promise.allSettled([
      ben.sendMessage({ params, body: { text: 'hello' } }),
      ben.listMessages({ params, query: {} }),
      ben.proposePicks({ params, body: {} }),
      ben.applyProposal(onMessage),
      ben.discardProposal(onMessage),
      ben.undoProposal(onMessage),
    ]);
    expect(attempts).toMatchObject(Array(6).fill({ reason: { status: 404 } }));
  });
});

describe('a proposal', () => {
  it('changes nothing until Apply, acts once, costs no plan, and can be undone', async () => {
    const { ana, trip, picnic, proposeSwap, act, days } = await openChat();
    const message = await proposeSwap();
    expect([message.proposalState, await days()]).toEqual(['pending', everyDay(trip)]);

    const applied = await Promise.all([act('apply', message), act('apply', message)]);
    expect(applied).toMatchObject([{ proposalState: 'applied' }, { proposalState: 'applied' }]);
    expect((await days())[1]).toMatchObject({ summary: 'A picnic', items: [picnic, {}, {}] });
    await expect(act('discard', message)).rejects.toMatchObject({ code: 'conflict' });

    await act('undo', message);
    expect(await act('undo', message)).toMatchObject({
      proposalState: 'discarded',
      isUndone: true,
    });
    await expect(act('apply', message)).rejects.toMatchObject({ code: 'conflict' });
    expect([await days(), await ana.plansUsed()]).toEqual([everyDay(trip), 1]);
  });

  it('can be neither applied nor undone once it is discarded', async () => {
    const { trip, say, proposeSwap, act, days } = await openChat();
    const message = await act('discard', await proposeSwap());
    await expect(act('apply', message)).rejects.toMatchObject({ code: 'conflict' });
    await expect(act('undo', message)).rejects.toMatchObject({ code: 'conflict' });
    await expect(act('apply', await say('hello'))).rejects.toMatchObject({ code: 'conflict' });
    expect(await days()).toEqual(everyDay(trip));
  });

  it.each(['deleted', 'changed', 'regenerated'])('is stale once its item is %s', async (fate) => {
    const { ana, trip, item, proposeSwap, act, edit, days } = await openChat();
    const message = await proposeSwap();
    if (fate === 'deleted') await edit({ op: 'remove', itemId: item.id });
    if (fate === 'changed')
      await edit({ op: 'update', itemId: item.id, changes: { notes: 'Tickets bought' } });
    if (fate === 'regenerated') await ana.settle(await ana.regenerate(trip));
    const before = await days();

    await expect(act('apply', message)).rejects.toMatchObject({
      code: 'plan_changed',
      message: 'Plan changed; ask again',
    });
    expect(await days()).toEqual(before);
  });

  it('is not undone over a later note, or into a time that has since been filled', async () => {
    const { item, picnic, propose, act, edit } = await openChat();
    const removal = await act('apply', await propose({ op: 'remove', itemId: item.id }));
    const addition = await act('apply', await propose({ op: 'add', item: picnic }));
    await edit({ op: 'update', itemId: picnic.id, changes: { notes: 'Buy cheese' } });

    for (const message of [addition, removal])
      await expect(act('undo', message)).rejects.toMatchObject({ code: 'plan_changed' });
  });

  it('is undone round other edits, even if that restores a clash which it had mended', async () => {
    const { ana, trip, item, picnic, propose, act, edit } = await openChat();
    await edit({ op: 'add', item: picnic });
    const message = await propose(
      { op: 'remove', itemId: picnic.id },
      { op: 'retitle', dayId: item.dayId, summary: 'Its title' },
    );
    await act('apply', message);
    await edit(
      { op: 'update', itemId: item.id, changes: { notes: 'Mine' } },
      { op: 'retitle', dayId: item.dayId, summary: 'My title' },
    );
    await act('undo', message);

    const after = await ana.read(trip);
    expect([
      findItem(after, picnic.id)?.title,
      findItem(after, item.id)?.notes,
      after.days[1]!.summary,
    ]).toEqual(['Picnic', 'Mine', 'My title']);
  });
});

describe('Add to trip', () => {
  it('adds the booking once with its corrected arrival, and Undo takes it all back', async () => {
    const { ana, trip, offerTrain, act, days } = await openChat();
    const message = await offerTrain();
    await expect(act('apply', message, { arriveAt: TRAIN.departAt })).rejects.toMatchObject({
      fields: { arriveAt: 'The arrival must be after the departure' },
    });

    const arriveAt = '2031-05-09T10:15:00+01:00';
    await act('apply', message, { arriveAt });
    expect((await act('apply', message)).proposal).toMatchObject({
      isArrivalEstimated: false,
      booking: { arriveAt },
    });
    const booked = await ana.read(trip);
    expect(booked.bookings).toMatchObject([{ source: 'assistant', arriveAt }]);
    expect(everyItem(booked).map(({ bookingId }) => bookingId)).toContain(booked.bookings[0]!.id);

    await act('undo', message);
    expect([(await ana.read(trip)).bookings, await days()]).toEqual([[], everyDay(trip)]);
  });

  it('lists an item that the booking removed, with its note', async () => {
    const { trip, picnic, offerTrain, act, edit } = await openChat();
    const dayId = trip.days[0]!.id;
    await edit({
      op: 'add',
      item: { ...picnic, dayId, kind: 'meal', meal: 'lunch', notes: 'Cheese' },
    });
    const message = await offerTrain({
      fromName: 'Porto',
      toName: 'Lisbon',
      departAt: `${trip.startDate}T18:00:00+01:00`,
      arriveAt: `${trip.startDate}T21:00:00+01:00`,
    });
    const { text } = await act('apply', message);
    expect(text).toContain('• Picnic (your note: Cheese)');
  });
});

describe('Undo of a booking that extended the trip', () => {
  async function openExtendedTrip() {
    const chat = await openChat();
    const message = await chat.offerTrain({
      departAt: '2031-05-11T15:00:00+01:00',
      arriveAt: '2031-05-11T18:00:00+01:00',
    });
    await chat.act('apply', message, { extendTrip: true });
    return { ...chat, message };
  }

  it('restores the original dates', async () => {
    const { ana, trip, message, act } = await openExtendedTrip();
    await act('undo', message);
    expect((await ana.read(trip)).endDate).toBe(trip.endDate);
  });

  it('is refused once the traveller has added an item to a new day', async () => {
    const { picnic, message, act, edit, days } = await openExtendedTrip();
    const dayId = (await days()).find(({ date }) => date === '2031-05-10')!.id;
    await edit({ op: 'add', item: { ...picnic, dayId, origin: 'traveller' } });
    await expect(act('undo', message)).rejects.toMatchObject({ code: 'plan_changed' });
  });
});

describe('a typed answer', () => {
  it('applies with "yes", and undoes one change after another', async () => {
    const { trip, picnic, say, propose, proposeSwap, act, days } = await openChat();
    const swap = await proposeSwap();
    expect(await say('yes', { act: 'apply' })).toMatchObject({
      text: "Done. I've changed Wednesday 7 May.",
      actedOn: { id: swap.id, proposalState: 'applied' },
    });
    const note = await act(
      'apply',
      await propose({ op: 'update', itemId: picnic.id, changes: { notes: 'Cheese' } }),
    );

    const key = randomUUID();
    expect((await say('undo that', { act: 'undo' }, key)).actedOn?.id).toBe(note.id);
    await say('undo that', { act: 'undo' }, key);
    expect((await say('undo that', { act: 'undo' })).actedOn?.id).toBe(swap.id);
    expect((await say('undo that', { act: 'undo' })).text).toBe(
      'There is no change of mine to undo.',
    );
    expect(await days()).toEqual(everyDay(trip));
  });

  it.each(['discard', 'undo'] as const)('turns down a waiting proposal with %s', async (act) => {
    const { say, proposeSwap } = await openChat();
    await proposeSwap();
    expect((await say('no', { act })).actedOn).toMatchObject({
      proposalState: 'discarded',
      isUndone: false,
    });
  });

  it('says so when the proposal has gone stale', async () => {
    const { item, say, proposeSwap, edit } = await openChat();
    await proposeSwap();
    await edit({ op: 'remove', itemId: item.id });
    expect((await say('yes', { act: 'apply' })).text).toBe('Plan changed; ask again.');
  });
});

describe('Pick what to see', () => {
  const pickedSights = [atlas.findGuide('lisbon')!.sights[8]!.id];

  it('is for Premium, and for sights of the trip', async () => {
    const [free, premium] = [await openChat(), await openChat('premium')];
    await expect(
      free.ana.proposePicks({ params: free.params, body: { pickedSights } }),
    ).rejects.toMatchObject({ code: 'premium_required' });
    await expect(
      premium.ana.proposePicks({
        params: premium.params,
        body: { pickedSights: ['paris:louvre'] },
      }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it('comes back as a proposal whose Apply and Undo also change the picks', async () => {
    const { ana, trip, params, act, days } = await openChat('premium');
    const message = await ana.proposePicks({ params, body: { pickedSights } });
    expect((await ana.read(trip)).pickedSights).toEqual([]);

    await act('apply', message);
    const picked = await ana.read(trip);
    expect(picked.pickedSights).toEqual(pickedSights);
    expect(everyItem(picked).map(({ sightId }) => sightId)).toContain(pickedSights[0]);

    await act('undo', message);
    expect([(await ana.read(trip)).pickedSights, await days()]).toEqual([[], everyDay(trip)]);
  });
});

describe("a trip's info", () => {
  it("is stored with its plan, for its owner's passport and clock", async () => {
    const ana = await server.login('guest', { homeTimeZone: 'America/New_York', passport: 'US' });
    expect((await ana.build()).info).toMatchObject({
      advisoryScore: 1,
      visa: expect.stringContaining('United States'),
      stops: [{ placeName: 'Lisbon', minutesAhead: 300 }],
      countries: [{ code: 'PT' }],
    });
  });

  it('has entry rules for any passport, and never guesses one', async () => {
    const ana = await server.login('guest');
    const ask = (code: string, query = {}) => ana.getCountry({ params: { code }, query });
    expect(await ask('pt', { passport: 'in' })).toMatchObject({ name: 'Portugal', entry: 'visa' });
    expect(await ask('PT')).toMatchObject({ entry: 'unknown' });
    await expect(ask('PT', { passport: 'ZZ' })).rejects.toMatchObject({ status: 400 });
    await expect(ask('ZZ')).rejects.toMatchObject({ status: 404 });
  });
});
