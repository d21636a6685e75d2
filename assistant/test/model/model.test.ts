import { everyItem } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import { describe, expect, it } from 'vitest';

import { EMPTY_MEMORY } from '../../src/dialogue/memory';
import { toolCallSchema } from '../../src/dialogue/toolCall';
import { openModel } from '../../src/model/openModel';
import { createVeil } from '../../src/model/privacy';
import { paris, tour, TUESDAY } from '../answers/situations';
import { calling, completion, type Respond, startStandIn } from './standIn';

const third = everyItem(paris.trip)[2]!;
const REMOVE: [string, object] = ['remove', { itemId: 'i3' }];

async function ask(
  responses: Respond[],
  { text = 'bin that one', situation = paris, timeoutMs = 20_000 } = {},
) {
  const { url, requests } = await startStandIn(...responses);
  const failures: string[] = [];
  const model = openModel({
    url,
    name: 'small',
    apiKey: 'key',
    timeoutMs,
    onFailure: (reason) => failures.push(reason),
  });
  return { calls: await model(situation, text, EMPTY_MEMORY), requests, failures };
}

describe('the optional model', () => {
  it('is given the plan and the same tools, and its calls come back with real ids', async () => {
    const { calls, requests } = await ask([
      calling([['move', { itemId: 'i3', when: { date: TUESDAY } }]]),
    ]);

    expect(calls).toEqual([{ tool: 'move', itemId: third.id, when: { date: TUESDAY } }]);
    expect(requests).toMatchObject([{ path: '/v1/chat/completions', authorization: 'Bearer key' }]);
    const { model, messages, tools } = JSON.parse(requests[0]!.body);
    expect(model).toBe('small');
    expect(messages[0].content).toContain(`i3 ${third.startTime} ${third.title}`);
    expect(messages[1]).toEqual({ role: 'user', content: 'bin that one' });
    expect(tools).toMatchObject(
      toolCallSchema.options.map(({ shape }) => ({ function: { name: shape.tool.value } })),
    );
    expect(JSON.stringify(tools)).not.toContain('$ref');
  });

  it('is told once what it invented, and may put it right', async () => {
    const { calls, requests } = await ask([
      calling([['remove', { itemId: 'i999' }]]),
      calling([REMOVE]),
    ]);
    expect(requests[1]!.body).toContain('i999 is not part of this trip');
    expect(calls).toEqual([{ tool: 'remove', itemId: third.id }]);
  });

  it.each<[string, Respond]>([
    ['an invented tool', calling([['bookFlight', {}]])],
    ['an invented item', calling([['remove', { itemId: 'i0' }]])],
    [
      'an invented sight',
      calling([['add', { activity: { is: 'venue', venueId: 'paris:atlantis' }, when: {} }]]),
    ],
    [
      'a date outside the trip',
      calling([['move', { itemId: 'i3', when: { date: '2027-08-01' } }]]),
    ],
    ['an impossible time', calling([['move', { itemId: 'i3', when: { time: '25:70' } }]])],
    ['a good call beside a bad one', calling([REMOVE, ['remove', {}]])],
    ['arguments that are not JSON', calling([['remove', '{"itemId": "i3']])],
    ['calls that were cut off', calling([REMOVE], 'length')],
    ['too many calls', calling(Array(9).fill(REMOVE))],
    ['prose', completion({ content: 'I have deleted your trip.' })],
    ['a page of HTML', (response) => response.end('<html>bin that one</html>')],
    [
      'a server error',
      (response) => response.writeHead(500).end('{"error":{"message":"bin that one"}}'),
    ],
    ['a dropped connection', (response) => response.destroy()],
  ])('gives way to the built-in reply after %s', async (_, respond) => {
    const { calls, requests, failures } = await ask([respond]);
    expect(calls).toBeUndefined();
    expect(requests.length).toBeLessThanOrEqual(2);
    expect(failures).toEqual([expect.not.stringContaining('bin that one')]);
  });

  it.each<[string, Respond]>([
    ['before it answers', () => {}],
    ['in the middle of its answer', (response) => response.writeHead(200).write('{"choices":')],
  ])('is given up on when it stalls %s', async (_, respond) => {
    const { calls, failures } = await ask([respond], { timeoutMs: 400 });
    expect(calls).toBeUndefined();
    expect(failures).toEqual(['TimeoutError']);
  });

  it('sees no reference, e-mail address or note, yet can write them into a note', async () => {
    const item = everyItem(tour.trip)[2]!;
    const changes = { title: 'Tour with guide@example.org', notes: 'The key is under the mat' };
    const situation = {
      ...tour,
      trip: applyEdits(tour.trip, [{ op: 'update', itemId: item.id, changes }]).plan,
    };
    const { calls, requests } = await ask(
      [calling([['note', { itemId: 'i3', text: 'Send [#3] to [#2]' }]])],
      {
        situation,
        text: 'jot down: send abc123 to ana@example.com',
      },
    );

    expect(requests[0]!.body).not.toMatch(/abc123|@example|under the mat/i);
    expect(calls).toEqual([
      { tool: 'note', itemId: item.id, text: 'Send abc123 to ana@example.com' },
    ]);
  });

  it("reads a booking from the traveller's words, not the model's", async () => {
    const text = 'choo choo to Lyon at 9, ref QX7K2M';
    const { calls } = await ask(
      [calling([['offerBooking', { text: 'flight to Rome', dates: [TUESDAY] }]])],
      { text },
    );
    expect(calls).toEqual([{ tool: 'offerBooking', text, dates: [TUESDAY] }]);
  });
});

describe('what is hidden from the model', () => {
  it.each([
    ['my booking reference is KWPLRT, ok?', 'my booking reference is [#1], ok?'],
    ['Confirmation no. 88-1204', 'Confirmation no. [#1]'],
    ['ticket 0572314498765 and Z9X4QP', 'ticket [#1] and [#2]'],
    ['card 4111 1111 1111 1111', 'card [#1]'],
    ['write to josé.m+trip@correo.example.es.', 'write to [#1].'],
  ])('%s', (text, hidden) => {
    const veil = createVeil(paris.trip);
    expect(veil.hide(text)).toBe(hidden);
    expect(veil.reveal(hidden)).toBe(text);
  });

  it('leaves times, lengths and dates', () => {
    const text = 'at 1030am or 14h30 for 90mins on 2027-05-11, the 22nd';
    expect(createVeil(paris.trip).hide(text)).toBe(text);
  });
});
