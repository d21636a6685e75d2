import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { sampleCountry } from '../../../dev/app/sampleInfo';
import { launch, setConnected, tap, type } from '../driver';
import { phone } from '../phone';

describe('Explore', () => {
  it("leads with this month's best, and needs no server", async () => {
    await launch();
    expect(screen.getByText('At their best in May')).toBeOnTheScreen();
    expect(screen.getByText('Portugal · 22° · Hills, tiles and river light')).toBeOnTheScreen();
    expect(phone.api.calls).toEqual([]);
  });

  it('filters by category and region, and offers a way out of no matches', async () => {
    await launch();
    await tap('Beach', 'checkbox');
    expect(screen.queryByText('Kyoto')).toBeNull();
    await tap('All regions');
    await tap('Asia', 'radio');
    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
    await tap('Show everywhere');
    expect(screen.getByText('Kyoto')).toBeOnTheScreen();
  });

  it('searches the highlights of the bundled guides while offline', async () => {
    await launch();
    await setConnected(false);
    await tap('Search');
    await type('Search places and sights', 'fado');
    expect(screen.getByText('Lisbon')).toBeOnTheScreen();
    expect(screen.queryByText('Kyoto')).toBeNull();
  });

  it('opens the builder for a search result that has no guide', async () => {
    await launch();
    await tap('Search');
    await type('Search places and sights', 'tomar');
    await tap(/^Tomar/);
    expect(screen.getByLabelText('Build my trip')).toBeOnTheScreen();
  });
});

describe('Help me choose', () => {
  it('leads from a mood to a short guide', async () => {
    await launch();
    await tap('Help me choose');
    await type('What kind of trip are you after?', 'old libraries');
    await tap('Suggest places');
    await tap(/^Coimbra, Portugal, Students in black capes/);
    expect(screen.getByText('The Joanina Library')).toBeOnTheScreen();
  });

  it('answers a mood sent offline once the connection is back', async () => {
    await launch('choose');
    await setConnected(false);
    await tap('Romantic, but not Paris or Venice');
    expect(screen.getByText(/Suggestions need a connection/)).toBeOnTheScreen();
    await setConnected(true);
    expect(screen.getByText('3 places for you')).toBeOnTheScreen();
  });
});

describe('Destination', () => {
  it('shows the guide, and says who wrote it', async () => {
    await launch();
    await tap('Lisbon, Portugal');
    for (const text of ['3–5 nights', 'Apr–Jun, Sep', 'Fado after dark in Alfama', /model-written/])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(
      screen.getByLabelText('May, high 22°, low 14°, 7 days with rain, one of the best months'),
    ).toBeOnTheScreen();
  });

  it("opens a sight, whose Directions go to the phone's own maps", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launch('explore/lisbon');
    await tap(/^Fado Museum/);
    for (const text of ['Mon', 'Closed', 'Tue – Sun', '10:00 – 18:00'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    await tap('Directions');
    expect(openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(Platform.OS === 'ios' ? /apple.*38\.7111/ : /google.*38\.7111/),
    );
  });

  it('explains a link to a place with no guide', async () => {
    await launch('explore/atlantis');
    await tap('Explore');
    expect(screen.getByText('Where to next?')).toBeOnTheScreen();
  });
});

describe('An advisory against travel', () => {
  const { advisory } = sampleCountry('PT').facts!;
  const originalScore = advisory.score;

  beforeEach(() => {
    advisory.score = 3;
  });

  afterEach(() => {
    advisory.score = originalScore;
  });

  it('is shown on Destination with its date and source', async () => {
    await launch('explore/lisbon');
    for (const text of ['Go only if you must', /February 2026/, 'Sample ministry'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('is shown in the builder', async () => {
    await launch();
    await tap('Search');
    await type('Search places and sights', 'tomar');
    await tap(/^Tomar/);
    expect(screen.getByText('Go only if you must')).toBeOnTheScreen();
  });
});
