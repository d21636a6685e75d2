import type { Day } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import { splitTitleTime } from '@daymark/core/plan/titleTime';
import { MINUTES_A_DAY } from '@daymark/core/time/clock';
import type { TripDetail } from '@daymark/core/trips/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Form, type FormField, type FormGroups } from '@/components/form/Form';
import { Sheet } from '@/components/sheets/Sheet';
import type { PlanEditor } from '@/hooks/usePlanEditor';
import { formatDuration } from '@/lib/format';
import { fromFormValues, itemFormSchema, type ItemFormValues, toFormValues } from '@/lib/itemForm';
import { optionsFrom } from '@/lib/options';
import { commonWords } from '@/words/common';
import { planWords } from '@/words/plan';

const LENGTH_STEP_MINUTES = 15;

type Props = {
  trip: TripDetail;
  day: Day;
  item: PlanItem;
  isNew: boolean;
  editor: PlanEditor;
  onClose: () => void;
};

export function ItemFormSheet({ trip, day, item, isNew, editor, onClose }: Props): ReactNode {
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: toFormValues(item, day, isNew),
    resolver: zodResolver(itemFormSchema),
  });
  const [title, hasTime] = useWatch({ control, name: ['title', 'hasTime'] });
  const typedTime = title === item.title ? undefined : splitTitleTime(title)?.time;

  useEffect(() => {
    if (!typedTime) return;
    setValue('startTime', typedTime);
    setValue('hasTime', true);
  }, [typedTime, setValue]);

  function save(values: ItemFormValues): void {
    const revised = fromFormValues(item, values, trip);
    const isSaved = isNew
      ? editor.add(revised, { keepsItsTime: values.hasTime })
      : editor.update(item, revised);
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title={isNew ? planWords.add.own : planWords.form.editTitle}
      confirm={{ label: commonWords.save, onPress: () => void handleSubmit(save)() }}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <Form control={control} groups={fieldsFor({ trip, item, isNew }, hasTime)} />
    </Sheet>
  );
}

function fieldsFor(
  { trip, item, isNew }: Pick<Props, 'trip' | 'item' | 'isNew'>,
  hasTime: boolean,
): FormGroups<ItemFormValues> {
  const words = planWords.form;
  const notes: FormField<ItemFormValues> = {
    kind: 'text',
    name: 'notes',
    label: words.notes,
    placeholder: words.notesPlaceholder,
    multiline: true,
  };
  // The rest of a booking's item comes from the booking.
  if (item.kind === 'booking') return [[notes]];
  return [
    [
      {
        kind: 'text',
        name: 'title',
        label: words.name,
        placeholder: words.namePlaceholder,
        autoFocus: item.title === '',
      },
      { kind: 'segments', name: 'kind', label: words.kind, options: optionsFrom(words.kinds) },
    ],
    [
      !isNew && {
        kind: 'date',
        name: 'date',
        label: words.date,
        icon: Calendar,
        bounds: { first: trip.startDate, last: trip.endDate },
      },
      isNew && {
        kind: 'toggle',
        name: 'hasTime',
        label: words.hasTime,
        detail: words.noTime,
        icon: AlarmClock,
      },
      hasTime && { kind: 'time', name: 'startTime', label: words.start, icon: Clock },
      {
        kind: 'stepper',
        name: 'minutes',
        label: words.length,
        icon: Hourglass,
        min: 0,
        max: MINUTES_A_DAY - LENGTH_STEP_MINUTES,
        step: LENGTH_STEP_MINUTES,
        describe: (minutes) => (minutes > 0 ? formatDuration(minutes) : words.noLength),
      },
    ],
    [
      { kind: 'text', name: 'placeName', label: words.place, placeholder: words.placePlaceholder },
      notes,
    ],
  ];
}
