import type { HotelSearch } from '@daymark/assistant/tools/hotels/hotelSearch';
import type { Tier, User } from '@daymark/core/accounts/user';
import { splitParty, type StayQuery, toStayCriteria } from '@daymark/core/hotels/criteria';
import type { Hotel, HotelResult } from '@daymark/core/hotels/hotel';
import type { Quote, RateTier } from '@daymark/core/hotels/rates';
import type { RoomAvailability, StaySelection } from '@daymark/core/hotels/rooms';
import type { TripDetail } from '@daymark/core/trips/trip';

import { ApiError, notFound } from '../../http/apiError';
import type { Log } from '../../log';
import { encodeBatch, encodeSearchReply } from './encodeSearch';
import { findPlannedSights } from './planDistance';
import { type BatchSearch, searchInBatches } from './search';
import type { Photo, SupplierClient } from './supplierClient';
import type { AvailabilityRequest, Customer } from './supplierProtocol';

const RATE_TIERS: Record<Tier, RateTier> = {
  guest: 'standard',
  free: 'member',
  premium: 'premium',
};

type Traveller = Pick<User, 'tier' | 'passport'>;

/** `trip` may be a promise, so that it is read while the supplier works. */
type Search = Omit<HotelSearch, 'trip'> & { trip?: TripDetail | Promise<TripDetail> };

/** Every method rejects with the ApiError `unavailable` if there is no supplier or it fails. */
export type HotelService = {
  searchHotels(search: Search): Promise<HotelResult[]>;
  /** The reply to `GET /hotels`, which is serialised one batch at a time as the rates arrive. */
  searchHotelsJson(search: Search): Promise<Buffer>;
  readHotel(hotelId: string): Promise<Hotel>;
  readPhoto(photoId: string): Promise<Photo>;
  listRooms(traveller: Traveller, hotelId: string, query: StayQuery): Promise<RoomAvailability[]>;
  createQuote(
    traveller: Traveller,
    selection: StaySelection,
  ): Promise<{ quote: Quote; quoteToken: string }>;
};

export function createHotelService(supplier: SupplierClient | undefined, log: Log): HotelService {
  async function callSupplier<Result>(
    request: (client: SupplierClient) => Promise<Result>,
  ): Promise<Result> {
    if (!supplier) throw new ApiError('unavailable', 'Hotel search is unavailable');
    try {
      return await request(supplier);
    } catch (err) {
      log.warn({ err }, 'A hotel supplier request failed');
      throw new ApiError('unavailable', 'Hotel search is unavailable. Try again in a moment');
    }
  }

  function prepareSearch({ traveller, place, query, trip }: Search): BatchSearch {
    const { id, name, country, lat, lng } = place;
    return {
      supplier: {
        searchHotels: (searchedPlace) =>
          callSupplier((client) => client.searchHotels(searchedPlace)),
        listRates: (request) => callSupplier((client) => client.listRates(request)),
      },
      request: {
        ...toAvailabilityRequest(traveller, query),
        place: { id, name, country, lat, lng },
      },
      pendingSights: Promise.resolve(trip).then(
        (tripDetail) => tripDetail && findPlannedSights(tripDetail, place, query),
      ),
    };
  }

  return {
    async searchHotels(search) {
      const batches = await searchInBatches(prepareSearch(search), (results) => results);
      return batches.flat();
    },

    async searchHotelsJson(search) {
      const encodedBatches = await searchInBatches(prepareSearch(search), encodeBatch);
      return encodeSearchReply(search.place, encodedBatches);
    },

    async readHotel(hotelId) {
      const hotel = await callSupplier((client) => client.findHotel(hotelId));
      if (!hotel) throw notFound('hotel');
      return hotel;
    },

    async readPhoto(photoId) {
      const photo = await callSupplier((client) => client.findPhoto(photoId));
      if (!photo) throw notFound('photo');
      return photo;
    },

    async listRooms(traveller, hotelId, query) {
      const request = toAvailabilityRequest(traveller, query);
      const offersByRoom = await callSupplier((client) => client.findRooms(hotelId, request));
      if (!offersByRoom) throw notFound('hotel');
      return request.rooms.map((occupancy, index) => ({
        occupancy,
        offers: offersByRoom[index] ?? [],
      }));
    },

    async createQuote(traveller, selection) {
      const customer = toCustomer(traveller);
      const reply = await callSupplier((client) => client.createQuote({ selection, customer }));
      if (reply.status === 'sold_out') {
        throw new ApiError('sold_out', 'That room is no longer available. Choose another');
      }
      return reply;
    },
  };
}

function toCustomer({ tier, passport }: Traveller): Customer {
  return { rateTier: RATE_TIERS[tier], country: passport };
}

function toAvailabilityRequest(traveller: Traveller, query: StayQuery): AvailabilityRequest {
  const rooms = splitParty(toStayCriteria(query));
  return { checkIn: query.in, checkOut: query.out, rooms, customer: toCustomer(traveller) };
}
