import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import { RoundButton } from '@/components/buttons/RoundButton';
import { palettes } from '@/lib/theme';
import { ticketWords } from '@/words/tickets';

const ZOOM_STEP = 2;
const MAX_SCALE = 4;

type Props = {
  uri: string;
  label: string;
  onSwipe: (direction: SwipeDirection) => void;
  onError: () => void;
};

/** Zooms by pinch, by double tap, and with buttons for a mouse or a single finger. */
export function ZoomableImage({ uri, label, onSwipe, onError }: Props): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);

  function zoomBy(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  // ResumableZoom calls this on the UI thread, where calling `onSwipe` directly would throw.
  function handleSwipe(direction: SwipeDirection): void {
    'worklet';
    scheduleOnRN(onSwipe, direction);
  }

  return (
    <>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
      >
        <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE} onSwipe={handleSwipe}>
          <Image
            source={{ uri }}
            alt={label}
            accessibilityLabel={label}
            // Decoding at full resolution keeps a zoomed barcode sharp.
            allowDownscaling={false}
            cachePolicy="none"
            contentFit="contain"
            draggable={false}
            // A transparent barcode needs a white background in dark mode too.
            style={{
              ...fitContainer(aspectRatio, containerSize),
              backgroundColor: palettes.light.card,
            }}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={onError}
          />
        </ResumableZoom>
      </View>
      <View className="flex-row justify-center gap-3">
        <RoundButton
          label={ticketWords.zoomOut}
          icon={ZoomOut}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <RoundButton label={ticketWords.zoomIn} icon={ZoomIn} onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </>
  );
}
