import type { HotelResult, HotelSummary } from '@daymark/core/hotels/hotel';

import { type HotelDistances, measureDistances, type PlannedSights } from './planDistance';
import type { SupplierClient } from './supplierClient';
import { type HotelRate, MAX_HOTELS_PER_RATE_REQUEST, type RateRequest } from './supplierProtocol';

export type BatchSearch = {
  supplier: Pick<SupplierClient, 'searchHotels' | 'listRates'>;
  request: Omit<RateRequest, 'hotelIds'>;
  pendingSights: Promise<PlannedSights | undefined>;
};

type MeasuredHotel = { hotel: HotelSummary; distances: HotelDistances };

/**
 * Requests the rates of a place's hotels in concurrent batches. `mapBatch` gets the available
 * hotels of each batch as soon as its rates arrive.
 */
export async function searchInBatches<Output>(
  { supplier, request, pendingSights }: BatchSearch,
  mapBatch: (results: HotelResult[]) => Output,
): Promise<Output[]> {
  async function measureHotels(hotels: HotelSummary[]): Promise<MeasuredHotel[]> {
    const sights = await pendingSights;
    return hotels.map((hotel) => ({
      hotel,
      distances: measureDistances(hotel, request.place, sights),
    }));
  }

  async function searchBatch(hotels: HotelSummary[]): Promise<Output> {
    const [rates, measuredHotels] = await Promise.all([
      supplier.listRates({ ...request, hotelIds: hotels.map(({ id }) => id) }),
      measureHotels(hotels),
    ]);
    return mapBatch(joinRates(measuredHotels, rates));
  }

  const pendingOutputs = supplier
    .searchHotels(request.place)
    .then((hotels) => Promise.all(splitIntoBatches(hotels).map(searchBatch)));
  // `pendingSights` can reject before any batch awaits it.
  const [outputs] = await Promise.all([pendingOutputs, pendingSights]);
  return outputs;
}

function splitIntoBatches(hotels: HotelSummary[]): HotelSummary[][] {
  const batches: HotelSummary[][] = [];
  for (let index = 0; index < hotels.length; index += MAX_HOTELS_PER_RATE_REQUEST) {
    batches.push(hotels.slice(index, index + MAX_HOTELS_PER_RATE_REQUEST));
  }
  return batches;
}

/** Drops the hotels that have no rate. */
function joinRates(measuredHotels: MeasuredHotel[], rates: HotelRate[]): HotelResult[] {
  const ratesByHotelId = new Map(rates.map((rate) => [rate.hotelId, rate]));
  return measuredHotels.flatMap(({ hotel, distances: { centreKm, planDistance } }) => {
    const rate = ratesByHotelId.get(hotel.id);
    if (!rate) return [];
    const { price, hasFreeCancellation, hasBreakfast } = rate;
    // The spread comes last, since V8 is slow to add properties to a copy that a spread has made.
    return { price, hasFreeCancellation, hasBreakfast, centreKm, planDistance, ...hotel };
  });
}
