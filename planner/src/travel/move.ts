import type { TransportBooking } from '@daymark/core/bookings/transport';

import type { Locale } from '../setting/locale';
import type { DatedDraft, TripTime } from './tripClock';

/** Time off a vehicle, somewhere that is not one of the stops. */
export type Layover = { after: TransportBooking; from: TripTime; until: TripTime };

/** An absence from the stops: the way in, the way home, the way between two, or a day out and back. */
export type Move = {
  /** Undefined at an end that is none of the trip's stops. */
  from?: Locale;
  to?: Locale;
  /** From the door of one lodging to the door of the next. */
  leavesAt: TripTime;
  arrivesAt: TripTime;
  /** The dates on the tickets, though the way to or from the terminal may cross midnight. */
  departureDay: number;
  arrivalDay: number;
  isLongFlight: boolean;
  drafts: DatedDraft[];
  layovers: Layover[];
  /** Its last booking, when that ends at none of the stops. */
  looseEnd?: TransportBooking;
  /** It is a short way by land, so it may be half of a day out whose other half is not booked yet. */
  mayBeDayOut: boolean;
};
