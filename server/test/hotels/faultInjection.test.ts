import type { ReservationEntry } from '@daymark/dev/hotels/supplier';
import { auditLedgers } from '@daymark/dev/payments/faultInjection/auditLedgers';
import { runFaultInjection } from '@daymark/dev/payments/faultInjection/runFaultInjection';
import type { PaymentEntry } from '@daymark/dev/payments/processor';
import { describe, expect, it } from 'vitest';

import { atlas, useTestServer } from '../support/testServer';

const { db } = await useTestServer();

describe('checkouts on two servers under injected faults', () => {
  it('leave the ledgers consistent', async () => {
    const report = await runFaultInjection({
      atlas,
      databases: [db, db],
      checkoutCount: 24,
      seed: 'test',
    });
    expect(report.crashes).toEqual(
      expect.arrayContaining([
        'after createPayment',
        'after createReservation',
        'after capturePayment',
      ]),
    );
    expect(report.violations).toEqual([]);
  });
});

describe('auditLedgers', () => {
  const createPayment = (status: PaymentEntry['status']) =>
    ({ reference: 'a', status }) as PaymentEntry;
  const reservation = { reference: 'a', status: 'confirmed' } as ReservationEntry;

  it.each([
    ['charge without a confirmed reservation', [createPayment('succeeded')], []],
    ['reservation without a charge', [createPayment('cancelled')], [reservation]],
    ['hold not released', [createPayment('requires_capture')], []],
  ])('reports a %s', (violation, payments, reservations) => {
    expect(auditLedgers({ payments, reservations, results: [], mails: [] })).toEqual([
      `a: ${violation}`,
    ]);
  });
});
