import { findItem } from '@daymark/core/plan/day';
import { describe, expect, it } from 'vitest';

import { paris, tour, unguided } from '../answers/situations';
import {
  applyProposal,
  findMeal,
  findUnplannedSight,
  listSights,
  sendMessages,
} from '../support/conversation';

const sight = listSights(paris, 1)[0]!;
const otherSight = listSights(paris, 2)[0]!;
const newSight = findUnplannedSight(paris);

async function sendAndApply(...messages: [string, ...string[]]) {
  return applyProposal(paris, (await sendMessages(paris, ...messages)).reply);
}

describe('one message', () => {
  it.each([
    `drop ${sight.title}`,
    `pls remvoe ${sight.title.toLowerCase()}`,
    `${sight.title} 👎`,
    `hello comma we have decided against ${sight.title} full stop`,
    `we love ${otherSight.title}, but take ${sight.title} out`,
  ])('removes only the sight in "%s"', async (text) => {
    const { trip } = await sendAndApply(text);
    expect([findItem(trip, sight.id), findItem(trip, otherSight.id)]).toEqual([
      undefined,
      otherSight,
    ]);
  });

  it.each([
    `don't remove ${sight.title}`,
    `did you remove ${sight.title}?`,
    `what would happen if we skipped ${sight.title}`,
    `I was going to cancel ${sight.title}, but my wife wants it`,
    `make sure that ${sight.title} will not be removed`,
    'I almost booked a flight to Berlin on Saturday at 6am',
    'write me a poem about cats',
    'qwerty zxcv',
  ])('proposes nothing for "%s"', async (text) => {
    expect((await sendMessages(paris, text)).reply.proposal).toBeUndefined();
  });

  it.each([
    ['dinner on tuesday at half past eight', '20:30'],
    ['day 2 dinner 20h15', '20:15'],
    ['move dinner on 11.05. to 20:10', '20:10'],
    ['dinner Mon-Fri at 8:20p', '20:20'],
    ['dinner at 8:25 on all five nights', '20:25'],
    ['I have a call at 6, so make dinner on Tuesday 8:35', '20:35'],
    ['keep Tuesday dinner at 8.50 pm', '20:50'],
    ['diner on tuesday at 8:05', '20:05'],
    ['make dinner on the 11th 9pm, no wait, 8:45', '20:45'],
  ])('reads the day and time of "%s"', async (text, expectedTime) => {
    expect(findMeal(await sendAndApply(text), 1, 'dinner').startTime).toBe(expectedTime);
  });

  it('keeps the full name of a landmark in a town with no guide', async () => {
    const { reply } = await sendMessages(
      unguided,
      `add ${unguided.trip.places[0]!.name} Castle on day 1 at 2pm`,
    );
    const titles = applyProposal(unguided, reply).trip.days[0]!.items.map(({ title }) => title);
    expect(titles).toContain(`${unguided.trip.places[0]!.name} Castle`);
  });

  it('resolves "that day" from the previous clause', async () => {
    const result = await sendAndApply(`remove ${sight.title}, and dinner that day at 9pm`);
    expect(findMeal(result, 1, 'dinner').startTime).toBe('21:00');
  });

  it('splits two requests that meet in a list of days', async () => {
    const result = await sendAndApply(
      `add ${newSight.name} on Thursday and Tuesday's dinner to 9pm`,
    );
    expect(findMeal(result, 1, 'dinner').startTime).toBe('21:00');
  });

  it('ignores the day of a reason', async () => {
    const result = await sendAndApply(`we're busy on Monday so add ${newSight.name} on Thursday`);
    expect(listSights(result, 3).map(({ sightId }) => sightId)).toContain(newSight.id);
  });

  it('keeps a day trip off the days that must not change', async () => {
    const { trip } = await sendAndApply(
      'find a day for Giverny, but Monday and Tuesday are not to be touched',
    );
    expect(trip.days.slice(0, 2)).toEqual(paris.trip.days.slice(0, 2));
  });

  it('asks about a day trip destination that it does not know', async () => {
    const { reply } = await sendMessages(paris, 'day trip to Mount Zorblat on Friday');
    expect(reply.text).toContain("I don't know Mount Zorblat");
  });

  it('removes the sight that follows a named one', async () => {
    const { trip } = await sendAndApply(`remove the stop after ${sight.title}`);
    expect(findItem(trip, listSights(paris, 1)[1]!.id)).toBeUndefined();
  });

  it('lists the day of a named sight', async () => {
    const { reply } = await sendMessages(paris, `what else is on the same day as ${sight.title}?`);
    expect(reply.text).toContain(listSights(paris, 1)[1]!.title);
  });

  it('answers a question that comes with an edit', async () => {
    const { reply } = await sendMessages(
      paris,
      `remove ${sight.title}, and what's the weather like?`,
    );
    expect(reply).toMatchObject({
      proposal: { kind: 'edit' },
      text: expect.stringContaining('°C'),
    });
  });

  it('says when each stop of a tour starts', async () => {
    const { reply } = await sendMessages(tour, 'when do we go to Rome?');
    expect(reply.text).toContain('3 in Rome from Wednesday 12 May');
  });
});

