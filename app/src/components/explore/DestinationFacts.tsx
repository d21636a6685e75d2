import type { Destination } from '@daymark/core/places/destination';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Icon } from '@/components/views/Icon';
import { formatSeasons } from '@/lib/format';
import { destinationWords } from '@/words/explore';

type Props = Pick<Destination, 'nights' | 'bestMonths'>;

export function DestinationFacts({ nights, bestMonths }: Props): ReactNode {
  const facts = [
    { icon: Moon, label: destinationWords.howLong, value: destinationWords.nights(nights) },
    { icon: Sun, label: destinationWords.bestMonths, value: formatSeasons(bestMonths) },
  ];
  return (
    <View className="flex-row flex-wrap gap-3">
      {facts.map(({ icon, label, value }) => (
        <Card key={label} className="max-w-full grow gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={icon} tone="accent" size={14} />
            <Text variant="small" tone="secondary">
              {label}
            </Text>
          </View>
          <Text variant="heading">{value}</Text>
        </Card>
      ))}
    </View>
  );
}
