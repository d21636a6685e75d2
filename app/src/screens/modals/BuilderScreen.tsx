import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { BookingDatesNotice } from '@/components/builder/BookingDatesNotice';
import { BookingsRow } from '@/components/builder/BookingsRow';
import { DatesFields } from '@/components/builder/DatesFields';
import { DestinationField } from '@/components/builder/DestinationField';
import { ErrorSummary } from '@/components/builder/ErrorSummary';
import { LogisticsRow } from '@/components/builder/LogisticsRow';
import { PartyFields } from '@/components/builder/PartyFields';
import { PicksRow } from '@/components/builder/PicksRow';
import { PicksTierNotice } from '@/components/builder/PicksTierNotice';
import { PreferencesRow } from '@/components/builder/PreferencesRow';
import { QuotaChip } from '@/components/builder/QuotaChip';
import { QuotaNotice } from '@/components/builder/QuotaNotice';
import { SuggestedDatesCard } from '@/components/builder/SuggestedDatesCard';
import { Button } from '@/components/buttons/Button';
import { PageTitle } from '@/components/headers/PageTitle';
import { TopBar } from '@/components/headers/TopBar';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { RowGroup } from '@/components/views/RowGroup';
import { Screen } from '@/components/views/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { builderWords } from '@/words/builder';

import { useBuilder } from './useBuilder';

export function BuilderScreen(): ReactNode {
  const { section, today, error, isBuilding, handleBuild } = useBuilder();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={
        <TopBar isClose>
          <QuotaChip />
        </TopBar>
      }
      isFooterTall
      footer={
        <>
          <ErrorSummary {...section} />
          <BookingDatesNotice {...section} />
          <QuotaNotice />
          <PicksTierNotice {...section} />
          <ConnectionNotice offlineAdvice={builderWords.offlineAdvice} error={error} />
          <Button
            label={builderWords.build}
            icon={Sparkles}
            isBusy={isBuilding}
            isDisabled={!isOnline}
            onPress={handleBuild}
          />
        </>
      }
    >
      <PageTitle title={builderWords.title} subtitle={builderWords.subtitle} />
      <DestinationField {...section} />
      <DatesFields {...section} today={today} />
      {section.draft.timing === 'flexible' && <SuggestedDatesCard {...section} />}
      <PartyFields {...section} />
      <RowGroup>
        <PicksRow {...section} />
        <BookingsRow {...section} />
        <PreferencesRow {...section} />
        <LogisticsRow {...section} />
      </RowGroup>
    </Screen>
  );
}
