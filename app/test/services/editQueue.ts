import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/services/api/problem';
import { createEditQueue } from '@/services/trips/editQueue';
import { editQueueFormat } from '@/storage/formats';
import { openStore } from '@/storage/store';

const [FIRST, SECOND] = [randomUUID(), randomUUID()];
const change = (tripId: string) => ({ kind: 'delete' as const, tripId });

function startQueue(send: jest.Mock) {
  const onRefused = jest.fn();
  const queue = createEditQueue({
    store: openStore(editQueueFormat, 'ana'),
    send,
    now: () => Date.now(),
    newKey: randomUUID,
    onChange: () => undefined,
    onRefused,
  });
  return { queue, onRefused, sent: () => send.mock.calls.map(([entry]) => entry.change.tripId) };
}

describe('The edit queue', () => {
  it('backs off while sending fails, with the same key, and lets nothing overtake', async () => {
    const send = jest.fn().mockRejectedValue(new ApiError({ kind: 'unavailable' }));
    const { queue, sent } = startQueue(send);
    const key = queue.add(change(FIRST));
    queue.add(change(SECOND));
    await jest.advanceTimersByTimeAsync(15_000);
    expect(send.mock.calls.map(([entry]) => entry.key)).toEqual(Array(5).fill(key));

    send.mockClear().mockResolvedValue(undefined);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(sent()).toEqual([FIRST, SECOND]);
    expect(queue.pending()).toEqual([]);
  });

  it('resumes in order after a restart, saying how old each change is', async () => {
    const before = startQueue(jest.fn().mockRejectedValue(new ApiError({ kind: 'signed-out' })));
    const tripIds = Array.from({ length: 12 }, () => randomUUID());
    tripIds.forEach((id) => before.queue.add(change(id)));
    before.queue.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    const send = jest.fn();
    const after = startQueue(send);
    await after.queue.drain();
    expect(after.sent()).toEqual(tripIds);
    expect(send).toHaveBeenLastCalledWith(expect.anything(), 60_000);
    expect(before.sent()).toHaveLength(1);
  });

  it('drops a refused change, says so, and goes on', async () => {
    const refused = new ApiError({ kind: 'refused', code: 'conflict', message: 'No' });
    const { queue, onRefused, sent } = startQueue(jest.fn().mockRejectedValueOnce(refused));
    queue.add(change(FIRST));
    queue.add(change(SECOND));
    await jest.advanceTimersByTimeAsync(0);
    expect(sent()).toEqual([FIRST, SECOND]);
    expect(onRefused.mock.calls).toEqual([[refused]]);
  });

  it('lets changes pass a held one, and never sends one that is withdrawn', async () => {
    const { queue, sent } = startQueue(jest.fn());
    queue.withdraw(queue.add(change(randomUUID()), 5000)!);
    queue.add(change(FIRST), 5000);
    queue.add(change(SECOND));
    await jest.advanceTimersByTimeAsync(5000);
    expect(sent()).toEqual([SECOND, FIRST]);
  });
});
