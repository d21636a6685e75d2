import type { Hotel } from '@daymark/core/hotels/hotel';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Chip } from '@/components/views/Chip';
import { hotelDetailWords, hotelWords } from '@/words/hotels';

import { HotelPhoto } from './HotelPhoto';

const SWIPE_THRESHOLD = 10;
const FILL = { width: '100%', height: '100%' } as const;

type Props = { hotel: Hotel };

export function PhotoCarousel({ hotel: { photos, photoId, isSandbox } }: Props): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);

  return (
    <View className="aspect-[3/2] overflow-hidden rounded-poster bg-fill">
      {photos.length > 1 ? (
        <>
          <Carousel
            ref={carousel}
            loop
            data={photos}
            style={FILL}
            renderWindowSize={3}
            renderItem={({ item }) => (
              <HotelPhoto photoId={item.id} caption={item.caption} className="flex-1" />
            )}
            onConfigurePanGesture={allowVerticalScroll}
            onSnapToItem={setIndex}
          />
          <View className="absolute bottom-1.5 right-1.5 flex-row items-center">
            <SmallRoundButton
              label={hotelDetailWords.previousPhoto}
              icon={ChevronLeft}
              onPress={() => carousel.current?.prev()}
            />
            <Chip tone="onPoster" label={hotelDetailWords.photoIndex(index + 1, photos.length)} />
            <SmallRoundButton
              label={hotelDetailWords.nextPhoto}
              icon={ChevronRight}
              onPress={() => carousel.current?.next()}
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

function allowVerticalScroll(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.config.touchAction = 'pan-y';
}
