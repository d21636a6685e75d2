import type { Place } from '@daymark/core/places/place';
import type { Stop } from '@daymark/core/places/route';
import { joinDetails } from '@daymark/core/wording/grammar';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { FieldError } from '@/components/form/FieldError';
import { AdvisoryNotice } from '@/components/info/AdvisoryNotice';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { IconBadge } from '@/components/views/IconBadge';
import { Poster } from '@/components/views/Poster';
import { addStop, planDraftRoute, toStopFields } from '@/lib/draftStops';
import { describeWhere } from '@/lib/format';
import { getPlaces, getStops } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';

import { NoGuideNotice } from './NoGuideNotice';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { RouteOffer } from './RouteOffer';
import { StopList } from './StopList';
import type { BuilderSectionProps } from './types';

export function DestinationField(props: BuilderSectionProps): ReactNode {
  const { control, draft, onChange } = props;
  const error = useFormState({ control }).errors.place;
  const [searchMode, setSearchMode] = useState<'replace' | 'add' | null>(null);
  const handleReplace = (): void => setSearchMode('replace');
  const handleAdd = (): void => setSearchMode('add');
  const handleClose = (): void => setSearchMode(null);
  const stops = getStops(draft);
  const countryCodes = [...new Set(getPlaces(draft).map(({ country }) => country))];

  function handleChooseRoute(route: Stop[]): void {
    handleClose();
    onChange(toStopFields(route));
  }

  return (
    <>
      <View className="overflow-hidden rounded-poster bg-card">
        {!draft.place && <EmptyDestination onPress={handleReplace} />}
        {draft.place && stops.length === 1 && (
          <SingleDestination place={draft.place} onReplace={handleReplace} onAddStop={handleAdd} />
        )}
        {stops.length > 1 && <StopList {...props} onAddStop={handleAdd} />}
        {error && (
          <View className={draft.place ? 'pt-2.5' : ''}>
            <FieldError message={error.message} />
          </View>
        )}
      </View>
      {countryCodes.map((countryCode) => (
        <AdvisoryNotice key={countryCode} countryCode={countryCode} />
      ))}
      {getPlaces(draft).map(
        (place) => !place.guide && <NoGuideNotice key={place.id} place={place} />,
      )}
      {searchMode === 'replace' && (
        <PlaceSearchSheet
          title={builderWords.whereTo}
          renderRoute={(area) => (
            <RouteOffer
              areaName={area.name}
              route={planDraftRoute(draft, area)}
              onChoose={handleChooseRoute}
            />
          )}
          onChoose={(place) => onChange({ place })}
          onClose={handleClose}
        />
      )}
      {searchMode === 'add' && (
        <PlaceSearchSheet
          title={builderWords.stops.add}
          origin={stops.at(-1)?.place}
          onChoose={(place) => onChange(addStop(draft, place))}
          onClose={handleClose}
        />
      )}
    </>
  );
}

function EmptyDestination({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Tappable
      label={builderWords.whereTo}
      className="flex-row items-center gap-3 rounded-poster px-3.5 py-5"
      onPress={onPress}
    >
      <IconBadge icon={Search} tone="accent" shape="tile" />
      <View className="flex-1">
        <Text variant="title">{builderWords.whereTo}</Text>
        <Text variant="caption" tone="secondary">
          {builderWords.anywhere}
        </Text>
      </View>
    </Tappable>
  );
}

type SingleDestinationProps = { place: Place; onReplace: () => void; onAddStop: () => void };

function SingleDestination({ place, onReplace, onAddStop }: SingleDestinationProps): ReactNode {
  return (
    <View>
      <Tappable
        label={builderWords.changeDestination(place.name)}
        className="rounded-poster"
        onPress={onReplace}
      >
        <Poster
          place={place}
          title={place.name}
          subtitle={joinDetails(describeWhere(place), builderWords.change)}
          className="min-h-[132px]"
        />
      </Tappable>
      <Tappable
        label={builderWords.stops.add}
        className="absolute right-2.5 top-1 min-h-11 justify-center rounded-full"
        onPress={onAddStop}
      >
        <View className="min-h-8 flex-row items-center gap-1 rounded-full bg-card pl-2.5 pr-3">
          <Icon icon={Plus} tone="accent" size={15} />
          <Text variant="control" tone="accent">
            {builderWords.stops.add}
          </Text>
        </View>
      </Tappable>
    </View>
  );
}
