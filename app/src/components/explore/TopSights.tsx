import type { Sight } from '@daymark/core/places/venue';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SightRow } from '@/components/venues/SightRow';
import { VenueSheet } from '@/components/venues/VenueSheet';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Icon } from '@/components/views/Icon';
import { RowGroup } from '@/components/views/RowGroup';
import { Skeleton } from '@/components/views/Skeleton';
import { useSights } from '@/hooks/useSights';
import { destinationWords } from '@/words/explore';

const SIGHT_COUNT = 6;
const SKELETON_HEIGHTS = [62, 62, 62];

type Props = { placeId: string };

export function TopSights({ placeId }: Props): ReactNode {
  const { data: sights, error, isFetching, refetch } = useSights(placeId);
  const [openSight, setOpenSight] = useState<Sight | null>(null);

  if (!sights && isFetching) return <Skeleton heights={SKELETON_HEIGHTS} />;
  if (!sights) {
    return (
      <ConnectionNotice
        offlineAdvice={destinationWords.sightsOfflineAdvice}
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {sights.slice(0, SIGHT_COUNT).map((sight) => (
          <SightRow key={sight.id} sight={sight} onPress={() => setOpenSight(sight)}>
            <View className="pr-1.5">
              <Icon icon={ChevronRight} tone="secondary" size={16} />
            </View>
          </SightRow>
        ))}
      </RowGroup>
      {openSight && <VenueSheet venue={openSight} onClose={() => setOpenSight(null)} />}
    </>
  );
}
