import { type Day, everyDay, findDay, findItem } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';
import type { ReactNode } from 'react';

import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { useFormat } from '@/hooks/useFormat';
import type { PlanEditor } from '@/hooks/usePlanEditor';
import { blankItem } from '@/lib/itemForm';
import { nameOfDay } from '@/lib/planRows';
import { planWords } from '@/words/plan';

import { AddItemSheet } from './AddItemSheet';
import { ItemFormSheet } from './ItemFormSheet';
import { ItemSheet } from './ItemSheet';

export type OpenPlanSheet =
  | { kind: 'add' }
  | { kind: 'create' | 'edit'; item: PlanItem }
  | { kind: 'details' | 'move'; itemId: string };

type Props = {
  trip: TripDetail;
  day: Day;
  sheet: OpenPlanSheet;
  editor: PlanEditor;
  onChange: (sheet: OpenPlanSheet | null) => void;
};

/** Whichever one of the plan's sheets is open. */
export function PlanSheets({ trip, day: shownDay, sheet, editor, onChange }: Props): ReactNode {
  const format = useFormat();
  const shared = { trip, editor, onClose: () => onChange(null) };

  if (sheet.kind === 'add') {
    return (
      <AddItemSheet
        {...shared}
        day={shownDay}
        onAddOwn={(name) => onChange({ kind: 'create', item: blankItem(shownDay, name) })}
      />
    );
  }

  const item = 'item' in sheet ? sheet.item : findItem(trip, sheet.itemId);
  const day = item && findDay(trip, item.dayId);
  if (!item || !day) return null;

  switch (sheet.kind) {
    case 'details':
      return (
        <ItemSheet
          {...shared}
          day={day}
          item={item}
          onEdit={() => onChange({ kind: 'edit', item })}
          onMove={() => onChange({ kind: 'move', itemId: item.id })}
        />
      );
    case 'move':
      return (
        <ChoiceSheet
          title={planWords.moveTo}
          subtitle={item.title}
          options={everyDay(trip).map((each) => ({
            value: each.id,
            label: joinDetails(nameOfDay(trip, each), format.dateWithWeekday(each.date)),
            detail: each.summary,
          }))}
          value={day.id}
          onChoose={(dayId) => editor.moveToDay(item, findDay(trip, dayId) ?? day)}
          onClose={shared.onClose}
        />
      );
    default:
      return <ItemFormSheet {...shared} day={day} item={item} isNew={sheet.kind === 'create'} />;
  }
}
