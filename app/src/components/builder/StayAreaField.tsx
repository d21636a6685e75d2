import type { Place } from '@daymark/core/places/place';
import { joinDetails } from '@daymark/core/wording/grammar';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { RowGroup } from '@/components/views/RowGroup';
import { Skeleton } from '@/components/views/Skeleton';
import { usePlace } from '@/hooks/usePlace';
import { layout } from '@/lib/theme';
import type { TripDraft } from '@/lib/tripDraft';
import { logisticsWords as words } from '@/words/preferences';

const ROW_HEIGHT = [layout.rowHeight];

type Props = {
  place: Place;
  stayAreas: TripDraft['stayAreas'];
  onChange: (stayAreas: TripDraft['stayAreas']) => void;
};

export function StayAreaField({ place, stayAreas, onChange }: Props): ReactNode {
  const { data, isLoading, error, refetch } = usePlace(place.id);
  if (isLoading) return <Skeleton heights={ROW_HEIGHT} />;
  if (!data) {
    return (
      <ConnectionNotice
        offlineAdvice={words.stayOfflineAdvice}
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }
  const areas = [...data.areas].sort(
    (left, right) => Number(right.isGoodBase) - Number(left.isGoodBase),
  );

  function handleChange(areaId: string | null): void {
    const otherAreas = stayAreas.filter(({ placeId }) => placeId !== place.id);
    const area = areas.find(({ id }) => id === areaId);
    onChange(
      area ? [...otherAreas, { placeId: place.id, id: area.id, name: area.name }] : otherAreas,
    );
  }

  return (
    <RowGroup>
      <ChoiceField
        label={words.stayIn(place.name)}
        icon={BedDouble}
        value={stayAreas.find(({ placeId }) => placeId === place.id)?.id ?? null}
        options={[
          { value: null, label: words.notSure },
          ...areas.map(({ id, name, about, isGoodBase }) => ({
            value: id,
            label: name,
            detail: joinDetails(isGoodBase && words.goodBase, about),
          })),
        ]}
        onChange={handleChange}
      />
    </RowGroup>
  );
}
