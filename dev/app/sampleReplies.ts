import type { Tier } from '@daymark/core/accounts/user';
import { bookingInputSchema } from '@daymark/core/bookings/transport';
import type { Proposal, ProposalOf, Reply } from '@daymark/core/chat/message';
import type { PlanEdit } from '@daymark/core/plan/edits';
import { proposeEdits } from '@daymark/core/plan/proposal';
import { instantAt } from '@daymark/core/time/zones';
import type { TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { tavern } from './sampleGuide';
import { found } from './world';

/** A fixed reply for each of a few words: swap, train, dinner, pick and delayed. */
export function sampleReply(trip: TripDetail, text: string, tier: Tier): Reply {
  const says = (word: string): boolean => text.toLowerCase().includes(word);
  if (says('swap'))
    return { topic: 'edit', text: 'The market is open then.', proposal: sampleSwap(trip) };
  if (says('train'))
    return { topic: 'booking', text: 'Shall I add this train?', proposal: sampleTrain(trip) };
  if (says('dinner')) {
    const distance = { from: 'your hotel', mode: 'walk', minutes: 6, km: 0.4 } as const;
    const grill = { ...tavern, id: 'lisbon:sample-grill', name: 'Sample Grill' };
    const places = [{ name: grill.name, venue: grill, date: trip.startDate, distance }];
    return { topic: 'find-food', text: 'This one is close by.', places };
  }
  if (says('pick')) {
    return {
      topic: 'edit',
      text: 'Choose the sights to plan around.',
      opens: tier === 'premium' ? 'picker' : 'paywall-picks',
    };
  }
  if (says('ferry')) {
    return { topic: 'booking-status', text: 'This trip has no ferry yet.', opens: 'add-booking' };
  }
  if (says('delayed')) {
    return {
      topic: 'booking-status',
      text: "I can't see live delays.",
      links: [{ label: 'Live departures', url: 'https://example.com/departures' }],
    };
  }
  return { topic: 'other', text: "I didn't understand that.", choices: ['Swap the first sight'] };
}

export function sampleSwap(trip: TripDetail): ProposalOf<'edit'> {
  const first = found(trip.days[0]?.items[0]);
  const edits: PlanEdit[] = [
    { op: 'remove', itemId: first.id },
    {
      op: 'add',
      item: { ...first, id: randomUUID(), title: 'Sample Market', hint: '', sightId: null },
    },
  ];
  return { kind: 'edit', ...proposeEdits(trip, edits, {}) };
}

function sampleTrain({ endDate: date, timeZone, placeName }: TripDetail): Proposal {
  const booking = bookingInputSchema.parse({
    type: 'train',
    number: '131',
    fromName: placeName,
    toName: 'Porto',
    departAt: instantAt({ date, time: '17:00' }, timeZone),
    departTz: timeZone,
    arriveAt: instantAt({ date, time: '20:00' }, timeZone),
    arriveTz: timeZone,
  });
  return { kind: 'booking', booking, isArrivalEstimated: true };
}
