import { joinDetails } from '@daymark/core/wording/grammar';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import { useTripSync } from '@/hooks/useTripSync';
import { useUserSync } from '@/hooks/useUserSync';
import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { CheckoutScreen } from '@/screens/checkout/CheckoutScreen';
import { ConfirmationScreen } from '@/screens/checkout/ConfirmationScreen';
import { StayScreen } from '@/screens/checkout/StayScreen';
import { StaysScreen } from '@/screens/checkout/StaysScreen';
import { DestinationScreen } from '@/screens/explore/DestinationScreen';
import { HelpMeChooseScreen } from '@/screens/explore/HelpMeChooseScreen';
import { HotelScreen } from '@/screens/hotels/HotelScreen';
import { HotelSearchScreen } from '@/screens/hotels/HotelSearchScreen';
import { BuilderScreen } from '@/screens/modals/BuilderScreen';
import { PaywallScreen } from '@/screens/modals/PaywallScreen';
import { SignInLinkScreen } from '@/screens/modals/SignInLinkScreen';
import { SignInScreen } from '@/screens/modals/SignInScreen';
import { SharedScreen } from '@/screens/shared/SharedScreen';
import { TripScreen } from '@/screens/trip/TripScreen';
import { accountWords } from '@/words/account';
import { builderWords } from '@/words/builder';
import { checkoutWords, stayWords } from '@/words/checkout';
import { commonWords } from '@/words/common';
import { helpMeChooseWords } from '@/words/explore';
import { hotelSearchWords } from '@/words/hotels';
import { paywallWords } from '@/words/paywall';
import { signInWords } from '@/words/signIn';

import { linking } from './linking';
import { navigatorRef } from './navigator';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useReminderTaps } from './useReminderTaps';
import { useSignInAgain } from './useSignInAgain';

const Stack = createStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  // Upcoming trips must reach the device whichever screen the app is opened on.
  useTripSync();
  useUserSync();
  useSignInAgain();
  useReminderTaps();
  const colors = useColors();
  const isStill = useReducedMotion() || Platform.OS === 'web';
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors],
  );

  return (
    <NavigationContainer
      ref={navigatorRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => joinDetails(options?.title, commonWords.appName) }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isStill ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Destination" component={DestinationScreen} />
        <Stack.Screen
          name="HelpMeChoose"
          component={HelpMeChooseScreen}
          options={{ title: helpMeChooseWords.title }}
        />
        <Stack.Screen name="Trip" component={TripScreen} getId={({ params }) => params.tripId} />
        <Stack.Screen name="Shared" component={SharedScreen} getId={({ params }) => params.token} />
        <Stack.Screen
          name="Credits"
          component={CreditsScreen}
          options={{ title: accountWords.credits }}
        />
        <Stack.Screen
          name="HotelSearch"
          component={HotelSearchScreen}
          options={{ title: hotelSearchWords.title }}
        />
        <Stack.Screen name="Hotel" component={HotelScreen} getId={({ params }) => params.hotelId} />
        <Stack.Screen
          name="Checkout"
          component={CheckoutScreen}
          options={{ title: checkoutWords.title }}
        />
        <Stack.Screen
          name="Confirmation"
          component={ConfirmationScreen}
          options={{ title: stayWords.title }}
        />
        <Stack.Screen
          name="Stays"
          component={StaysScreen}
          options={{ title: stayWords.listTitle }}
        />
        <Stack.Screen name="Stay" component={StayScreen} options={{ title: stayWords.title }} />
        <Stack.Group screenOptions={{ animation: isStill ? 'none' : 'slide_from_bottom' }}>
          <Stack.Screen
            name="Builder"
            component={BuilderScreen}
            options={{ title: builderWords.title }}
          />
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ title: signInWords.title }}
          />
          <Stack.Screen
            name="SignInLink"
            component={SignInLinkScreen}
            getId={({ params }) => params.token}
            options={{ title: signInWords.title }}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ title: paywallWords.title }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
