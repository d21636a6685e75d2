import type { TripDetail } from '@daymark/core/trips/trip';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentType, type ReactNode, useState } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { TopBar } from '@/components/headers/TopBar';
import { ShareButton } from '@/components/sharing/ShareButton';
import { TripDetailOptions } from '@/components/trips/TripDetailOptions';
import { DeferredMount } from '@/components/views/DeferredMount';
import { Screen } from '@/components/views/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { Option } from '@/lib/options';
import { describeTrip } from '@/lib/tripSummary';
import { useShowTrips } from '@/navigation/useShowTrips';
import { assistantWords } from '@/words/assistant';
import { bookingWords } from '@/words/bookings';
import { infoWords } from '@/words/info';
import { planWords } from '@/words/plan';
import { tripsWords } from '@/words/trips';

import { AssistantTab } from './AssistantTab';
import { BookingsTab } from './BookingsTab';
import { InfoTab } from './InfoTab';
import { PlanTab } from './PlanTab';
import { useTripParams } from './useTripParams';

export type TripTabProps = { trip: TripDetail };

type TripTab = Option<string> & { Content: ComponentType<TripTabProps> };

/** Each tab fills the space under the header and brings its own scrolling. */
const TABS: [TripTab, ...TripTab[]] = [
  { value: 'plan', label: planWords.tab, Content: PlanTab },
  { value: 'bookings', label: bookingWords.tab, Content: BookingsTab },
  { value: 'info', label: infoWords.tab, Content: InfoTab },
  { value: 'assistant', label: assistantWords.tab, Content: AssistantTab },
];

export function TripTabs({ trip }: TripTabProps): ReactNode {
  const [params, setParams] = useTripParams();
  const summary = describeTrip(trip, useFormat(), useNow());
  const [hasOptionsOpen, setHasOptionsOpen] = useState(false);
  const showTrips = useShowTrips();
  const { value, Content } = TABS.find((tab) => tab.value === params.tab) ?? TABS[0];

  return (
    <Screen
      hasOwnScroll
      header={
        <>
          <TopBar title={trip.title} subtitle={summary}>
            <ShareButton target={{ targetType: 'trip', targetId: trip.id }} title={trip.title} />
            <RoundButton
              label={tripsWords.options(trip.title)}
              icon={Ellipsis}
              onPress={() => setHasOptionsOpen(true)}
            />
          </TopBar>
          {TABS.length > 1 && (
            <SegmentedControl
              isTabs
              label={tripsWords.sections}
              options={TABS}
              value={value}
              onChange={(tab) => setParams({ tab })}
            />
          )}
        </>
      }
    >
      <DeferredMount>
        <Content trip={trip} />
      </DeferredMount>
      {hasOptionsOpen && (
        <TripDetailOptions
          trip={trip}
          onDeleted={showTrips}
          onClose={() => setHasOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
