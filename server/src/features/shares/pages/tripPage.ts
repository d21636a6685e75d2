import { ticketTimesOf } from '@daymark/core/bookings/dates';
import type {
  SharedBooking,
  SharedDay,
  SharedItem,
  SharedTrip,
} from '@daymark/core/sharing/sharedContent';
import { getDayOfMonth } from '@daymark/core/time/dates';
import type { WallClock } from '@daymark/core/time/zones';
import { getWeekdayName } from '@daymark/core/wording/dateNames';
import { joinDetails } from '@daymark/core/wording/grammar';

import { type Html, html } from '../../../html';
import type { PageContent } from './document';
import { formatNights, type PageFormatter } from './format';
import { renderBadge } from './icons';
import { renderRow } from './row';

/** Renders notes and references if `trip` has them, which only the owner's printable plan does. */
export function createTripPage(
  trip: SharedTrip,
  posterUrl: string,
  formatter: PageFormatter,
): PageContent {
  const { title, startDate, endDate, days, departure } = trip;
  const allDays = departure ? [...days, departure] : days;
  const dayCards = allDays.map((day, index) => {
    const label = day === departure ? 'Departure' : `Day ${index + 1}`;
    const subtitle = joinDetails(label, trip.places.length > 1 && day.placeName, day.summary);
    return renderDay(day, subtitle, formatter);
  });
  return {
    title,
    subtitle: joinDetails(
      formatter.formatDateRange(startDate, endDate),
      formatNights(startDate, endDate),
    ),
    imageUrl: posterUrl,
    body: html`<nav aria-label="Days">${allDays.map(renderDayLink)}</nav>
      ${renderBookings(trip, formatter)}${dayCards}`,
    footnote:
      'Planned with Daymark. Times are local. Guides are model-written, so check opening hours before you go.',
  };
}

function renderDayLink({ date }: SharedDay): Html {
  const weekday = getWeekdayName(date).slice(0, 3);
  return html`<a href="#day-${date}"><small>${weekday}</small>${getDayOfMonth(date)}</a>`;
}

function renderDay({ date, items }: SharedDay, subtitle: string, formatter: PageFormatter): Html {
  return html`<section class="card" id="day-${date}">
    <h2>${getWeekdayName(date)} ${formatter.formatDate(date)}</h2>
    <p class="subtitle">${subtitle}</p>
    <ol class="timeline">
      ${items.map((item) => renderItem(item, formatter))}
    </ol>
  </section>`;
}

function renderItem(item: SharedItem & { notes?: string }, formatter: PageFormatter): Html {
  const { kind, role, transportType, title, startTime, endTime, placeName, hint, notes } = item;
  return renderRow({
    time: formatter.formatTime(startTime),
    badge: renderBadge(transportType ?? role ?? kind, kind),
    title,
    detail: joinDetails(
      endTime !== null && `Until ${formatter.formatTime(endTime)}`,
      hint || (!title.includes(placeName) && placeName),
    ),
    notes,
  });
}

function renderBookings({ bookings, stays }: SharedTrip, formatter: PageFormatter): Html {
  if (bookings.length === 0 && stays.length === 0) return html``;
  const stayRows = stays.map((stay) => renderStay(stay, formatter));
  return html`<section class="card">
    <h2>Travel and stays</h2>
    <ul>
      ${bookings.map((booking) => renderBooking(booking, formatter))}${stayRows}
    </ul>
  </section>`;
}

function renderStay(
  stay: SharedTrip['stays'][number] & { providerReservationId?: string | null },
  formatter: PageFormatter,
): Html {
  const { hotelName, checkIn, checkOut, providerReservationId } = stay;
  return renderRow({
    badge: renderBadge('check-in', 'sight'),
    title: hotelName,
    detail: joinDetails(
      formatter.formatDateRange(checkIn, checkOut),
      formatNights(checkIn, checkOut),
    ),
    notes: providerReservationId ? `Confirmation number ${providerReservationId}` : undefined,
  });
}

function renderBooking(
  booking: SharedBooking & { carrier?: string; number?: string; reference?: string },
  formatter: PageFormatter,
): Html {
  const { type, fromName, toName, carrier, number, reference } = booking;
  const { departs, arrives } = ticketTimesOf(booking);
  const formatDateTime = ({ date, time }: WallClock): string =>
    `${formatter.formatDate(date)}, ${formatter.formatTime(time)}`;
  const arrival =
    arrives.date === departs.date ? formatter.formatTime(arrives.time) : formatDateTime(arrives);
  return renderRow({
    badge: renderBadge(type, 'booking'),
    title: `${fromName} → ${toName}`,
    detail: `${formatDateTime(departs)} – ${arrival}`,
    notes: joinDetails(carrier, number, reference && `Reference ${reference}`),
  });
}
