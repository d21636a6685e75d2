import type { Hotel } from '@daymark/core/hotels/hotel';
import type { Price, Quote } from '@daymark/core/hotels/rates';
import type { RoomOffer } from '@daymark/core/hotels/rooms';
import type { Money } from '@daymark/core/money/money';

export const sampleHotel: Hotel = {
  id: 'casa-do-rio',
  name: 'Casa do Rio',
  stars: 4,
  rating: 9.1,
  reviewCount: 412,
  areaName: 'Baixa',
  lat: 38.711,
  lng: -9.137,
  photoId: null,
  amenities: ['wifi', 'pool'],
  isSandbox: true,
  address: '12 Garden Lane, Baixa, Lisbon',
  description: 'A restored merchant’s house with a quiet courtyard.',
  timeZone: 'Europe/Lisbon',
  checkInTime: '15:00',
  checkOutTime: '11:00',
  photos: [],
  reviews: [{ author: 'Ines', date: '2027-03-02', rating: 9, text: 'A perfect base.' }],
};

export const samplePrice: Price = {
  tier: 'member',
  total: toEuros('1249.50'),
  nightly: toEuros('416.50'),
  standardNightly: toEuros('462.78'),
  savingPercent: 10,
};

export const sampleRoomOffer: RoomOffer = {
  id: 'classic',
  name: 'Classic room',
  description: '20 m² · Courtyard side',
  photoId: null,
  availableCount: 5,
  bedOptions: [
    { id: 'double', label: '1 double bed', sleeps: 2 },
    { id: 'twin', label: '2 single beds', sleeps: 2 },
  ],
  rates: [{ id: 'saver', price: samplePrice, hasBreakfast: false, freeCancellationUntil: null }],
};

export const sampleQuote: Omit<Quote, 'rooms' | 'refundWindows'> = {
  tier: 'member',
  subtotal: toEuros('1300.00'),
  discount: toEuros('130.00'),
  taxes: toEuros('79.50'),
  total: samplePrice.total,
  dueAtHotel: [{ label: 'City tax', amount: toEuros('24.00') }],
};

export function toEuros(amount: string): Money {
  return { amount, currency: 'EUR' };
}
