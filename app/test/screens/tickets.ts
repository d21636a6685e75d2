import { screen } from '@testing-library/react-native';
import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { launch, relaunch, seedTrip, setConnected, tap } from '../driver';
import { phone } from '../phone';
import {
  createBytes,
  createPickedFile,
  deleteStoredFiles,
  listStoredFiles,
  seedAttachment,
  seedBooking,
} from '../ticketFixtures';

async function openTicketField() {
  const trip = seedTrip();
  seedBooking(trip);
  await launch(`trips/${trip.id}?tab=bookings`);
  await tap(/^Lisbon → London/);
}

async function openViewer(format: 'png' | 'pdf') {
  const trip = seedTrip();
  await seedAttachment(seedBooking(trip), format);
  await launch(`trips/${trip.id}?tab=bookings`);
  await tap(/^Open ticket/);
}

describe('Tickets', () => {
  beforeEach(() => {
    deleteStoredFiles();
    phone.api.world.user.tier = 'free';
  });

  it("are copied to the app's storage when attached offline", async () => {
    const { name, uri } = createPickedFile('pass.png', createBytes('png'));
    const assets = [{ fileName: name, uri, width: 1170, height: 2532 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    await openTicketField();
    await setConnected(false);
    await tap('Choose photo');
    expect(screen.getByText('On this device, not backed up yet')).toBeOnTheScreen();
    expect(listStoredFiles()).toHaveLength(1);
  });

  it('point to Settings when the camera permission is denied', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
    await openTicketField();
    await tap('Take photo');
    expect(screen.getByText('Allow photo access in Settings')).toBeOnTheScreen();
  });

  it('F10: open offline after a restart with an expired token', async () => {
    const trip = seedTrip();
    await seedAttachment(seedBooking(trip));
    await launch('trips');
    await setConnected(false);
    phone.api.world.accessToken = randomUUID();

    await relaunch(`trips/${trip.id}?tab=bookings`);
    await tap(/^Open ticket/);
    expect(screen.getByLabelText('ticket.png').props.source).toEqual([
      { uri: listStoredFiles()[0]!.uri },
    ]);
  });

  it("F5: stay cached on the trip's last evening at the destination", async () => {
    jest.setSystemTime(new Date('2027-10-13T03:00Z'));
    const trip = seedTrip('2027-10-10', '2027-10-12');
    trip.timeZone = 'America/Mexico_City';
    trip.places = trip.places.map((place) => ({ ...place, timeZone: trip.timeZone }));
    await seedAttachment(seedBooking(trip));
    await launch('trips');
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
    expect(screen.getByText('Saved offline')).toBeOnTheScreen();
    expect(listStoredFiles()).toHaveLength(1);
  });

  it('are shown at full brightness until the viewer closes', async () => {
    await openViewer('png');
    expect(setBrightnessAsync).toHaveBeenLastCalledWith(1);
    jest.mocked(restoreSystemBrightnessAsync).mockClear();
    await tap('Close');
    if (Platform.OS === 'ios') expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.4);
    else expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
  });

  it("open a PDF's local file in the platform's viewer", async () => {
    await openViewer('pdf');
    if (Platform.OS === 'ios') {
      expect(screen.getByLabelText('ticket.pdf').props.source).toEqual({
        uri: listStoredFiles()[0]!.uri,
      });
    } else {
      await tap('Open PDF');
      expect(startActivityAsync).toHaveBeenCalledWith(
        'android.intent.action.VIEW',
        expect.objectContaining({ type: 'application/pdf', flags: 1 }),
      );
    }
  });
});
