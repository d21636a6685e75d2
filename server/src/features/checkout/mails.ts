import { getLabelledName } from '@daymark/core/hotels/hotel';
import { formatMoney, isZeroMoney } from '@daymark/core/money/money';
import { DateTime } from 'luxon';

import { html } from '../../html';
import type { Mail } from '../../mailer';
import { renderMailLayout } from '../../mailLayout';
import type { Checkout } from './store';

const LOCALE = 'en';

type Detail = [label: string, value: string];

export function createConfirmationMail(checkout: Checkout): Mail {
  const { hotel, quote, guest, reservationId } = checkout;
  return createMail(checkout, 'Your stay is confirmed', [
    ['Confirmation', reservationId ?? ''],
    ['Guest', `${guest.firstName} ${guest.lastName}`],
    ['Address', hotel.address],
    ...quote.rooms.map(({ name, beds, hasBreakfast }): Detail => [
      'Room',
      `${name}, ${beds}${hasBreakfast ? ', with breakfast' : ''}`,
    ]),
    ['Paid', formatMoney(quote.total, LOCALE)],
    ...quote.dueAtHotel.map(({ label, amount }): Detail => [
      'Due at the hotel',
      `${formatMoney(amount, LOCALE)} (${label})`,
    ]),
    ['Cancellation', describeCancellationTerms(checkout)],
  ]);
}

export function createCancellationMail(checkout: Checkout): Mail {
  const { refund, reservationId } = checkout;
  const hasRefund = refund && !isZeroMoney(refund);
  return createMail(checkout, 'Your stay is cancelled', [
    ['Confirmation', reservationId ?? ''],
    [
      'Refund',
      hasRefund
        ? `${formatMoney(refund, LOCALE)}, to the card you paid with`
        : 'None, under the terms of this rate',
    ],
  ]);
}

export function createFailureMail(checkout: Checkout): Mail {
  return createMail(checkout, 'Your stay could not be booked', [
    ['Payment', 'You have not been charged. Any hold on your card is being released.'],
  ]);
}

function createMail(
  { guest, hotel, checkIn, checkOut }: Checkout,
  title: string,
  extraDetails: Detail[],
): Mail {
  const hotelName = getLabelledName(hotel);
  const details: Detail[] = [
    ['Check-in', `${formatDate(checkIn)}, from ${hotel.checkInTime}`],
    ['Check-out', `${formatDate(checkOut)}, by ${hotel.checkOutTime}`],
    ...extraDetails,
  ];
  const paragraphs = details.map(
    ([label, value]) =>
      html`<p style="margin: 0 0 12px; text-align: left">
        <span style="font-size: 13px; color: #63636b">${label}</span><br />${value}
      </p>`,
  );
  return {
    to: guest.email,
    subject: `${title}: ${hotelName}`,
    text: [`${title}: ${hotelName}`, '', ...details.map((detail) => detail.join(': ')), ''].join(
      '\n',
    ),
    html: renderMailLayout(title, hotelName, html`${paragraphs}`),
  };
}

function describeCancellationTerms({ quote, hotel }: Checkout): string {
  if (quote.refundWindows.length === 0) return 'Non-refundable';
  const windows = quote.refundWindows.map(({ until, refund }) => {
    const deadline = DateTime.fromISO(until, { zone: hotel.timeZone, locale: LOCALE });
    return `${formatMoney(refund, LOCALE)} back until ${deadline.toFormat('d MMMM yyyy, HH:mm')}.`;
  });
  return `${windows.join(' ')} No refund after that. Times are the hotel's.`;
}

function formatDate(date: string): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: LOCALE }).toFormat('cccc d MMMM yyyy');
}
