import Archive from 'lucide-react-native/icons/archive';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { TextButton } from '@/components/buttons/TextButton';
import { StaysRow } from '@/components/checkout/StaysRow';
import { PageTitle } from '@/components/headers/PageTitle';
import { SectionHeading } from '@/components/text/SectionHeading';
import { TripCard } from '@/components/trips/TripCard';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { DeferredMount } from '@/components/views/DeferredMount';
import { EmptyState } from '@/components/views/EmptyState';
import { Screen, useContentStyle } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import { tripsWords } from '@/words/trips';

import { useTrips } from './useTrips';

const CARD_HEIGHTS = [176, 176];

/** Cards are tall and costly to mount, so the defaults render too many at once. */
const VIRTUALIZATION = { initialNumToRender: 5, maxToRenderPerBatch: 3, windowSize: 7 };

export function TripsScreen(): ReactNode {
  const {
    sections,
    hiddenArchivedCount,
    now,
    isLoading,
    error,
    handleRefresh,
    handleOpen,
    handlePlan,
    handleShowArchived,
  } = useTrips();
  const contentStyle = useContentStyle();
  const { empty } = tripsWords;

  return (
    <Screen hasOwnScroll>
      <DeferredMount>
        <SectionList
          {...VIRTUALIZATION}
          sections={sections}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            <View className="gap-3">
              <PageTitle title={tripsWords.title} subtitle={tripsWords.subtitle}>
                <RoundButton
                  label={tripsWords.newTrip}
                  icon={Plus}
                  isPrimary
                  onPress={handlePlan}
                />
              </PageTitle>
              <ConnectionNotice
                offlineAdvice={tripsWords.offlineAdvice}
                error={error}
                onRetry={handleRefresh}
              />
              <StaysRow />
            </View>
          }
          ListEmptyComponent={
            isLoading ? (
              <Skeleton heights={CARD_HEIGHTS} />
            ) : error ? null : (
              <EmptyState
                {...empty}
                icon={Luggage}
                action={{ label: empty.action, onPress: handlePlan }}
              />
            )
          }
          ListFooterComponent={
            hiddenArchivedCount > 0 ? (
              <TextButton
                label={tripsWords.showArchived(hiddenArchivedCount)}
                icon={Archive}
                onPress={handleShowArchived}
              />
            ) : null
          }
          renderSectionHeader={({ section }) => <SectionHeading>{section.title}</SectionHeading>}
          renderItem={({ item }) => <TripCard trip={item} now={now} onOpen={handleOpen} />}
        />
      </DeferredMount>
    </Screen>
  );
}
