import type { StayQuery } from '@daymark/core/hotels/criteria';
import type { StaySelection } from '@daymark/core/hotels/rooms';
import type { CalendarDate } from '@daymark/core/time/dates';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Gate } from '@/lib/gates';

export type TabRoutes = { Explore: undefined; Trips: undefined; Account: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Destination: { destinationId: string };
  HelpMeChoose: undefined;
  Builder: undefined;
  Trip: { tripId: string; tab?: string; day?: CalendarDate };
  HotelSearch:
    | { tripId?: string; placeId?: string; checkIn?: CalendarDate; checkOut?: CalendarDate }
    | undefined;
  Hotel: { hotelId: string; tripId?: string } & Partial<StayQuery>;
  Checkout: { selection?: StaySelection; tripId?: string } | undefined;
  Confirmation: { stayId: string };
  Stays: undefined;
  Stay: { stayId: string };
  Shared: { token: string };
  Credits: undefined;
  SignIn: Pick<Gate, 'reason'> | undefined;
  SignInLink: { token: string };
  Paywall: Pick<Gate, 'reason'> | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
