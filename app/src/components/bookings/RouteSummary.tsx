import { ticketTimesOf } from '@daymark/core/bookings/dates';
import type { TransportBooking } from '@daymark/core/bookings/transport';
import type { WallClock } from '@daymark/core/time/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { useColors } from '@/hooks/useColors';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { BOOKING_ICONS } from './bookingIcons';

type RouteTone = 'label' | 'onPoster';

type Props = { booking: TransportBooking; tone: RouteTone };

/** Both ends of a booking in local time, laid out like a boarding pass. */
export function RouteSummary({ booking, tone }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const { type, fromCode, fromName, toCode, toName } = booking;
  const { departs, arrives } = ticketTimesOf(booking);
  const hasCodes = fromCode !== '' && toCode !== '';
  const endProps = { tone, isCode: hasCodes };
  return (
    <View className={isLargeText ? '' : 'flex-row gap-2'}>
      <RouteEnd {...endProps} title={hasCodes ? fromCode : fromName} localTime={departs} />
      <View
        aria-hidden
        className={`h-9 flex-row items-center gap-2 ${isLargeText ? '' : 'min-w-8 grow basis-0'}`}
      >
        <HorizontalDots tone={tone} />
        <Icon icon={BOOKING_ICONS[type]} tone={tone === 'label' ? 'travel' : tone} size={22} />
        <HorizontalDots tone={tone} />
      </View>
      <RouteEnd {...endProps} title={hasCodes ? toCode : toName} localTime={arrives} isTrailing />
    </View>
  );
}

type RouteEndProps = {
  title: string;
  localTime: WallClock;
  tone: RouteTone;
  isCode: boolean;
  isTrailing?: boolean;
};

function RouteEnd({ title, localTime, tone, isCode, isTrailing }: RouteEndProps): ReactNode {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const alignment = isTrailing && !isLargeText ? 'text-right' : '';
  return (
    <View className={isLargeText ? '' : 'max-w-[42%]'}>
      <View className="min-h-9 grow justify-center">
        <Text
          variant={isCode ? 'largeTitle' : 'heading'}
          tone={tone}
          numberOfLines={3}
          className={alignment}
        >
          {title}
        </Text>
      </View>
      <Text tone={tone} className={alignment}>
        {format.time(localTime.time)}
      </Text>
      <Text variant="caption" tone={tone === 'label' ? 'secondary' : tone} className={alignment}>
        {format.dateWithWeekday(localTime.date)}
      </Text>
    </View>
  );
}

function HorizontalDots({ tone }: { tone: RouteTone }): ReactNode {
  const colors = useColors();
  return (
    <View className="flex-1 opacity-50">
      <Svg width="100%" height={2}>
        <Line
          x1={1}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors[tone]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 5"
        />
      </Svg>
    </View>
  );
}
