import type { Point } from '@daymark/core/geo/point';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { openDirections } from '@/services/directions';
import { venueWords } from '@/words/venue';

type Props = { to: Point | string };

export function DirectionsButton({ to }: Props): ReactNode {
  return (
    <Button
      label={venueWords.directions}
      icon={Navigation}
      look="secondary"
      onPress={() => openDirections(to)}
    />
  );
}
