import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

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

const AS_PLANNED = [
  'São Jorge Castle, 09:30',
  'Santa Luzia viewpoint, 11:15',
  'Lunch at Sample Tavern, 12:45',
  'Lisbon Cathedral, 14:30',
];
const SWAPPED = ['Santa Luzia viewpoint, 09:30', 'São Jorge Castle, 10:10', ...AS_PLANNED.slice(2)];

async function openTrip() {
  const { id } = seedTrip();
  await launch(`trips/${id}`);
  return id;
}

describe('Plan', () => {
  it('shows a day with its weather, chips and the way between items', async () => {
    await openTrip();
    expect(shownPlan()).toEqual(AS_PLANNED);
    for (const text of [
      'Monday',
      'Day 1 · Alfama and the castle',
      'Usually dry',
      '9 days away',
      'Sunset 20:38',
      '7 min on foot',
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Next/)).toBeNull();
  });

  it("opens on the destination's today with the next item, and keeps it current", async () => {
    jest.setSystemTime(new Date('2027-05-11T12:50:00Z'));
    phone.calendar.timeZone = 'Pacific/Auckland';
    await openTrip();
    expect(screen.getByRole('tab', { name: 'Day 2, Tue 11 May' })).toBeSelected();
    expect(
      screen.getByLabelText(
        'Next, in 40 min, Lisbon Cathedral, 14:30, 6 min on foot · Open until 19:00',
      ),
    ).toBeOnTheScreen();

    jest.setSystemTime(new Date('2027-05-11T20:00:00Z'));
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    expect(screen.getByLabelText(/^Next, Tomorrow, São Jorge Castle/)).toBeOnTheScreen();
  });

  it('re-times the day after a drag', async () => {
    const id = await openTrip();
    const key = phone.api.world.trips.get(id)!.days[0]!.items[0]!.id;
    fireEvent(screen.getAllByTestId('plan-item')[0]!, 'dragEnd', {
      key,
      fromIndex: 0,
      toIndex: 1,
      indexToKey: [],
      keyToIndex: {},
    });
    await wait();
    expect(shownPlan()).toEqual(SWAPPED);
    expect(serverPlan(id)).toEqual(SWAPPED);
  });

  it('reorders without dragging while offline, and sends that after a restart', async () => {
    const id = await openTrip();
    await setConnected(false);
    await tap(/^São Jorge Castle, /);
    await tap('Later');
    await relaunch(`trips/${id}`);
    expect(shownPlan()).toEqual(SWAPPED);
    expect(serverPlan(id)).toEqual(AS_PLANNED);
    await setConnected(true);
    expect(serverPlan(id)).toEqual(SWAPPED);
  });

  it('keeps an edit that lands on a closed door, and flags it', async () => {
    await openTrip();
    await tap(/^São Jorge Castle, /);
    await tap('Edit');
    await pickTime('Starts', '09:30', '19:00');
    await type('Notes', 'north gate');
    await tap('Save');
    expect(shownPlan().at(-1)).toBe('São Jorge Castle, 19:00');
    expect(screen.getByText('Outside its usual hours, 09:00 – 18:00')).toBeOnTheScreen();
    expect(screen.getByText('north gate')).toBeOnTheScreen();
  });

  it('adds an item by hand at the time in its name, and flags the clash', async () => {
    await openTrip();
    await tap('Add to this day');
    await tap(/^Add your own/);
    await tap('Save');
    expect(screen.getByText('Give it a name')).toBeOnTheScreen();
    await type('Name', 'Meet Ana at 3pm');
    await tap('Save');
    expect(shownPlan().at(-1)).toBe('Meet Ana, 15:00');
    expect(screen.getByText('Overlaps Lisbon Cathedral')).toBeOnTheScreen();
  });

  it('adds a sight from the guide by another of its names, with its hours', async () => {
    await openTrip();
    await tap('Add to this day');
    await type(/^Search Lisbon/, 'museu do');
    await setConnected(false);
    await tap('Add Fado Museum');
    expect(screen.getByLabelText(/^Fado Museum, .*Usually closed on this day/)).toBeOnTheScreen();
  });

  it('moves an item to another day', async () => {
    const id = await openTrip();
    await tap(/^Santa Luzia viewpoint, /);
    await tap('Change day');
    await tap(/^Day 3/, 'radio');
    expect(shownPlan()).toHaveLength(3);
    await tap(/^Day 3/, 'tab');
    expect(shownPlan()).toHaveLength(5);
    expect(shownPlan()).toEqual(serverPlan(id, 2));
  });

  it('picks a new day in a sheet above the form, keeping the time and what was typed', async () => {
    const id = await openTrip();
    await tap(/^Santa Luzia viewpoint, /);
    await tap('Edit');
    await type('Name', 'Terrace');
    await tap('Day, Mon 10 May');
    await tap('Wednesday 12 May 2027');
    await tap('Save');
    expect(serverPlan(id, 2)).toContain('Terrace, 11:15');
  });

  it('describes a place to eat, deletes it and undoes that', async () => {
    const id = await openTrip();
    await tap(/^Lunch at/);
    expect(screen.getByText('Vegetarian options')).toBeOnTheScreen();
    await tap('Delete');
    expect(serverPlan(id)).toHaveLength(3);
    await tap('Undo');
    expect(shownPlan()).toEqual(AS_PLANNED);
    expect(serverPlan(id)).toEqual(AS_PLANNED);
  });

  it("asks before the phone's Back discards typed text", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openTrip();
    await tap(/^Lunch at/);
    await tap('Edit');
    await type('Notes', 'ask for the terrace');
    act(() => void listen.mock.lastCall![1]({} as never));
    await wait();
    await tap('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('ask for the terrace');
    await tap('Close');
    await tap('Discard');
    expect(shownPlan()).toEqual(AS_PLANNED);
    expect(phone.api.calls).not.toContain('editPlan');
  });

  it.each([
    [
      'the server refuses it',
      () => (phone.api.failures.editPlan = 'conflict'),
      /^A change wasn't kept/,
    ],
    ['the device is full', () => (phone.isDiskFull = true), /^That couldn't be saved/],
  ])('puts an edit back and says so when %s', async (_, arrange, message) => {
    await openTrip();
    arrange();
    await tap(/^Lunch at/);
    await tap('Delete');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(shownPlan()).toEqual(AS_PLANNED);
  });
});
