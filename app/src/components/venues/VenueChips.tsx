import type { Venue } from '@daymark/core/places/venue';
import Baby from 'lucide-react-native/icons/baby';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import Mountain from 'lucide-react-native/icons/mountain';
import Sun from 'lucide-react-native/icons/sun';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/views/Chip';
import { formatDuration } from '@/lib/format';
import { venueWords } from '@/words/venue';

type Props = { venue: Venue };

export function VenueChips({ venue }: Props): ReactNode {
  const price = venueWords.prices[venue.price];
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {venue.bookAhead !== 'no' && (
        <Chip icon={Ticket} tone="meal" label={venueWords.bookAhead[venue.bookAhead]} />
      )}
      {price && <Chip icon={Wallet} label={price} />}
      {venue.kind === 'sight' ? (
        <>
          <Chip icon={Hourglass} label={formatDuration(venue.minutes)} />
          {venue.bestTime && <Chip icon={Sun} label={venueWords.bestTimes[venue.bestTime]} />}
          {venue.effort === 'hard' && <Chip icon={Mountain} label={venueWords.strenuous} />}
        </>
      ) : (
        venue.diets.map((diet) => <Chip key={diet} icon={Leaf} label={venueWords.diets[diet]} />)
      )}
      {venue.children === 'great' && <Chip icon={Baby} label={venueWords.goodWithChildren} />}
    </View>
  );
}
