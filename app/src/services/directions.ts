import type { TransportBooking } from '@daymark/core/bookings/transport';
import { isLocated, type Point } from '@daymark/core/geo/point';
import type { Day } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import { Linking, Platform } from 'react-native';

import { venueWords } from '@/words/venue';

import { showErrorToast } from './toasts';

/** Returns the item's coordinates, or else its place name as a search query, if it has either. */
export function getDestination(item: PlanItem, day: Day): Point | string | undefined {
  if (isLocated(item)) return item;
  return item.placeName ? `${item.placeName}, ${day.placeName}` : undefined;
}

/** A booking's item is located at its arrival, but the user is heading for its departure. */
export function getDepartureQuery({ fromName, fromCode }: TransportBooking): string {
  return `${fromName} ${fromCode}`.trim();
}

/** Hands over to the phone's maps app, with a position or else the name of a place. */
export function openDirections(to: Point | string): void {
  const destination = encodeURIComponent(typeof to === 'string' ? to : `${to.lat},${to.lng}`);
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
  openMapUrl(url);
}

export function searchMap(query: string): void {
  const encodedQuery = encodeURIComponent(query);
  openMapUrl(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?q=${encodedQuery}`
      : `https://www.google.com/maps/search/?api=1&query=${encodedQuery}`,
  );
}

function openMapUrl(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast(venueWords.noMaps));
}
