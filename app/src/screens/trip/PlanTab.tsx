import type { PlanItem } from '@daymark/core/plan/item';
import { daysUntil } from '@daymark/core/trips/timeline';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { FloatingAction } from '@/components/buttons/FloatingAction';
import { UnplacedPicks } from '@/components/picks/UnplacedPicks';
import { DayPage } from '@/components/plan/DayPage';
import { DayStrip } from '@/components/plan/DayStrip';
import { NextCard } from '@/components/plan/NextCard';
import { PlanSheets } from '@/components/plan/PlanSheets';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { Column } from '@/components/views/Screen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { progressWords } from '@/words/builder';
import { planWords } from '@/words/plan';

import type { TripTabProps } from './TripTabs';
import { usePlanTab } from './usePlanTab';

export function PlanTab({ trip }: TripTabProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { day, now, next, editor, sheet, handleSheet, handleSelectDay } = usePlanTab(trip);
  if (!day) return null;

  const handleOpenItem = ({ id }: PlanItem): void => handleSheet({ kind: 'details', itemId: id });
  // With large text the card scrolls with the day, which it would otherwise cover.
  const nextCard = next && (
    <NextCard trip={trip} next={next} now={now} onPress={() => handleOpenItem(next.item)} />
  );

  return (
    <>
      <Column className="gap-3 pb-2 pt-1">
        <DayStrip trip={trip} selected={day} now={now} onSelect={handleSelectDay} />
        {!isLargeText && nextCard}
      </Column>
      <DayPage
        key={day.id}
        trip={trip}
        day={day}
        now={now}
        onOpenItem={handleOpenItem}
        onReorder={editor.reorder}
      >
        {isLargeText && nextCard}
        <ConnectionNotice offlineAdvice={planWords.offlineAdvice} />
        {trip.generationFailed && <Notice message={progressWords.rebuildFailed} />}
        {!!trip.datesReason && day.date === trip.startDate && daysUntil(day, now) > 0 && (
          <Notice icon={CalendarCheck} message={planWords.datesReason(trip.datesReason)} />
        )}
        {day.date === trip.startDate && <UnplacedPicks trip={trip} />}
      </DayPage>
      <FloatingAction
        label={planWords.add.open}
        icon={Plus}
        onPress={() => handleSheet({ kind: 'add' })}
      />
      {sheet && (
        <PlanSheets trip={trip} day={day} sheet={sheet} editor={editor} onChange={handleSheet} />
      )}
    </>
  );
}
