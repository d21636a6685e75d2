import type { MonthClimate } from '@daymark/core/places/place';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spoken } from '@/words/grammar';
import { planWords } from '@/words/plan';

const FREEZING_HIGH_C = 1;
const MOST_RAIN_DAYS = { dry: 6, mixed: 13 };

const SKIES = {
  dry: { icon: Sun, tone: 'sun' },
  mixed: { icon: CloudSunRain, tone: 'accent' },
  wet: { icon: CloudRain, tone: 'accent' },
  freezing: { icon: Snowflake, tone: 'accent' },
} as const;

type Props = { climate: MonthClimate };

export function WeatherAverages({ climate }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const sky = skyOf(climate);
  const [high, low] = [format.temperature(climate.highC), format.temperature(climate.lowC)];
  return (
    <View
      accessible
      role="img"
      aria-label={spoken(planWords.skies[sky], planWords.averages(high, low))}
      className="flex-row items-center gap-2"
    >
      <View className={isLargeText ? 'items-start' : 'items-end'}>
        <Text variant="small">{planWords.skies[sky]}</Text>
        <Text variant="small" tone="secondary">{`${high} | ${low}`}</Text>
      </View>
      <Icon {...SKIES[sky]} size={26} />
    </View>
  );
}

function skyOf({ highC, rainDays }: MonthClimate): keyof typeof SKIES {
  if (highC <= FREEZING_HIGH_C) return 'freezing';
  if (rainDays <= MOST_RAIN_DAYS.dry) return 'dry';
  return rainDays <= MOST_RAIN_DAYS.mixed ? 'mixed' : 'wet';
}
