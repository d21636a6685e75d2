import type { Sight } from '@daymark/core/places/venue';
import { type Day, everyItem } from '@daymark/core/plan/day';
import { itemForSight } from '@daymark/core/plan/sightItem';
import { weekdayOf } from '@daymark/core/time/dates';
import type { TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { SearchBox } from '@/components/form/SearchBox';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetList } from '@/components/sheets/SheetList';
import { SightRow } from '@/components/venues/SightRow';
import { VenueSheet } from '@/components/venues/VenueSheet';
import { Chip } from '@/components/views/Chip';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { IconBadge } from '@/components/views/IconBadge';
import { Notice } from '@/components/views/Notice';
import { ResultRow } from '@/components/views/ResultRow';
import { RowGroup } from '@/components/views/RowGroup';
import { Skeleton } from '@/components/views/Skeleton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PlanEditor } from '@/hooks/usePlanEditor';
import { useSights } from '@/hooks/useSights';
import { weekdayName } from '@/lib/format';
import { matchesSight } from '@/lib/search';
import { planWords } from '@/words/plan';

const ROW_HEIGHTS = [62, 62, 62, 62];

type Props = {
  trip: TripDetail;
  day: Day;
  editor: PlanEditor;
  onAddOwn: (name: string) => void;
  onClose: () => void;
};

export function AddItemSheet({ trip, day, editor, onAddOwn, onClose }: Props): ReactNode {
  const [openSight, setOpenSight] = useState<Sight | null>(null);
  const title = planWords.add.title(weekdayName(weekdayOf(day.date)));

  function handleAdd(sight: Sight): void {
    onClose();
    editor.add(itemForSight(randomUUID(), sight, day), { venue: sight });
  }

  return (
    <>
      <Sheet title={title} isTall onClose={onClose}>
        <Candidates
          trip={trip}
          day={day}
          onAddOwn={onAddOwn}
          onAdd={handleAdd}
          onOpen={setOpenSight}
        />
      </Sheet>
      {openSight && (
        <VenueSheet venue={openSight} date={day.date} onClose={() => setOpenSight(null)}>
          <Button label={title} icon={Plus} onPress={() => handleAdd(openSight)} />
        </VenueSheet>
      )}
    </>
  );
}

type CandidatesProps = Pick<Props, 'trip' | 'day' | 'onAddOwn'> & {
  onAdd: (sight: Sight) => void;
  onOpen: (sight: Sight) => void;
};

function Candidates({ trip, day, onAddOwn, onAdd, onOpen }: CandidatesProps): ReactNode {
  const { data, isLoading, error, refetch } = useSights(day.placeId);
  const [text, setText] = useState('');
  const words = planWords.add;
  const name = text.trim();
  const planned = new Set(everyItem(trip).map(({ sightId }) => sightId));
  const sights = (data ?? [])
    .filter((sight) => matchesSight(name, sight))
    .sort((one, other) => Number(planned.has(one.id)) - Number(planned.has(other.id)));

  return (
    <>
      <SearchBox label={words.search(day.placeName)} value={text} onChange={setText} />
      <SheetList
        items={sights}
        header={
          <>
            <RowGroup>
              <ResultRow
                title={name ? words.ownNamed(name) : words.own}
                detail={words.ownDetail}
                emblem={{ icon: Pencil, tone: 'rest' }}
                onPress={() => onAddOwn(name)}
              />
            </RowGroup>
            {!data && (
              <ConnectionNotice
                offlineAdvice={words.offlineAdvice}
                error={error}
                onRetry={() => void refetch()}
              />
            )}
            {data?.length === 0 && <Notice message={words.noGuide(day.placeName)} />}
            {isLoading && <Skeleton heights={ROW_HEIGHTS} />}
          </>
        }
        renderRow={(sight) => (
          <SightRow sight={sight} date={day.date} onPress={() => onOpen(sight)}>
            {planned.has(sight.id) ? (
              <PlannedMark />
            ) : (
              <SmallRoundButton
                label={words.sight(sight.name)}
                icon={Plus}
                onPress={() => onAdd(sight)}
              />
            )}
          </SightRow>
        )}
      />
    </>
  );
}

function PlannedMark(): ReactNode {
  const isLargeText = useIsLargeText();
  const label = planWords.add.planned;
  if (!isLargeText) return <Chip icon={Check} tone="rest" label={label} />;
  return (
    <View accessible role="img" aria-label={label} className="px-1.5">
      <IconBadge icon={Check} tone="rest" />
    </View>
  );
}
