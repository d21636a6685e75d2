import { AMENITY_NAMES } from '@daymark/core/hotels/amenities';
import { getHotelPhotoPath } from '@daymark/core/hotels/hotel';
import type { SharedHotel, SharedStay } from '@daymark/core/sharing/sharedContent';
import { getWeekdayName } from '@daymark/core/wording/dateNames';
import { formatCount, joinDetails } from '@daymark/core/wording/grammar';

import { type Html, html } from '../../../html';
import type { PageContent } from './document';
import { formatNights, type PageFormatter } from './format';
import { renderBadge } from './icons';
import { renderRow } from './row';

const MAX_GALLERY_PHOTOS = 4;

export function createHotelPage(
  hotel: SharedHotel,
  imageUrl: string,
  formatter: PageFormatter,
): PageContent {
  return {
    title: hotel.name,
    subtitle: joinDetails(
      hotel.isSandbox && 'Sandbox',
      hotel.stars > 0 && `${hotel.stars}-star hotel`,
      hotel.areaName,
    ),
    imageUrl,
    body: renderHotel(hotel, formatter),
    footnote: getFootnote(hotel),
  };
}

export function createStayPage(
  stay: SharedStay,
  imageUrl: string,
  formatter: PageFormatter,
): PageContent {
  const { hotelName, checkIn, checkOut, status, rooms, hotel } = stay;
  const formatDay = (date: string): string =>
    `${getWeekdayName(date)} ${formatter.formatDate(date)}`;
  const rows = [
    { badge: renderBadge('bags', 'sight'), title: 'Check in', detail: formatDay(checkIn) },
    { badge: renderBadge('check-out', 'sight'), title: 'Check out', detail: formatDay(checkOut) },
    ...rooms.map(({ name, beds }) => ({
      badge: renderBadge('check-in', 'rest'),
      title: name,
      detail: beds,
    })),
  ];
  return {
    title: hotelName,
    subtitle: joinDetails(
      formatter.formatDateRange(checkIn, checkOut),
      formatNights(checkIn, checkOut),
    ),
    imageUrl,
    body: html`<section class="card">
        <h2>${status === 'cancelled' ? 'This stay was cancelled' : 'The stay'}</h2>
        <ul>
          ${rows.map(renderRow)}
        </ul>
      </section>
      ${hotel ? renderHotel(hotel, formatter) : ''}`,
    footnote: getFootnote(hotel),
  };
}

function renderHotel(hotel: SharedHotel, formatter: PageFormatter): Html {
  const { description = '', photos = [], amenities, rating, reviewCount } = hotel;
  const rows = [
    { badge: renderBadge('sight', 'sight'), title: hotel.areaName, detail: hotel.address },
    {
      badge: renderBadge('bags', 'sight'),
      title: `Check in from ${formatter.formatTime(hotel.checkInTime)}`,
      detail: `Check out by ${formatter.formatTime(hotel.checkOutTime)}`,
    },
  ];
  const gallery = photos
    .filter(({ id }) => id !== hotel.photoId)
    .slice(0, MAX_GALLERY_PHOTOS)
    .map(({ id, caption }) => html`<img src="${getHotelPhotoPath(id)}" alt="${caption}" />`);
  const ratingSummary =
    rating === null
      ? 'No reviews yet'
      : `Rated ${rating.toFixed(1)} out of 10 in ${formatCount(reviewCount, 'review')}`;

  return html`<section class="card">
      <h2>About the hotel</h2>
      <p class="subtitle">${ratingSummary}</p>
      ${description ? html`<p class="description">${description}</p>` : ''}
      <ul>
        ${rows.map(renderRow)}
      </ul>
      <ul class="chips" aria-label="Amenities">
        ${amenities.map((amenity) => html`<li>${AMENITY_NAMES[amenity]}</li>`)}
      </ul>
    </section>
    <div class="photos">${gallery}</div>`;
}

function getFootnote(hotel: SharedHotel | null): string {
  return hotel?.isSandbox
    ? 'Shared from Daymark. This sandbox hotel is fictional.'
    : 'Shared from Daymark.';
}
