import { type Amenity, AMENITY_NAMES } from '@daymark/core/hotels/amenities';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Martini from 'lucide-react-native/icons/martini';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Icon } from '@/components/views/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { hotelDetailWords } from '@/words/hotels';

const ICONS: Record<Amenity, LucideIcon> = {
  wifi: Wifi,
  'air-conditioning': Snowflake,
  pool: WavesLadder,
  gym: Dumbbell,
  spa: Flower2,
  restaurant: Utensils,
  bar: Martini,
  parking: SquareParking,
  kitchen: CookingPot,
  laundry: WashingMachine,
  pets: PawPrint,
  'step-free': Accessibility,
};

type Props = { amenities: Amenity[] };

export function HotelAmenities({ amenities }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  if (amenities.length === 0) return null;
  return (
    <>
      <SectionHeading>{hotelDetailWords.amenities}</SectionHeading>
      <Card className="flex-row flex-wrap gap-y-3">
        {amenities.map((amenity) => (
          <View
            key={amenity}
            className={`flex-row items-center gap-2 pr-2 ${isLargeText ? 'w-full' : 'w-1/2'}`}
          >
            <Icon icon={ICONS[amenity]} tone="accent" size={18} />
            <Text variant="subtitle" className="shrink">
              {AMENITY_NAMES[amenity]}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
