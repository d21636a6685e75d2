import { formatMoney } from '@daymark/core/money/money';
import type { App } from '@daymark/server/app';
import { type Html, html } from '@daymark/server/html';
import { sendPage, UNLISTED } from '@daymark/server/http/page';
import formBody from '@fastify/formbody';

import { formatPaymentAmount, type PaymentEntry } from '../payments/processor';
import type { PaymentSandbox } from '../payments/sandbox';
import { TEST_CARDS } from '../payments/testCards';
import type { HotelSandbox } from './sandbox';
import type { ReservationEntry } from './supplier';

export const HOTEL_CONTROLS_PATH = '/dev/hotels';

/** Serves a page with the test cards, both ledgers, and controls for the hotel that was last quoted. */
export function registerHotelControls(
  { http }: App,
  hotelSandbox: HotelSandbox,
  paymentSandbox: PaymentSandbox,
): void {
  const { supplier, reservations } = hotelSandbox;
  const actions = { 'raise-price': supplier.raisePrice, 'sell-out': supplier.sellOut };

  http.register(async (scope) => {
    await scope.register(formBody);
    for (const [name, runAction] of Object.entries(actions)) {
      scope.post(`${HOTEL_CONTROLS_PATH}/${name}`, UNLISTED, (_request, reply) => {
        const hotel = supplier.getLastQuotedHotel();
        if (hotel) runAction(hotel.content.id);
        return reply.redirect(HOTEL_CONTROLS_PATH, 303);
      });
    }
  });

  http.get(HOTEL_CONTROLS_PATH, UNLISTED, (_request, reply) =>
    sendPage(
      reply,
      'Hotel sandbox',
      html`<section>
          <h2>Test cards</h2>
          ${Object.entries(TEST_CARDS).map(([outcome, number]) => html`<p>${number}: ${outcome}</p>`)}
          <p>
            Use any future expiry and any CVC. The last names Refused, Stall and Lost make the
            reservation do that.
          </p>
        </section>
        <section>
          <h2>
            Last at checkout: ${supplier.getLastQuotedHotel()?.content.name ?? 'no hotel yet'}
          </h2>
          <form method="post">
            <p>
              <button formaction="${HOTEL_CONTROLS_PATH}/raise-price">Raise its price</button>
              <button formaction="${HOTEL_CONTROLS_PATH}/sell-out">Sell it out</button>
            </p>
          </form>
        </section>
        <section>
          <h2>Reservations</h2>
          ${reservations.list().reverse().map(renderReservation)}
        </section>
        <section>
          <h2>Payments</h2>
          ${paymentSandbox.payments.list().reverse().map(renderPayment)}
        </section>`,
    ),
  );
  http.get(`${HOTEL_CONTROLS_PATH}.json`, UNLISTED, async () => ({
    reservations: reservations.list(),
    payments: paymentSandbox.payments.list(),
  }));
}

function renderReservation({ reference, reservationId, status, total }: ReservationEntry): Html {
  return html`<p>
    <b>${status}</b> ${formatMoney(total, 'en')}, ${reservationId}<br /><small>${reference}</small>
  </p>`;
}

function renderPayment({ reference, status, amount, currency, refunds }: PaymentEntry): Html {
  const refundTexts = refunds.map(
    (refund) => `, refunded ${formatPaymentAmount(refund.amount, currency)}`,
  );
  return html`<p>
    <b>${status}</b> ${formatPaymentAmount(amount, currency)}${refundTexts.join('')}<br /><small
      >${reference}</small
    >
  </p>`;
}
