import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';

import {
  launch,
  pickTime,
  relaunch,
  seedTrip,
  serverPlan,
  setConnected,
  shownPlan,
  tap,
  type,
  wait,
} from '../driver';
import { phone } from '../phone';

async function openChat(tier: 'guest' | 'free' | 'premium' = 'free') {
  phone.api.world.user = { ...phone.api.world.user, tier };
  const { id } = seedTrip();
  await launch(`trips/${id}?tab=assistant`);
  return id;
}

async function say(text: string) {
  await type('Message', text);
  await tap('Send');
}

const draft = () => screen.getByLabelText('Message').props.value;

describe('Assistant', () => {
  it('opens the booking form from a reply that offers it', async () => {
    await openChat();
    await say('When is my ferry?');
    await tap('Add booking');
    expect(screen.getByLabelText('Flight number')).toBeOnTheScreen();
  });

  it('previews a change, makes it only on Apply, links to the day and undoes it', async () => {
    const id = await openChat();
    await say('swap the castle');
    expect(screen.getByLabelText('São Jorge Castle, 09:30, Removed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sample Market, 09:30, Added · 1 h 30')).toBeOnTheScreen();
    expect([draft(), serverPlan(id)[0]]).toEqual(['', 'São Jorge Castle, 09:30']);

    await tap('Apply');
    await tap('See Monday');
    expect(shownPlan()[0]).toBe('Sample Market, 09:30');

    await tap('Assistant', 'tab');
    await tap('Undo');
    expect(screen.getByText('Undone')).toBeOnTheScreen();
    expect(serverPlan(id)[0]).toBe('São Jorge Castle, 09:30');
  });

  it('sends a tapped choice as a message, and discards', async () => {
    await openChat();
    await say('hmm');
    await tap('Swap the first sight');
    expect(screen.queryByLabelText('Swap the first sight')).toBeNull();
    await tap('Discard');
    expect(screen.getByText('Discarded')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Apply')).toBeNull();
  });

  it('sends waiting edits first, so a stale proposal is refused and can be asked for again', async () => {
    await openChat();
    await say('swap the castle');
    phone.api.failures.editPlan = 'timeout';
    await tap('Plan', 'tab');
    await tap(/^São Jorge Castle/);
    await tap('Delete');
    await wait(8000);
    await tap('Assistant', 'tab');
    phone.api.failures = {};

    await tap('Apply');
    expect(screen.getByText('Plan changed; ask again')).toBeOnTheScreen();
    await tap('Ask again');
    expect(screen.getByLabelText('Santa Luzia viewpoint, 11:15, Removed')).toBeOnTheScreen();
  });

  it('adds a train, once its estimated arrival has been corrected', async () => {
    const id = await openChat();
    await say('I booked a train');
    expect(screen.getByText('Arrives about 20:00 (estimated)')).toBeOnTheScreen();
    await tap('Change arrival');
    const arriveAt = async (time: string) => {
      await pickTime('Time', /^\d\d:\d\d$/, time);
      await tap('Save');
    };
    await arriveAt('16:00');
    expect(screen.getByText('The arrival must be after the departure')).toBeOnTheScreen();
    await arriveAt('19:40');

    await tap('Add to trip');
    expect(phone.api.world.trips.get(id)!.bookings).toMatchObject([
      { type: 'train', arriveAt: '2027-05-13T19:40:00+01:00' },
    ]);
  });

  it('shows places with their distance and hours, and opens links', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openChat();
    await tap('Dinner near my hotel');
    expect(
      screen.getByText(/0.4 km · 6 min on foot from your hotel\sMon: 12:00 – 23:00/),
    ).toBeOnTheScreen();
    await tap('Add to plan');
    expect(screen.getByText('Add Sample Grill on Mon 10 May')).toBeOnTheScreen();

    await say('is it delayed?');
    await tap('Live departures');
    expect(openUrl).toHaveBeenLastCalledWith('https://example.com/departures');
  });

  it('keeps a message that failed, even over a restart, and sends it only once', async () => {
    const id = await openChat();
    phone.api.failures = { sendMessage: 'timeout' };
    await say('swap the castle');
    expect(screen.getByText('Not sent. That took too long. Try again.')).toBeOnTheScreen();

    await relaunch(`trips/${id}?tab=assistant`);
    phone.api.failures = { sendMessage: 'lost-reply' };
    await tap('Retry');
    phone.api.failures = {};
    await tap('Retry');
    await relaunch(`trips/${id}?tab=assistant`);
    expect(screen.getAllByText('swap the castle')).toHaveLength(1);
    expect(screen.getByText('Proposed')).toBeOnTheScreen();
  });

  it('refuses an empty or over-long message, and keeps the text', async () => {
    await openChat();
    await say('  ');
    expect(screen.getByText('Type a message first')).toBeOnTheScreen();
    await say('a'.repeat(2003));
    expect(screen.getByText("That's 3 characters too long for one message")).toBeOnTheScreen();
    expect(draft()).toHaveLength(2003);
    expect(phone.api.calls).not.toContain('sendMessage');
  });

  it("shows its history offline, says You're offline and keeps what was typed", async () => {
    const id = await openChat();
    await say('swap the castle');
    await setConnected(false);
    await relaunch(`trips/${id}?tab=assistant`);
    await say('and lunch?');

    expect(screen.getByText('The market is open then.')).toBeOnTheScreen();
    expect(screen.getByText("You're offline. The Assistant needs a connection.")).toBeOnTheScreen();
    expect(draft()).toBe('and lunch?');
  });

  it('draws only the latest of a long history, and fetches earlier pages on scrolling', async () => {
    const id = await openChat();
    const server = phone.api.connect(phone.api.world.accessToken);
    for (let turn = 1; turn <= 30; turn += 1)
      await server.sendMessage({ params: { id }, body: { text: `message ${turn}` } });
    await relaunch(`trips/${id}?tab=assistant`);
    expect(screen.getByText('message 30')).toBeOnTheScreen();
    expect(screen.queryByText('message 12')).toBeNull();

    const list = screen.UNSAFE_getAllByType(FlatList).at(-1)!;
    fireEvent(list, 'endReached');
    await wait();
    expect(list.props.data).toHaveLength(60);
  });
});
