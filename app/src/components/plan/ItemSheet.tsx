import { type Day, everyDay } from '@daymark/core/plan/day';
import { isFixed, type PlanItem, spanOf } from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import type { TripDetail } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { TransportDetails } from '@/components/bookings/TransportDetails';
import { ActionBar } from '@/components/buttons/ActionBar';
import { Sheet } from '@/components/sheets/Sheet';
import { Remark } from '@/components/text/Remark';
import { TicketField } from '@/components/tickets/TicketField';
import { DirectionsButton } from '@/components/venues/DirectionsButton';
import { VenueSheet } from '@/components/venues/VenueSheet';
import { Card } from '@/components/views/Card';
import { Notice } from '@/components/views/Notice';
import { useFormat } from '@/hooks/useFormat';
import type { PlanEditor } from '@/hooks/usePlanEditor';
import { planRowsOf } from '@/lib/planRows';
import { getDepartureQuery, getDestination } from '@/services/directions';
import { planWords } from '@/words/plan';
import { venueWords } from '@/words/venue';

import { BookingItemActions } from './BookingItemActions';
import { MapSearchButton } from './MapSearchButton';

type Props = {
  trip: TripDetail;
  day: Day;
  item: PlanItem;
  editor: PlanEditor;
  onEdit: () => void;
  onMove: () => void;
  onClose: () => void;
};

export function ItemSheet(props: Props): ReactNode {
  const { trip, day, item, onEdit, onClose } = props;
  const format = useFormat();
  const venue = venueOf(item, trip);
  const booking = trip.bookings.find(({ id }) => id === item.bookingId);
  const when = joinDetails(format.dateWithWeekday(day.date), format.span(spanOf(item)));
  const warnings = planRowsOf(trip, day, format).find((row) => row.item === item)?.warnings ?? [];

  const planDetails = (
    <>
      {booking ? <BookingItemActions onEditNotes={onEdit} /> : <ItemActions {...props} />}
      {warnings.map((warning, index) => (
        <Notice key={index} isError icon={TriangleAlert} message={warning} />
      ))}
      {!!item.notes && (
        <Card>
          <Remark icon={NotebookPen} label={planWords.form.notes} text={item.notes} />
        </Card>
      )}
    </>
  );

  if (booking)
    return (
      <Sheet title={item.title} subtitle={booking.carrier} onClose={onClose}>
        <TransportDetails booking={booking} />
        {planDetails}
        <TicketField bookingId={booking.id} />
        <DirectionsButton to={getDepartureQuery(booking)} />
      </Sheet>
    );

  if (venue)
    return (
      <VenueSheet venue={venue} date={day.date} subtitle={when} onClose={onClose}>
        {planDetails}
      </VenueSheet>
    );

  const isVenueUndecided =
    item.origin === 'planner' &&
    ['meal', 'sight'].includes(item.kind) &&
    item.placeName === day.placeName;
  const destination = getDestination(item, day);
  return (
    <Sheet title={item.title} subtitle={when} onClose={onClose}>
      {planDetails}
      {!!(item.placeName || item.hint) && (
        <Card className="gap-3">
          <Remark icon={MapPin} label={planWords.form.place} text={item.placeName} />
          <Remark icon={Lightbulb} label={venueWords.tip} text={item.hint} />
        </Card>
      )}
      {isVenueUndecided ? (
        <MapSearchButton trip={trip} day={day} item={item} />
      ) : (
        !!destination && <DirectionsButton to={destination} />
      )}
    </Sheet>
  );
}

function ItemActions({ trip, day, item, editor, onEdit, onMove, onClose }: Props): ReactNode {
  const words = planWords.actions;
  const index = day.items.indexOf(item);
  const isPinned = isFixed(item);
  const closingAfter = (act: () => unknown) => (): void => {
    onClose();
    act();
  };

  return (
    <ActionBar
      actions={[
        { label: words.edit, icon: Pencil, onPress: onEdit },
        {
          label: words.earlier,
          icon: ArrowUp,
          isDisabled: isPinned || index === 0,
          onPress: closingAfter(() => editor.reorder(item, index - 1)),
        },
        {
          label: words.later,
          icon: ArrowDown,
          isDisabled: isPinned || item === day.items.at(-1),
          onPress: closingAfter(() => editor.reorder(item, index + 1)),
        },
        {
          label: words.toDay,
          icon: CalendarDays,
          isDisabled: isPinned || everyDay(trip).length === 1,
          onPress: onMove,
        },
        {
          label: words.delete,
          icon: Trash,
          isDestructive: true,
          isDisabled: item.kind === 'booking',
          onPress: closingAfter(() => editor.remove(item)),
        },
      ]}
    />
  );
}
