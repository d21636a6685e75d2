import type { Hotel } from '@daymark/core/hotels/hotel';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Chip } from '@/components/views/Chip';
import { hotelDetailWords as words, hotelWords } from '@/words/hotels';

import { HotelPhoto } from './HotelPhoto';

type Props = { hotel: Hotel };

export function PhotoCarousel({ hotel: { photos, photoId, isSandbox } }: Props): ReactNode {
  const list = useRef<FlatList>(null);
  const isMotionReduced = useReducedMotion();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [index, setIndex] = useState(0);

  function handleStep(step: number): void {
    const nextIndex = (index + step + photos.length) % photos.length;
    list.current?.scrollToOffset({ offset: nextIndex * width, animated: !isMotionReduced });
  }

  return (
    <View
      className="aspect-[3/2] overflow-hidden rounded-poster bg-fill"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {photos.length > 1 && width > 0 ? (
        <>
          <FlatList
            ref={list}
            horizontal
            pagingEnabled
            tabIndex={0}
            data={photos}
            showsHorizontalScrollIndicator={false}
            getItemLayout={(_data, itemIndex) => ({
              index: itemIndex,
              length: width,
              offset: itemIndex * width,
            })}
            renderItem={({ item }) => (
              <View style={{ width, height }}>
                <HotelPhoto photoId={item.id} caption={item.caption} className="flex-1" />
              </View>
            )}
            onScroll={({ nativeEvent }) =>
              setIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
          />
          <View className="absolute bottom-1.5 right-1.5 flex-row items-center">
            <SmallRoundButton
              label={words.previousPhoto}
              icon={ChevronLeft}
              onPress={() => handleStep(-1)}
            />
            <Chip tone="onPoster" label={words.photoIndex(index + 1, photos.length)} />
            <SmallRoundButton
              label={words.nextPhoto}
              icon={ChevronRight}
              onPress={() => handleStep(1)}
            />
          </View>
        </>
      ) : (
        <HotelPhoto photoId={photoId} className="flex-1" />
      )}
      {isSandbox && (
        <View className="absolute left-3 top-3">
          <Chip tone="onPoster" label={hotelWords.sandbox} />
        </View>
      )}
    </View>
  );
}
