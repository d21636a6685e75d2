import { canRelocateAfter } from '@daymark/core/bookings/relocation';
import type {
  LooseEnd,
  MissingJourney,
  MissingStay,
  MissingWayBack,
  PermitToGet,
  VisitToBook,
} from '@daymark/core/bookings/toSort';
import { daysBetween } from '@daymark/core/time/dates';
import type { TripDetail } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';
import { useNavigation } from '@react-navigation/native';
import { useAtom } from 'jotai';
import Route from 'lucide-react-native/icons/route';
import Stamp from 'lucide-react-native/icons/stamp';
import Ticket from 'lucide-react-native/icons/ticket';

import { getCompletedTasksAtom } from '@/atoms/completedTasks';
import type { Action } from '@/components/buttons/Tappable';
import type { Emblem } from '@/components/views/IconBadge';
import { useFormat } from '@/hooks/useFormat';
import type { LegDefaults } from '@/lib/bookingFormValues';
import { useTripParams } from '@/screens/trip/useTripParams';
import { openLink, searchWeb } from '@/services/links';
import { showUndoToast } from '@/services/toasts';
import { bookingWords, toSortWords } from '@/words/bookings';
import { infoWords } from '@/words/info';

import { BOOKING_ICONS } from './bookingIcons';
import type { SetBookingSheet } from './bookingSheetState';

export type TaskDescription = {
  emblem: Emblem;
  title: string;
  detail: string;
  /** `shortLabel` replaces `label` on the button in the task's row. */
  primaryAction: Action & { shortLabel?: string };
  otherActions: Action[];
};

/** Returns a function that gives a To sort task its text and actions. */
export function useTaskDescriber(
  trip: TripDetail,
  setSheet: SetBookingSheet,
): (task: LooseEnd) => TaskDescription {
  const format = useFormat();
  const navigation = useNavigation();
  const [, setParams] = useTripParams();
  const [completedKeys, setCompletedKeys] = useAtom(getCompletedTasksAtom(trip.id));

  function createAddAction(label: string, booking: LegDefaults): TaskDescription['primaryAction'] {
    return {
      label,
      shortLabel: toSortWords.addTransport,
      onPress: () => setSheet({ kind: 'form', defaults: { booking } }),
    };
  }

  function createDoneAction(key: string, title: string): Action {
    return {
      label: toSortWords.markDone,
      onPress: () => {
        setCompletedKeys([...completedKeys, key]);
        showUndoToast(toSortWords.markedDone(title), () => setCompletedKeys(completedKeys));
      },
    };
  }

  function describeStay({
    firstNight,
    checkIn,
    checkOut,
    placeName,
  }: MissingStay): TaskDescription {
    const nightCount = daysBetween(checkIn, checkOut);
    const dates =
      nightCount === 1 ? format.dateWithWeekday(checkIn) : format.dateRange(checkIn, checkOut);
    return {
      emblem: { icon: BOOKING_ICONS.stay, tone: 'meal' },
      title: toSortWords.noStay(firstNight, firstNight + nightCount - 1),
      detail: joinDetails(dates, placeName),
      primaryAction: {
        label: bookingWords.findHotel,
        onPress: () => navigation.navigate('HotelSearch', { tripId: trip.id, checkIn, checkOut }),
      },
      otherActions: [
        {
          label: toSortWords.addStay,
          onPress: () => setSheet({ kind: 'form', defaults: { stay: { checkIn, checkOut } } }),
        },
      ],
    };
  }

  function describeJourney({ date, from, to }: MissingJourney): TaskDescription {
    return {
      emblem: { icon: Route, tone: 'travel' },
      title: toSortWords.noTransport(from.name, to.name),
      detail: format.dateWithWeekday(date),
      primaryAction: createAddAction(bookingWords.add, {
        type: from.country === to.country ? 'train' : 'flight',
        departDate: date,
        fromName: from.name,
        departTz: from.timeZone,
        toName: to.name,
        arriveTz: to.timeZone,
      }),
      otherActions: [],
    };
  }

  function describeWayBack({ day, after: booking }: MissingWayBack): TaskDescription {
    const relocateAction = {
      label: toSortWords.relocate(booking.toName),
      onPress: () => setSheet({ kind: 'relocate', booking }),
    };
    return {
      emblem: { icon: Route, tone: 'travel' },
      title: toSortWords.noWayBack(booking.toName),
      detail: toSortWords.arrivesOn(format.dateWithWeekday(day.date)),
      primaryAction: createAddAction(toSortWords.addWayBack, {
        type: booking.type,
        fromName: booking.toName,
        fromCode: booking.toCode,
        departTz: booking.arriveTz,
        toName: booking.fromName,
        toCode: booking.fromCode,
        arriveTz: booking.departTz,
      }),
      otherActions: canRelocateAfter(trip, booking) ? [relocateAction] : [],
    };
  }

  function describeVisit({ key, day, item, venue }: VisitToBook): TaskDescription {
    const title = toSortWords.bookAhead(venue.name);
    return {
      emblem: { icon: Ticket, tone: 'accent' },
      title,
      detail: joinDetails(format.dateWithWeekday(day.date), format.time(item.startTime)),
      primaryAction: createDoneAction(key, title),
      otherActions: [
        {
          label: toSortWords.findTickets,
          onPress: () => searchWeb(toSortWords.ticketSearch(venue.name, day.placeName)),
        },
        {
          label: bookingWords.details.showInPlan,
          onPress: () => setParams({ tab: 'plan', day: day.date }),
        },
      ],
    };
  }

  function describePermit({ key, country, entry }: PermitToGet): TaskDescription {
    const title = infoWords.entry.kinds[entry];
    const { source } = country.entryPolicy;
    return {
      emblem: { icon: Stamp, tone: 'danger' },
      title,
      detail: toSortWords.beforeLeaving(country.name),
      primaryAction: createDoneAction(key, title),
      otherActions: [
        ...(source
          ? [{ label: toSortWords.officialSite, onPress: () => openLink(source.url) }]
          : []),
        { label: toSortWords.entryRules, onPress: () => setParams({ tab: 'info' }) },
      ],
    };
  }

  return (task) => {
    switch (task.kind) {
      case 'stay':
        return describeStay(task);
      case 'journey':
        return describeJourney(task);
      case 'way-back':
        return describeWayBack(task);
      case 'book-ahead':
        return describeVisit(task);
      case 'permit':
        return describePermit(task);
    }
  };
}
