import type { ScheduleEntry } from '@daymark/core/bookings/schedule';
import type { LooseEnd } from '@daymark/core/bookings/toSort';
import type { TransportBooking } from '@daymark/core/bookings/transport';

import type { BookingFormDefaults } from './useBookingForm';

/** The sheet that is open on the Bookings tab. */
export type BookingSheetState =
  | { kind: 'form'; defaults: BookingFormDefaults }
  | { kind: 'details' | 'delete'; entry: ScheduleEntry }
  | { kind: 'task'; task: LooseEnd }
  | { kind: 'relocate'; booking: TransportBooking };

export type SetBookingSheet = (sheet: BookingSheetState | null) => void;
