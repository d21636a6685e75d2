import type { MonthClimate } from '@daymark/core/places/place';
import { MINUTES_A_DAY } from '@daymark/core/time/clock';
import type { StopInfo } from '@daymark/core/trips/info';
import { joinDetails } from '@daymark/core/wording/grammar';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Chip } from '@/components/views/Chip';
import { useFormat } from '@/hooks/useFormat';
import { formatDuration } from '@/lib/format';
import { infoWords } from '@/words/info';
import { planWords } from '@/words/plan';

import { Unknown } from './Unknown';
import { Verdict } from './Verdict';

const words = infoWords.weather;

type Props = { stop: StopInfo };

export function WeatherCard({ stop }: Props): ReactNode {
  const { placeName, startDate, endDate, climate, outlook, minutesAhead } = stop;
  const dates = useFormat().dateRange(startDate, endDate);
  const sayOffset = minutesAhead > 0 ? words.ahead : words.behind;
  return (
    <Card className="gap-3">
      <Verdict
        emblem={{ icon: Thermometer, tone: 'meal' }}
        title={outlook ?? placeName}
        detail={joinDetails(outlook && placeName, dates)}
      />
      {climate ? (
        <Averages climate={climate} />
      ) : (
        <Unknown message={words.none(placeName)} search={words.search(placeName)} />
      )}
      <View className="flex-row flex-wrap gap-1">
        <Daylight stop={stop} />
        <Chip
          icon={Clock}
          label={minutesAhead ? sayOffset(formatDuration(Math.abs(minutesAhead))) : words.sameTime}
        />
      </View>
    </Card>
  );
}

function Averages({ climate }: { climate: MonthClimate }): ReactNode {
  const format = useFormat();
  const figures = [
    [words.high, format.temperature(climate.highC)],
    [words.low, format.temperature(climate.lowC)],
    [words.rain, String(Math.round(climate.rainDays))],
  ];
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {figures.map(([label, figure]) => (
          <View key={label} accessible className="grow rounded-xl bg-fill/50 px-3 py-2">
            <Text variant="largeTitle">{figure}</Text>
            <Text variant="small" tone="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {words.averages}
      </Text>
    </View>
  );
}

function Daylight({ stop }: Props): ReactNode {
  const format = useFormat();
  const [sunrise, sunset] = stop.daylight;
  if (sunrise >= sunset) return <Chip icon={Sunset} label={words.polarNight} />;
  if (sunset - sunrise >= MINUTES_A_DAY) return <Chip icon={Sunrise} label={words.midnightSun} />;
  return (
    <>
      <Chip icon={Sunrise} label={words.sunrise(format.timeAt(Math.round(sunrise)))} />
      <Chip icon={Sunset} label={planWords.sunset(format.timeAt(Math.round(sunset)))} />
    </>
  );
}
