import type { LooseEnd } from '@daymark/core/bookings/toSort';
import type { TripDetail } from '@daymark/core/trips/trip';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { TextButton } from '@/components/buttons/TextButton';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { IconBadge } from '@/components/views/IconBadge';
import { RowGroup } from '@/components/views/RowGroup';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { toSortWords } from '@/words/bookings';
import { spoken } from '@/words/grammar';

import type { SetBookingSheet } from './bookingSheetState';
import { type TaskDescription, useTaskDescriber } from './useTaskDescriber';

const COLLAPSED_ROW_COUNT = 5;

type Props = { trip: TripDetail; tasks: LooseEnd[]; onOpenSheet: SetBookingSheet };

export function ToSortList({ trip, tasks, onOpenSheet }: Props): ReactNode {
  const describeTask = useTaskDescriber(trip, onOpenSheet);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = tasks.length - visibleTasks.length;

  return (
    <>
      <SectionHeading>{toSortWords.title}</SectionHeading>
      <RowGroup>
        {visibleTasks.map((task) => {
          const description = describeTask(task);
          return (
            <TaskRow
              key={description.title + description.detail}
              description={description}
              onOpen={() => onOpenSheet({ kind: 'task', task })}
            />
          );
        })}
        {hiddenCount > 0 && (
          <TextButton
            label={toSortWords.showAll(hiddenCount)}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

type TaskRowProps = { description: TaskDescription; onOpen: () => void };

function TaskRow({ description, onOpen }: TaskRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { emblem, title, detail, primaryAction, otherActions } = description;
  const actionLabel = primaryAction.shortLabel ?? primaryAction.label;
  return (
    <View className={isLargeText ? '' : 'flex-row'}>
      <Tappable
        label={spoken(title, detail)}
        className={`flex-row items-center gap-2.5 pl-3.5 ${isLargeText ? 'pr-3.5 pt-2.5' : 'flex-1 py-2.5'}`}
        onPress={otherActions.length > 0 ? onOpen : primaryAction.onPress}
      >
        <IconBadge {...emblem} />
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        </View>
      </Tappable>
      <Tappable
        label={spoken(actionLabel, title)}
        className={`justify-center pr-3.5 ${isLargeText ? 'min-h-row items-start pl-14' : 'max-w-[40%] pl-2.5'}`}
        onPress={primaryAction.onPress}
      >
        <Text variant="control" tone="accent" className="text-right">
          {actionLabel}
        </Text>
      </Tappable>
    </View>
  );
}