describe('a conversation', () => {
  it('resolves "it" to the sight last discussed', async () => {
    const result = await sendAndApply(`when is ${sight.title}?`, `swap it for ${newSight.name}`);
    expect(findItem(result.trip, sight.id)).toBeUndefined();
  });

  it('corrects the day of a pending proposal', async () => {
    const result = await sendAndApply(`add ${newSight.name} on Tuesday`, 'no, Thursday');
    expect(listSights(result, 3).map(({ sightId }) => sightId)).toContain(newSight.id);
  });

  it('shifts the time of a pending proposal', async () => {
    const result = await sendAndApply('dinner on Tuesday at 8:15pm', 'half an hour later');
    expect(findMeal(result, 1, 'dinner').startTime).toBe('20:45');
  });

  it('takes the hour of "quarter past" from a pending proposal', async () => {
    const result = await sendAndApply('dinner on Tuesday at 9pm', 'make it quarter past');
    expect(findMeal(result, 1, 'dinner').startTime).toBe('21:15');
  });

  it('asks for a missing day with a button for each', async () => {
    const { reply } = await sendMessages(paris, 'move dinner to 9pm');
    expect(reply.choices).toHaveLength(paris.trip.days.length);
  });

  it('completes a request with the answer to its question', async () => {
    const result = await sendAndApply('move dinner to 9pm', 'Wednesday 12 May');
    expect(findMeal(result, 2, 'dinner').startTime).toBe('21:00');
  });

  it('resolves "the second one" to a search result', async () => {
    const { reply: results } = await sendMessages(paris, 'restaurants near the hotel');
    const { reply } = await sendMessages(
      paris,
      'restaurants near the hotel',
      'tell me about the second one',
    );
    expect(reply.text).toContain(results.places![1]!.venue.name);
  });

  it('makes a search result the restaurant of a meal', async () => {
    const { reply } = await sendMessages(paris, 'dinner places near the hotel');
    const result = await sendAndApply(
      'dinner places near the hotel',
      "could the first one be Thursday's dinner",
    );
    expect(findMeal(result, 3, 'dinner').eateryId).toBe(reply.places![0]!.venue.id);
  });

  it.each([
    ['yes', 'apply'],
    ['no thanks', 'discard'],
    ['undo that', 'undo'],
  ])('takes "%s" after a proposal as %s', async (text, expectedAct) => {
    expect((await sendMessages(paris, `drop ${sight.title}`, text)).act).toBe(expectedAct);
  });
});

describe('a search with no verb', () => {
  it.each([
    ['Dinner near my hotel', 'Plan day 2 for rain', 'find-food'],
    ['Dinner near my hotel', 'Find a hotel', 'find-food'],
    ['pizza near the Louvre', 'What should I pack?', 'find-food'],
    ['museums near the hotel', 'Dinner near my hotel', 'find-sights'],
  ])('reads "%s" as a new request after "%s"', async (text, previousText, expectedTopic) => {
    expect((await sendMessages(paris, previousText, text)).reply.topic).toBe(expectedTopic);
  });
});
