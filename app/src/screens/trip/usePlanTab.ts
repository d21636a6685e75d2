import { type Day, everyDay } from '@daymark/core/plan/day';
import { findNextItem, findToday, type NextItem } from '@daymark/core/trips/timeline';
import type { TripDetail } from '@daymark/core/trips/trip';
import { useMemo, useState } from 'react';

import type { OpenPlanSheet } from '@/components/plan/PlanSheets';
import { useNow } from '@/hooks/useNow';
import { type PlanEditor, usePlanEditor } from '@/hooks/usePlanEditor';
import { haptics } from '@/services/haptics';

import { useTripParams } from './useTripParams';

type PlanTabState = {
  day: Day | undefined;
  now: Date;
  next: NextItem | undefined;
  editor: PlanEditor;
  sheet: OpenPlanSheet | null;
  handleSheet: (sheet: OpenPlanSheet | null) => void;
  handleSelectDay: (day: Day) => void;
};

export function usePlanTab(trip: TripDetail): PlanTabState {
  const [params, setParams] = useTripParams();
  const now = useNow();
  const editor = usePlanEditor(trip);
  const [sheet, setSheet] = useState<OpenPlanSheet | null>(null);
  const today = useMemo(() => findToday(trip, now), [trip, now]);
  const next = useMemo(() => findNextItem(trip, now), [trip, now]);

  return {
    day: everyDay(trip).find(({ date }) => date === params.day) ?? today ?? trip.days[0],
    now,
    next,
    editor,
    sheet,
    handleSheet: setSheet,
    handleSelectDay: ({ date }) => {
      haptics.select();
      setParams({ day: date });
    },
  };
}
