import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { FieldError } from '@/components/form/FieldError';
import { Text } from '@/components/text/Text';
import { IconBadge } from '@/components/views/IconBadge';
import { Notice } from '@/components/views/Notice';
import { Poster } from '@/components/views/Poster';
import { describeWhere } from '@/lib/format';
import type { TripDraft } from '@/lib/tripDraft';
import { builderWords } from '@/words/builder';
import { dotted } from '@/words/grammar';

import { PlaceSearchSheet } from './PlaceSearchSheet';

type Props = { control: Control<TripDraft> };

export function DestinationField({ control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'place' });
  const [isSearching, setIsSearching] = useState(false);
  const place = field.value;

  return (
    <>
      <View className="rounded-poster bg-card">
        <Tappable
          label={place ? builderWords.changeDestination(place.name) : builderWords.whereTo}
          className="rounded-poster"
          onPress={() => setIsSearching(true)}
        >
          {place ? (
            <Poster
              place={place}
              title={place.name}
              subtitle={dotted(describeWhere(place), builderWords.change)}
              className="min-h-[132px]"
            />
          ) : (
            <View className="flex-row items-center gap-3 px-3.5 py-5">
              <IconBadge icon={Search} tone="accent" shape="tile" />
              <View className="flex-1">
                <Text variant="title">{builderWords.whereTo}</Text>
                <Text variant="caption" tone="secondary">
                  {builderWords.anywhere}
                </Text>
              </View>
            </View>
          )}
        </Tappable>
        {fieldState.error && (
          <View className={place ? 'pt-2.5' : ''}>
            <FieldError message={fieldState.error.message} />
          </View>
        )}
      </View>
      {place && !place.guide && <Notice message={builderWords.outlineOnly(place.name)} />}
      {isSearching && (
        <PlaceSearchSheet
          title={builderWords.whereTo}
          onChoose={field.onChange}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
