import type { ChatMessage } from '@daymark/core/chat/message';
import { proposeEdits } from '@daymark/core/plan/proposal';
import { tripRequestSchema } from '@daymark/core/trips/request';

import { changedDaysOf, type ChangeKind, collapseRetimedRows } from '@/lib/changeRows';
import { createFormatter } from '@/lib/format';
import { readPhoneSettings } from '@/lib/settings';
import { suggestionsFor } from '@/lib/suggestions';
import { mergeHistory } from '@/services/chat/history';

import { placeWithId } from '../../../dev/app/fakePlaces';
import { queuedTrip, withSamplePlan } from '../../../dev/app/sampleTrip';

function sampleTrip() {
  const request = tripRequestSchema.parse({
    placeId: 'lisbon',
    startDate: '2027-05-10',
    endDate: '2027-05-13',
    adults: 2,
  });
  return withSamplePlan(queuedTrip(request, placeWithId('lisbon'), 'owner'));
}

function run(positions: number[], proposalState: ChatMessage['proposalState'] = 'none') {
  const messages = positions.map((position): ChatMessage => ({
    id: String(position),
    tripId: '',
    position,
    role: 'assistant',
    text: '',
    proposalState,
    isUndone: false,
    createdAt: '',
  }));
  return { messages, hasEarlier: positions[0] !== 1 };
}

describe('chat history', () => {
  it('joins pages that touch, and drops what lies before a gap', () => {
    expect(mergeHistory(run([3, 4]), run([1, 2]))).toEqual(run([1, 2, 3, 4]));
    expect(mergeHistory(run([1, 2]), run([7, 8]))).toEqual(run([7, 8]));
  });

  it('never lets a late page turn a proposal back', () => {
    expect(mergeHistory(run([1], 'applied'), run([1], 'pending'))).toEqual(run([1], 'applied'));
    expect(mergeHistory(run([1], 'applied'), run([1], 'discarded'))).toEqual(run([1], 'discarded'));
  });
});

describe('the preview of a change', () => {
  it('shows a move on both of its days, and every knock-on change', () => {
    const trip = sampleTrip();
    const [castle, viewpoint, lunch] = trip.days[0]!.items;
    const change = proposeEdits(
      trip,
      [
        {
          op: 'update',
          itemId: castle!.id,
          changes: { dayId: trip.days[1]!.id, startTime: '16:00', endTime: '17:30' },
        },
        { op: 'update', itemId: viewpoint!.id, changes: { startTime: '10:00', endTime: '11:00' } },
        { op: 'update', itemId: lunch!.id, changes: { notes: 'Window table' } },
      ],
      {},
    );
    const days = changedDaysOf(
      trip,
      change,
      { before: [], after: [] },
      createFormatter(readPhoneSettings()),
    );
    expect(days.map(({ title, rows }) => [title, ...rows.map(({ detail }) => detail)])).toEqual([
      [
        'Monday · Day 1',
        'Moves to Tue 11 May, 16:00',
        'Was 11:15 · 1\u00a0h instead of 30\u00a0min',
        'Note: Window table',
      ],
      ['Tuesday · Day 2', 'From Mon 10 May, 09:30'],
    ]);
  });

  it.each<[number, ChangeKind[]]>([
    [3, ['added', 'retimed', 'retimed', 'retimed']],
    [0, ['added', 'retimed', 'retimed']],
    [0, ['retimed', 'retimed', 'retimed']],
  ])('collapses %i rows of %j', (expectedCount, kinds) => {
    const day = sampleTrip().days[0]!;
    const rows = kinds.map((kind) => ({ kind, item: day.items[0]!, detail: '' }));
    const { days, hiddenCount } = collapseRetimedRows([{ id: day.id, day, title: '', rows }]);
    expect(hiddenCount).toBe(expectedCount);
    expect(days[0]!.rows).toHaveLength(kinds.length - expectedCount);
  });
});

describe('suggestions', () => {
  it('turn to today during the trip, and leave out days that are over', () => {
    expect(suggestionsFor(sampleTrip(), new Date('2027-05-01'))).toEqual(
      expect.arrayContaining(['Slow down day 1', 'What should I pack?']),
    );
    expect(suggestionsFor(sampleTrip(), new Date('2027-05-12T12:00Z')).slice(0, 4)).toEqual([
      "What's next?",
      "We're running 30 minutes late",
      'Dinner near my hotel',
      'Slow down day 3',
    ]);
  });
});
