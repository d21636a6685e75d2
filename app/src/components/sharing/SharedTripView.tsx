import { ticketTimesOf } from '@daymark/core/bookings/dates';
import type { SharedTrip } from '@daymark/core/sharing/sharedContent';
import { weekdayOf } from '@daymark/core/time/dates';
import { joinDetails } from '@daymark/core/wording/grammar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BOOKING_ICONS } from '@/components/bookings/bookingIcons';
import { FilterChip } from '@/components/buttons/FilterChip';
import { TimedRow } from '@/components/plan/TimedRow';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Poster } from '@/components/views/Poster';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { Strip } from '@/components/views/Strip';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { describeArrival, describeNights } from '@/lib/bookingText';
import { emblemOfItem } from '@/lib/emblems';
import { weekdayName } from '@/lib/format';
import { describeItem } from '@/lib/planRows';
import { describeTrip } from '@/lib/tripSummary';
import { bookingWords } from '@/words/bookings';
import { spoken } from '@/words/grammar';
import { planWords } from '@/words/plan';
import { sharedViewWords } from '@/words/sharing';

type Props = { trip: SharedTrip };

export function SharedTripView({ trip }: Props): ReactNode {
  const format = useFormat();
  const now = useNow();
  const [dayIndex, setDayIndex] = useState(0);
  const days = trip.departure ? [...trip.days, trip.departure] : trip.days;
  const day = days[dayIndex];

  return (
    <>
      <Poster
        place={trip.places[0]}
        title={trip.title}
        subtitle={describeTrip(trip, format, now)}
        isLarge
        className="min-h-52"
      />
      <Strip role="radiogroup" label={planWords.days} focusIndex={dayIndex}>
        {days.map(({ date }, index) => (
          <FilterChip
            key={date}
            role="radio"
            label={format.dateWithWeekday(date)}
            isSelected={index === dayIndex}
            onPress={() => setDayIndex(index)}
          />
        ))}
      </Strip>
      {day && (
        <Card className="gap-3">
          <View>
            <Text variant="title" role="heading" aria-level={2}>
              {weekdayName(weekdayOf(day.date))}
            </Text>
            <Text variant="subtitle" tone="secondary">
              {joinDetails(
                day === trip.departure ? planWords.departure : planWords.day(dayIndex + 1),
                trip.places.length > 1 && day.placeName,
                day.summary,
              )}
            </Text>
          </View>
          {day.items.map((item, index) => (
            <TimedRow
              key={index}
              time={item.startTime}
              emblem={emblemOfItem(item, undefined, item.transportType)}
              title={item.title}
              detail={describeItem(item)}
            />
          ))}
        </Card>
      )}
      <SharedBookings trip={trip} />
    </>
  );
}

function SharedBookings({ trip: { bookings, stays } }: Props): ReactNode {
  const format = useFormat();
  if (bookings.length === 0 && stays.length === 0) return null;
  return (
    <>
      <SectionHeading>{sharedViewWords.travelAndStays}</SectionHeading>
      <RowGroup>
        {bookings.map((booking, index) => {
          const { date, time } = ticketTimesOf(booking).departs;
          return (
            <Row
              key={index}
              icon={BOOKING_ICONS[booking.type]}
              label={bookingWords.route(booking.fromName, booking.toName)}
              detail={joinDetails(
                spoken(format.dateWithWeekday(date), format.time(time)),
                describeArrival(booking, format),
              )}
            />
          );
        })}
        {stays.map((stay, index) => (
          <Row
            key={index}
            icon={BOOKING_ICONS.stay}
            label={stay.hotelName}
            detail={joinDetails(
              format.dateRange(stay.checkIn, stay.checkOut),
              describeNights(stay),
            )}
          />
        ))}
      </RowGroup>
    </>
  );
}
