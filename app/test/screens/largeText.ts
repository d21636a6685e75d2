import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { launch, seedTrip } from '../driver';
import { setFontScale } from '../phone';

const isInScrollView = (label: string | RegExp) =>
  screen.UNSAFE_getAllByType(ScrollView).some((view) => within(view).queryByLabelText(label));

describe.each([
  { fontScale: 1, shouldScroll: false },
  { fontScale: 2, shouldScroll: true },
])('At a font scale of $fontScale', ({ fontScale, shouldScroll }) => {
  const behaviour = shouldScroll ? 'scrolls with the content' : 'is pinned';

  beforeEach(() => setFontScale(fontScale));

  it(`the builder's footer ${behaviour}`, async () => {
    await launch('plan');
    expect(screen.getByLabelText('Build my trip')).toBeOnTheScreen();
    expect(isInScrollView('Build my trip')).toBe(shouldScroll);
  });

  it(`the Next card ${behaviour}`, async () => {
    await launch(`trips/${seedTrip('2027-04-30', '2027-05-03').id}`);
    expect(screen.getByLabelText(/^Next, /)).toBeOnTheScreen();
    expect(isInScrollView(/^Next, /)).toBe(shouldScroll);
  });
});
