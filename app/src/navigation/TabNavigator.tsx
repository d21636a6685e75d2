import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import Luggage from 'lucide-react-native/icons/luggage';
import type { PropsWithChildren, ReactNode } from 'react';

import { Coverable } from '@/components/views/Coverable';
import { AccountScreen } from '@/screens/tabs/AccountScreen';
import { ExploreScreen } from '@/screens/tabs/ExploreScreen';
import { TripsScreen } from '@/screens/tabs/TripsScreen';
import { accountWords } from '@/words/account';
import { exploreWords } from '@/words/explore';
import { tripsWords } from '@/words/trips';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Explore', title: exploreWords.title, icon: Compass, screen: ExploreScreen },
  { name: 'Trips', title: tripsWords.title, icon: Luggage, screen: TripsScreen },
  { name: 'Account', title: accountWords.title, icon: CircleUserRound, screen: AccountScreen },
] as const;

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {TABS.map(({ name, title, icon: TabIcon, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title,
            tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

function TabScene({ children }: PropsWithChildren): ReactNode {
  return <Coverable isCovered={!useIsFocused()}>{children}</Coverable>;
}
