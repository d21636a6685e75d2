import type { ShareTarget } from '@daymark/core/sharing/shareLink';
import { screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { linking } from '@/navigation/linking';

import { sampleHotel } from '../../../dev/app/sampleHotels';
import { launch, seedTrip, shownPlan, tap } from '../driver';
import { phone } from '../phone';

const getApi = () => phone.api.connect(phone.api.world.accessToken);
const createLink = (body: ShareTarget) => getApi().createShareLink({ body });

function seedMemberTrip() {
  phone.api.world.user = { ...phone.api.world.user, tier: 'free' };
  return seedTrip();
}

describe('Sharing', () => {
  it("passes a trip's link to the phone's share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launch(`trips/${seedMemberTrip().id}?tab=bookings`);
    await tap('Share');
    await tap('Share link');
    const { links } = await getApi().listShareLinks({});
    expect(share.mock.lastCall?.[0]).toHaveProperty(
      Platform.OS === 'ios' ? 'url' : 'message',
      links[0]!.url,
    );
  });

  it('revokes a link from Account', async () => {
    await createLink({ targetType: 'trip', targetId: seedMemberTrip().id });
    await launch('account');
    await tap('Shared links');
    await tap('Stop sharing Lisbon');
    expect(screen.getByText('Nothing is shared')).toBeOnTheScreen();
    expect(await getApi().listShareLinks({})).toEqual({ links: [] });
  });

  it('offers the printable plan as a PDF', async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///plan.pdf', numberOfPages: 1 });
    seedMemberTrip();
    await launch('trips');
    await tap('Options for Lisbon');
    await tap(/^Print or save/);
    expect(shareAsync).toHaveBeenLastCalledWith(
      'file:///plan.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });
});

describe('Shared view', () => {
  it.each(['/shared/abc', 'shared/abc'])('is the route of the link path %s', (path) => {
    const state = linking.getStateFromPath?.(path, linking.config);
    expect(state?.routes.at(-1)).toMatchObject({ name: 'Shared', params: { token: 'abc' } });
  });

  it('copies a trip and opens the copy', async () => {
    const { token } = await createLink({ targetType: 'trip', targetId: seedMemberTrip().id });
    await launch(`shared/${token}`);
    expect(screen.getByText('Day 1 · Alfama and the castle')).toBeOnTheScreen();
    await tap('Copy to my trips');
    expect(phone.api.world.trips.size).toBe(2);
    expect(shownPlan()).toHaveLength(4);
  });

  it('shows a hotel', async () => {
    const { token } = await createLink({ targetType: 'hotel', targetId: sampleHotel.id });
    await launch(`shared/${token}`);
    expect(screen.getByText(sampleHotel.name)).toBeOnTheScreen();
  });

  it('says that a revoked link is no longer available', async () => {
    const { id, token } = await createLink({ targetType: 'hotel', targetId: sampleHotel.id });
    await getApi().revokeShareLink({ params: { id } });
    await launch(`shared/${token}`);
    expect(screen.getByText('Link no longer available')).toBeOnTheScreen();
  });
});
