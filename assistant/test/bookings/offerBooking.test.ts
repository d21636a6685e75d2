import { randomUUID } from 'node:crypto';

import { replySchema } from '@daymark/core/chat/message';
import { describe, expect, it } from 'vitest';

import { offerBooking } from '../../src/bookings/offerBooking';
import type { Situation } from '../../src/situation';
import { paris, tokyo } from '../answers/situations';

const RETURN_TICKET = `Eurostar booking reference WQ4T7N
Monday 10 May 2027
08:01 London St Pancras
11:20 Paris Gare du Nord
Saturday 15 May 2027
17:13 Paris Gare du Nord
18:30 London St Pancras`;

const tell = (situation: Situation, text: string, dates: string[] = []) =>
  offerBooking(situation, { text, dates });

function offered(situation: Situation, text: string, dates?: string[]) {
  const reply = replySchema.parse(tell(situation, text, dates));
  if (reply.proposal?.kind !== 'booking') throw new Error(reply.text);
  return reply.proposal.booking;
}

function afterAdding(situation: Situation, text: string): Situation {
  const { trip } = situation;
  const booking = {
    ...offered(situation, text),
    id: randomUUID(),
    tripId: trip.id,
    source: 'assistant' as const,
  };
  return { ...situation, trip: { ...trip, bookings: [...trip.bookings, booking] } };
}

describe('a sentence', () => {
  it.each([
    ['I booked train X1 Paris to Lyon on day 3 at 9:00', 'train Paris Lyon 05-12T09:00'],
    ['trian to dijon tuesady at quarter past eight', 'train Paris Dijon 05-11T08:15'],
    ['bus to Rouen on the 13th at 4', 'bus Paris Rouen 05-13T16:00'],
    [
      "we're booked on the 9:15 train from saint lazare to vernon, thurs",
      'train Saint Lazare Vernon 05-13T09:15',
    ],
    ['our flight home is from orly to dublin at 6.15pm', 'flight Orly Dublin 05-15T18:15'],
    ['LH1035 CDG-FRA 18MAY 1320', 'flight Paris Frankfurt 05-18T13:20'],
    ['train to Lille friday 10am, sorry, to Reims at 11am', 'train Paris Reims 05-14T11:00'],
    ['train to marseile on our last day, 7:40 in the evening', 'train Paris Marseille 05-15T19:40'],
    [
      'the ferry leaves IJmuiden for Newcastle on Friday at 17:30',
      'ferry IJmuiden Newcastle 05-14T17:30',
    ],
    ['we leave for Lyon by train on Friday at 9am', 'train Paris Lyon 05-14T09:00'],
    ['train from Paris to Lyon leaves Friday 9am for Nancy and me', 'train Paris Lyon 05-14T09:00'],
  ])('reads %j', (text, outline) => {
    const { type, fromName, toName, departAt } = offered(paris, text);
    expect([type, fromName, toName, departAt.slice(5, 16)].join(' ')).toBe(outline);
  });

  it.each([
    'train to Lyon on day 3 at 9 for Nancy and me',
    'train to Lyon on day 3 at 9 for Tom and Nancy',
    'train to Lyon on day 3 at 9 with Florence',
    'train to Lyon on day 3 at 9 with my sister Nancy',
    'Nancy and I booked the train to Lyon on day 3 at 9',
  ])('does not take a person for the origin in %j', (text) => {
    expect(offered(paris, text)).toMatchObject({ fromName: 'Paris', toName: 'Lyon' });
  });

  it.each([
    'train from Nancy to Lyon on day 3 at 9',
    'train ticket for Nancy to Lyon on day 3 at 9',
    'train ticket for Nancy → Lyon on day 3 at 9',
  ])('keeps an origin that is also a first name in %j', (text) => {
    expect(offered(paris, text).fromName).toBe('Nancy');
  });

  it.each([
    ['Coach NX 230 to Rouen on Friday at 9:00', 'NX 230'],
    ['coach 230 to Rouen on Friday at 9:00', '230'],
    ['train to Rouen on Friday at 9:00, coach 230', ''],
  ])('reads the service number of %j as %j', (text, expectedNumber) => {
    expect(offered(paris, text).number).toBe(expectedNumber);
  });

  it('resolves codes, zones and the carrier', () => {
    expect(
      offered(tokyo, 'JL43 haneda to heathrow sat 9:50am, lands 4:10, ref 5KQ2WD'),
    ).toMatchObject({
      carrier: 'Japan Airlines',
      fromCode: 'HND',
      toCode: 'LHR',
      departAt: '2027-05-15T09:50:00+09:00',
      arriveAt: '2027-05-15T16:10:00+01:00',
      reference: '5KQ2WD',
    });
  });

  it('estimates a missing arrival and says so', () => {
    const reply = tell(paris, 'train to Lyon on Wednesday at 9:00');
    expect(reply.proposal).toMatchObject({ isArrivalEstimated: true });
    expect(reply.text).toMatch(/arrives at about 1[12]:\d\d\. The arrival is my estimate/);
  });

  it('works back from a landing to the day before', () => {
    const text = 'BA7 from Heathrow lands at Haneda on Monday at 7:10am';
    expect(offered(tokyo, text).departAt).toMatch(/^2027-05-09/);
    expect(tell(tokyo, text).text).toContain('The departure is my estimate');
  });

  it('takes a day that only the understanding could read', () => {
    expect(offered(paris, 'train to Lyon wendsday 8am', ['2027-05-12']).departAt).toMatch(
      /^2027-05-12/,
    );
  });

  it('sends the flight home to where the traveller came from', () => {
    const situation = afterAdding(paris, 'EI520 from Dublin on Monday at 7am');
    expect(offered(situation, 'flight home leaves at 10:30am')).toMatchObject({
      toCode: 'DUB',
      departAt: '2027-05-15T10:30:00+02:00',
    });
  });

  it('notices a booking that the trip has', () => {
    const reply = tell(
      afterAdding(paris, 'train to Lyon on Wednesday at 9:00'),
      'the 9am train to lyon on day 3',
    );
    expect(reply.text).toContain('already in this trip');
    expect(reply.proposal).toBeUndefined();
  });
});

