import type { StayInput } from '@daymark/core/bookings/stay';

import type { Transaction } from '../../db/database';
import { stays } from './tables';

export async function insertStaysBookedElsewhere(
  tx: Transaction,
  tripId: string,
  inputs: StayInput[],
): Promise<void> {
  if (inputs.length === 0) return;
  await tx
    .insert(stays)
    .values(inputs.map((input) => ({ ...input, tripId, status: 'confirmed' as const })));
}
