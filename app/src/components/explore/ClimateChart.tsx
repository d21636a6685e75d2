import type { Destination } from '@daymark/core/places/destination';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Icon } from '@/components/views/Icon';
import { useFormat } from '@/hooks/useFormat';
import { monthName } from '@/lib/format';
import { destinationWords } from '@/words/explore';

const PLOT_HEIGHT = 84;
const LABEL_HEIGHT = 18;
const RAIN_HEIGHT_PER_DAY = 1.5;

/** Twelve columns have no room to grow; each is read out in full instead. */
const FIGURE = { variant: 'small', maxFontSizeMultiplier: 1.1 } as const;

type Props = Pick<Destination, 'climate' | 'bestMonths'>;

export function ClimateChart({ climate, bestMonths }: Props): ReactNode {
  const format = useFormat();
  const hottest = Math.max(...climate.map(({ highC }) => highC));
  const coldest = Math.min(...climate.map(({ lowC }) => lowC));
  const scale = PLOT_HEIGHT / Math.max(1, hottest - coldest);

  return (
    <Card className="gap-2.5">
      <Text variant="subtitle" tone="secondary">
        {destinationWords.averageTemperatures}
      </Text>
      <View className="-mx-1.5 flex-row">
        {climate.map(({ highC, lowC, rainDays }, index) => {
          const month = index + 1;
          const isBest = bestMonths.includes(month);
          const [high, low] = [format.temperature(highC), format.temperature(lowC)];
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={destinationWords.monthClimate(
                monthName(month),
                high,
                low,
                Math.round(rainDays),
                isBest,
              )}
              className="flex-1 items-center gap-1"
            >
              <View
                className="items-center gap-0.5"
                style={{
                  height: PLOT_HEIGHT + 2 * LABEL_HEIGHT,
                  paddingTop: (hottest - highC) * scale,
                }}
              >
                <Text {...FIGURE}>{high}</Text>
                <View
                  className={`w-2.5 rounded-full ${isBest ? 'bg-accent' : 'bg-secondary/40'}`}
                  style={{ height: (highC - lowC) * scale }}
                />
                <Text {...FIGURE} tone="secondary">
                  {low}
                </Text>
              </View>
              <View
                className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isBest ? 'bg-accent' : ''}`}
              >
                <Text {...FIGURE} tone={isBest ? 'onAccent' : 'label'}>
                  {monthName(month, 'narrow')}
                </Text>
              </View>
              <View
                className="w-2.5 rounded-b-sm bg-travel/50"
                style={{ height: rainDays * RAIN_HEIGHT_PER_DAY }}
              />
              <Text {...FIGURE} tone="travel">
                {Math.round(rainDays)}
              </Text>
            </View>
          );
        })}
      </View>
      <View aria-hidden className="flex-row flex-wrap items-center gap-1.5">
        <View className="h-2.5 w-2.5 rounded-full bg-accent" />
        <Text variant="small" tone="secondary" className="pr-2">
          {destinationWords.bestMonths}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Droplet} tone="travel" size={13} />
          <Text variant="small" tone="travel">
            {destinationWords.rainyDays}
          </Text>
        </View>
      </View>
    </Card>
  );
}
