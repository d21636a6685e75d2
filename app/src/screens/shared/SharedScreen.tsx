import { getSharedTitle, type SharedContent } from '@daymark/core/sharing/sharedContent';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { TopBar } from '@/components/headers/TopBar';
import { CopyTripButton } from '@/components/sharing/CopyTripButton';
import { SharedHotelView, SharedStayView } from '@/components/sharing/SharedHotelView';
import { SharedTripView } from '@/components/sharing/SharedTripView';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { useExploreAction } from '@/navigation/useExploreAction';
import { useScreenTitle } from '@/navigation/useScreenTitle';
import { useApi } from '@/providers/ServicesProvider';
import { describeError, isRefusal } from '@/services/api/problem';
import { commonWords } from '@/words/common';
import { sharedViewWords } from '@/words/sharing';

const SKELETON_HEIGHTS = [208, 44, 320];

/** The read-only view of a share link. */
export function SharedScreen({ route }: ScreenProps<'Shared'>): ReactNode {
  const { token } = route.params;
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['shared', token],
    queryFn: () => api.getSharedContent({ params: { token } }),
    gcTime: 0,
  });
  // A refetch that finds the link revoked keeps the earlier data, which must no longer be shown.
  const content = isRefusal(error) ? undefined : data;
  useScreenTitle(content && getSharedTitle(content));

  return (
    <Screen
      header={
        <TopBar
          title={content && sharedViewWords.titles[content.targetType]}
          subtitle={content && sharedViewWords.readOnly}
        />
      }
      footer={content && <SharedAction content={content} token={token} />}
    >
      {content?.targetType === 'trip' && <SharedTripView trip={content.trip} />}
      {content?.targetType === 'hotel' && <SharedHotelView hotel={content.hotel} />}
      {content?.targetType === 'stay' && <SharedStayView stay={content.stay} />}
      {!content && <Placeholder error={error} onRetry={() => void refetch()} />}
    </Screen>
  );
}

function SharedAction({ content, token }: { content: SharedContent; token: string }): ReactNode {
  const navigation = useNavigation();
  if (content.targetType === 'trip') return <CopyTripButton token={token} />;
  const hotel = content.targetType === 'hotel' ? content.hotel : content.stay.hotel;
  if (!hotel) return null;
  return (
    <Button
      label={sharedViewWords.seeHotel}
      onPress={() => navigation.navigate('Hotel', { hotelId: hotel.id })}
    />
  );
}

function Placeholder({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const exploreAction = useExploreAction();
  if (isRefusal(error))
    return <EmptyState {...sharedViewWords.unavailable} icon={Link2Off} action={exploreAction} />;
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={commonWords.offline}
        message={sharedViewWords.offlineMessage}
      />
    );
  }
  if (!error) return <Skeleton heights={SKELETON_HEIGHTS} />;
  return (
    <EmptyState
      isError
      icon={CloudOff}
      title={sharedViewWords.notLoaded}
      message={describeError(error)}
      action={{ label: commonWords.retry, onPress: onRetry }}
    />
  );
}
