import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { TopBar } from '@/components/headers/TopBar';
import { BuildFailure } from '@/components/trips/BuildFailure';
import { BuildProgress } from '@/components/trips/BuildProgress';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import type { ScreenProps } from '@/navigation/routes';
import { useShowTrips } from '@/navigation/useShowTrips';
import { describeError } from '@/services/api/problem';
import { commonWords } from '@/words/common';
import { tripsWords } from '@/words/trips';

import { TripTabs } from './TripTabs';
import { type TripView, useTripView } from './useTripView';

const PLAN_HEIGHTS = [52, 420];

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactNode {
  const view = useTripView(route.params.tripId);
  if (view.kind === 'ready') return <TripTabs trip={view.trip} />;
  return (
    <Screen header={<TopBar title={view.kind === 'failed' ? view.trip.title : undefined} />}>
      <WithoutPlan view={view} />
    </Screen>
  );
}

function WithoutPlan({ view }: { view: TripView }): ReactNode {
  const showTrips = useShowTrips();
  switch (view.kind) {
    case 'building':
      return <BuildProgress place={view.place} title={view.title} stage={view.stage} />;
    case 'failed':
      return <BuildFailure trip={view.trip} />;
    case 'missing':
      return (
        <EmptyState
          {...tripsWords.missing}
          icon={SearchX}
          action={{ label: tripsWords.missing.action, onPress: () => showTrips() }}
        />
      );
    case 'offline':
      return (
        <EmptyState icon={WifiOff} title={commonWords.offline} message={tripsWords.notOnDevice} />
      );
    case 'unloadable':
      return (
        <EmptyState
          isError
          icon={CloudOff}
          title={tripsWords.notLoaded}
          message={describeError(view.error)}
          action={{ label: commonWords.retry, onPress: view.onRetry }}
        />
      );
    default:
      return <Skeleton heights={PLAN_HEIGHTS} />;
  }
}