describe('a question', () => {
  it.each([
    ['train to Lyon on Friday', 'What time does the train to Lyon leave?', 'half past nine'],
    ['train to Lyon at 9:30', 'Which day is the train to Lyon?', 'Friday 14 May'],
    ['we have a train on Friday at 9:30', 'Where does the train from Paris go?', 'Lyon'],
    [
      'booked Paris to Lyon, Friday 9:30',
      'Is that a flight, train, bus, ferry or cruise?',
      'Train',
    ],
  ])('asks only for what %j lacks', (text, question, answer) => {
    expect(tell(paris, text)).toMatchObject({ text: question, isIncomplete: true });
    expect(offered(paris, `${text}\n${answer}`)).toMatchObject({
      type: 'train',
      toName: 'Lyon',
      departAt: '2027-05-14T09:30:00+02:00',
    });
  });
});

describe('a pasted confirmation', () => {
  const premium: Situation = { ...paris, traveller: { ...paris.traveller, tier: 'premium' } };

  it('opens the paywall for a free member', () => {
    const reply = tell(paris, RETURN_TICKET);
    expect(reply.opens).toBe('paywall-paste');
    expect(reply.proposal).toBeUndefined();
  });

  it('offers its legs one at a time', () => {
    expect(tell(premium, RETURN_TICKET).text).toContain('1 more leg');
    const withFirst = afterAdding(premium, RETURN_TICKET);
    expect(offered(withFirst, RETURN_TICKET).toName).toBe('London St Pancras');
    expect(tell(afterAdding(withFirst, RETURN_TICKET), RETURN_TICKET).text).toContain(
      'already in this trip',
    );
  });
});
