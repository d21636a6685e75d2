import { countPicks } from '@daymark/core/trips/picks';
import type { TripDetail } from '@daymark/core/trips/trip';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { type ReactNode, useState } from 'react';

import { RegenerateSheet } from '@/components/builder/RegenerateSheet';
import { PickerLinkRow } from '@/components/picks/PickerLinkRow';
import { TripPicker } from '@/components/picks/TripPicker';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { regenerateWords } from '@/words/builder';

import { TripOptionsSheet } from './TripOptionsSheet';

type Props = { trip: TripDetail; onDeleted: () => void; onClose: () => void };

/** The options of an open trip: those of any trip, and the two that replan it. */
export function TripDetailOptions({ trip, onDeleted, onClose }: Props): ReactNode {
  const [sheet, setSheet] = useState<'options' | 'picker' | 'regenerate'>('options');
  if (sheet === 'picker') return <TripPicker trip={trip} onClose={onClose} />;
  if (sheet === 'regenerate') return <RegenerateSheet trip={trip} onClose={onClose} />;
  return (
    <TripOptionsSheet trip={trip} onDeleted={onDeleted} onClose={onClose}>
      <RowGroup>
        <PickerLinkRow pickCount={countPicks(trip)} onAllowed={() => setSheet('picker')} />
        <LinkRow
          label={regenerateWords.label}
          icon={Shuffle}
          onPress={() => setSheet('regenerate')}
        />
      </RowGroup>
    </TripOptionsSheet>
  );
}
