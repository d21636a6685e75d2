import type { PackingItem, TripInfo } from '@daymark/core/trips/info';
import { useAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { packedAtomOf } from '@/atoms/packing';
import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Icon } from '@/components/views/Icon';
import { Meter } from '@/components/views/Meter';
import { haptics } from '@/services/haptics';
import { spoken } from '@/words/grammar';
import { infoWords } from '@/words/info';

type Props = { info: TripInfo };

export function PackingList({ info }: Props): ReactNode {
  const [packed, setPacked] = useAtom(packedAtomOf(info.tripId));
  const things = info.packingGroups.flatMap(({ items }) => items);
  const count = things.filter(({ id }) => packed.includes(id)).length;
  const progress = infoWords.packing.progress(count, things.length);

  function handleToggle({ id }: PackingItem): void {
    haptics.select();
    setPacked(packed.includes(id) ? packed.filter((other) => other !== id) : [...packed, id]);
  }

  return (
    <Card className="gap-3">
      <View className="gap-2">
        <Text variant="heading">{progress}</Text>
        <Meter label={progress} value={count} max={things.length} />
      </View>
      {info.packingGroups.map(({ id, title, items }) => (
        <View key={id} role="group" aria-label={title}>
          <Text variant="overline" tone="secondary">
            {title}
          </Text>
          {items.map((item) => (
            <PackingRow
              key={item.id}
              item={item}
              isPacked={packed.includes(item.id)}
              onToggle={handleToggle}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

type RowProps = { item: PackingItem; isPacked: boolean; onToggle: (item: PackingItem) => void };

function PackingRow({ item, isPacked, onToggle }: RowProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      label={spoken(item.label, item.reason)}
      aria-checked={isPacked}
      className="min-h-11 flex-row items-center gap-3 py-1"
      onPress={() => onToggle(item)}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-full ${isPacked ? 'bg-accent' : 'border-[1.5px] border-secondary'}`}
      >
        {isPacked && <Icon icon={Check} tone="onAccent" size={15} />}
      </View>
      <View className="flex-1">
        <Text tone={isPacked ? 'secondary' : 'label'}>{item.label}</Text>
        {!!item.reason && (
          <Text variant="caption" tone="secondary">
            {item.reason}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
