import { tripRequestSchema } from '@daymark/core/trips/request';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { App } from '@/App';

import { placeWithId } from '../../dev/app/fakePlaces';
import { queuedTrip, withSamplePlan } from '../../dev/app/sampleTrip';
import { phone } from './phone';

type Name = string | RegExp;

const STEP_MS = 100;

/** Lets time pass in steps, since one timer's render often sets the next timer. */
export async function wait(ms = 2 * STEP_MS) {
  for (let passed = 0; passed < ms; passed += STEP_MS)
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
}

/** Starts the whole app, as from a link. */
export async function launch(path = 'explore') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`daymark://app/${path}`);
  render(<App />);
  await wait();
}

export async function relaunch(path: string) {
  screen.unmount();
  await launch(path);
}

export async function tap(name: Name, role = 'button') {
  // Every control has a label, and finding by it is many times quicker than by role.
  const control = screen.getAllByLabelText(name).findLast(({ props }) => props.role === role);
  if (!control) throw new Error(`Nothing labelled ${name} is a ${role}`);
  fireEvent.press(control);
  await wait();
}

export async function type(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(4 * STEP_MS);
}

/** On iOS the picker has the field's `label`. On Android the button named `buttonName` opens it. */
export async function pickTime(label: string, buttonName: Name, time: string) {
  const date = new Date(`2000-01-01T${time}Z`);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    await tap(buttonName);
    const [dialogProps] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    act(() => void dialogProps.onValueChange!(event, date));
  } else {
    fireEvent(screen.getByLabelText(label), 'valueChange', event, date);
  }
  await wait();
}

export async function setConnected(isConnected: boolean) {
  phone.isConnected = isConnected;
  act(() => phone.connectionListeners.forEach((listener) => listener({ isConnected })));
  await wait();
}

/** Puts a finished trip on the server, for a user who has a session on this phone. */
export function seedTrip(startDate = '2027-05-10', endDate = '2027-05-13', placeId = 'lisbon') {
  const { world } = phone.api;
  const request = tripRequestSchema.parse({ placeId, startDate, endDate, adults: 2 });
  const trip = withSamplePlan(queuedTrip(request, placeWithId(placeId), world.user.id));
  world.trips.set(trip.id, trip);
  world.plansUsed += 1;
  phone.keychain.set(
    'daymark.session',
    JSON.stringify({
      accessToken: world.accessToken,
      refreshToken: world.user.id,
      user: world.user,
    }),
  );
  return trip;
}

/** The rows of the day on show, as "title, time". */
export function shownPlan() {
  return screen
    .getAllByTestId('plan-item')
    .map((row) => String(row.props.accessibilityLabel).split(', ').slice(0, 2).join(', '));
}

export function serverPlan(tripId: string, dayIndex = 0) {
  return phone.api.world.trips
    .get(tripId)!
    .days[dayIndex]!.items.map(({ title, startTime }) => `${title}, ${startTime}`);
}
