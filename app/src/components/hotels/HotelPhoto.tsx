import { getHotelPhotoPath } from '@daymark/core/hotels/hotel';
import { Image } from 'expo-image';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/views/Icon';
import { getServerUrl } from '@/services/api/serverUrl';

type Props = { photoId: string | null; caption?: string; className: string };

/** The icon behind the image shows while it loads, offline, and if there is no photo. */
export function HotelPhoto({ photoId, caption = '', className }: Props): ReactNode {
  return (
    <View className={`items-center justify-center overflow-hidden bg-fill ${className}`}>
      <Icon icon={BedDouble} tone="secondary" size={24} />
      {photoId !== null && (
        <Image
          source={{ uri: getServerUrl() + getHotelPhotoPath(photoId) }}
          alt={caption}
          accessibilityLabel={caption}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
