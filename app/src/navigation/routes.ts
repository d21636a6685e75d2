import type { CalendarDate } from '@daymark/core/time/dates';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Gate } from '@/lib/gates';

export type TabRoutes = { Explore: undefined; Trips: undefined; Account: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Destination: { destinationId: string };
  Builder: undefined;
  Trip: { tripId: string; tab?: string; day?: CalendarDate };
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
