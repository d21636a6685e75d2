import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import { useTripSync } from '@/hooks/useTripSync';
import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { DestinationScreen } from '@/screens/explore/DestinationScreen';
import { BuilderScreen } from '@/screens/modals/BuilderScreen';
import { TripScreen } from '@/screens/trip/TripScreen';
import { accountWords } from '@/words/account';
import { builderWords } from '@/words/builder';
import { commonWords } from '@/words/common';
import { dotted } from '@/words/grammar';

import { linking } from './linking';
import { navigatorRef } from './navigator';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  // Upcoming trips must reach the device whichever screen the app is opened on.
  useTripSync();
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
      documentTitle={{ formatter: (options) => dotted(options?.title, commonWords.appName) }}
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
        <Stack.Screen name="Trip" component={TripScreen} getId={({ params }) => params.tripId} />
        <Stack.Screen
          name="Credits"
          component={CreditsScreen}
          options={{ title: accountWords.credits }}
        />
        <Stack.Group screenOptions={{ animation: isStill ? 'none' : 'slide_from_bottom' }}>
          <Stack.Screen
            name="Builder"
            component={BuilderScreen}
            options={{ title: builderWords.title }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
