import { randomInt } from 'node:crypto';

import type { StayDates } from '@daymark/core/hotels/criteria';
import type { HotelSummary } from '@daymark/core/hotels/hotel';
import type { RoomOffer, StaySelection } from '@daymark/core/hotels/rooms';
import { isSameMoney, type Money } from '@daymark/core/money/money';
import type {
  AvailabilityRequest,
  Customer,
  HotelRate,
  QuoteReply,
  QuoteRequest,
  RateRequest,
  ReservationRequest,
  SearchRequest,
} from '@daymark/server/features/hotels/supplierProtocol';

import type { Catalogue, SandboxHotel } from './catalogue';
import type { Ledger } from './ledger';
import { findLowestRate, type Inventory, listRoomOffers, quoteRooms } from './offers';
import { listRoomTypes } from './roomTypes';

const MAX_PAGE_SIZE = 250;
const PRICE_RISE_FACTOR = 1.1;

export type ReservationEntry = {
  reference: string;
  reservationId: string;
  status: 'confirmed' | 'refused' | 'cancelled';
  selection: StaySelection;
  total: Money;
  guestEmail: string;
};

type QuoteTokenPayload = QuoteRequest & { total: Money };

export type SandboxSupplier = {
  searchHotels(request: SearchRequest): { hotels: HotelSummary[]; nextCursor: string | null };
  listRates(request: RateRequest): HotelRate[];
  findRooms(hotelId: string, request: AvailabilityRequest): RoomOffer[][] | undefined;
  createQuote(request: QuoteRequest): QuoteReply;
  createReservation(reference: string, request: ReservationRequest): ReservationEntry;
  cancelReservation(reference: string): ReservationEntry | undefined;
  getLastQuotedHotel(): SandboxHotel | undefined;
  raisePrice(hotelId: string): void;
  sellOut(hotelId: string): void;
};

export function createSandboxSupplier(
  catalogue: Catalogue,
  reservations: Ledger<ReservationEntry>,
): SandboxSupplier {
  const priceFactors = new Map<string, number>();
  const soldOutHotelIds = new Set<string>();
  let lastQuotedHotel: SandboxHotel | undefined;

  function listReservedRoomIds(hotel: SandboxHotel, { checkIn, checkOut }: StayDates): string[] {
    if (soldOutHotelIds.has(hotel.content.id)) {
      return listRoomTypes(hotel).flatMap(({ id, roomCount }) => Array<string>(roomCount).fill(id));
    }
    return reservations
      .list()
      .filter(
        ({ status, selection }) => status === 'confirmed' && selection.hotelId === hotel.content.id,
      )
      .filter(({ selection }) => selection.checkIn < checkOut && checkIn < selection.checkOut)
      .flatMap(({ selection }) => selection.rooms.map(({ roomId }) => roomId));
  }

  function getInventory(
    hotel: SandboxHotel,
    { checkIn, checkOut }: StayDates,
    { rateTier }: Customer,
  ): Inventory {
    const nightlyUsd = hotel.nightlyUsd * (priceFactors.get(hotel.content.id) ?? 1);
    const reservedRoomIds = listReservedRoomIds(hotel, { checkIn, checkOut });
    return { hotel: { ...hotel, nightlyUsd }, checkIn, checkOut, tier: rateTier, reservedRoomIds };
  }

  function createQuote({ selection, customer }: QuoteRequest): QuoteReply {
    const hotel = catalogue.findHotel(selection.hotelId);
    const quote = hotel && quoteRooms(getInventory(hotel, selection, customer), selection.rooms);
    if (!quote) return { status: 'sold_out' };
    lastQuotedHotel = hotel;
    const payload: QuoteTokenPayload = { selection, customer, total: quote.total };
    return {
      status: 'available',
      quote,
      quoteToken: Buffer.from(JSON.stringify(payload)).toString('base64url'),
    };
  }

  return {
    createQuote,

    searchHotels(request) {
      const hotels = catalogue.listHotels(request.place.id);
      const startIndex = Number(request.cursor ?? 0);
      const endIndex = startIndex + Math.min(request.pageSize, MAX_PAGE_SIZE);
      return {
        hotels: hotels.slice(startIndex, endIndex).map(({ content }) => content),
        nextCursor: endIndex < hotels.length ? String(endIndex) : null,
      };
    },

    listRates(request) {
      const hotelIds = new Set(request.hotelIds);
      return catalogue
        .listHotels(request.place.id)
        .filter(({ content }) => hotelIds.has(content.id))
        .flatMap(
          (hotel) =>
            findLowestRate(getInventory(hotel, request, request.customer), request.rooms) ?? [],
        );
    },

    findRooms(hotelId, request) {
      const hotel = catalogue.findHotel(hotelId);
      if (!hotel) return undefined;
      const inventory = getInventory(hotel, request, request.customer);
      return request.rooms.map((occupancy) => listRoomOffers(inventory, occupancy));
    },

    createReservation(reference, { quoteToken, guest }) {
      const existingEntry = reservations.get(reference);
      if (existingEntry) return existingEntry;

      const quoted: QuoteTokenPayload = JSON.parse(Buffer.from(quoteToken, 'base64url').toString());
      const current = createQuote(quoted);
      const isBookable =
        current.status === 'available' && isSameMoney(current.quote.total, quoted.total);
      return reservations.set(reference, {
        reference,
        reservationId: `RSV-${randomInt(100_000, 1_000_000)}`,
        status: isBookable && guest.lastName.toLowerCase() !== 'refused' ? 'confirmed' : 'refused',
        selection: quoted.selection,
        total: quoted.total,
        guestEmail: guest.email,
      });
    },

    cancelReservation(reference) {
      const entry = reservations.get(reference);
      return entry?.status === 'confirmed'
        ? reservations.set(reference, { ...entry, status: 'cancelled' })
        : entry;
    },

    getLastQuotedHotel: () => lastQuotedHotel,
    raisePrice(hotelId) {
      priceFactors.set(hotelId, (priceFactors.get(hotelId) ?? 1) * PRICE_RISE_FACTOR);
    },
    sellOut(hotelId) {
      soldOutHotelIds.add(hotelId);
    },
  };
}
