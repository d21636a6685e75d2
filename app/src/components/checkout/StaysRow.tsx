import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { usePhoneDate } from '@/hooks/useNow';
import { stayWords } from '@/words/checkout';

import { isUpcomingStay, useBookedStays } from './useBookedStays';

/** The link to Your stays. Renders nothing until the user has booked one. */
export function StaysRow(): ReactNode {
  const navigation = useNavigation();
  const today = usePhoneDate();
  const { data: stays = [] } = useBookedStays();
  if (stays.length === 0) return null;
  const upcomingCount = stays.filter((stay) => isUpcomingStay(stay, today)).length;
  return (
    <RowGroup>
      <LinkRow
        icon={BedDouble}
        label={stayWords.listTitle}
        value={upcomingCount > 0 ? stayWords.upcomingCount(upcomingCount) : undefined}
        onPress={() => navigation.navigate('Stays')}
      />
    </RowGroup>
  );
}
