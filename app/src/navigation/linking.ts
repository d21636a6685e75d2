import { staySelectionSchema } from '@daymark/core/hotels/rooms';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { parseJson } from '@/lib/parseJson';

import type { StackRoutes } from './routes';

const serverAddress: string | undefined = process.env.EXPO_PUBLIC_API_URL;

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL('/'), ...(serverAddress ? [serverAddress] : [])],
  // A share link has the server page's path, which is outside /app.
  getStateFromPath: (path, options) =>
    getStateFromPath(path.replace(/^\/?shared\//, '/app/shared/'), options),
  config: {
    // The API owns the rest of the server's paths.
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Explore: 'explore', Trips: 'trips', Account: 'account' } },
      Destination: 'explore/:destinationId',
      HelpMeChoose: 'choose',
      Builder: 'plan',
      Trip: 'trips/:tripId',
      HotelSearch: 'hotels',
      Hotel: 'hotels/:hotelId',
      Checkout: {
        path: 'checkout',
        parse: { selection: (json: string) => parseJson(json, staySelectionSchema) },
        stringify: { selection: (selection: unknown) => JSON.stringify(selection) },
      },
      Confirmation: 'stays/:stayId/confirmation',
      Stays: 'stays',
      Stay: 'stays/:stayId',
      Shared: 'shared/:token',
      Credits: 'credits',
      SignIn: 'sign-in',
      SignInLink: 'sign-in/:token',
      Paywall: 'premium',
    },
  },
};
