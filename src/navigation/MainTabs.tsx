import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { ProfileTabScreen } from '../screens/profiles/ProfileTabScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrendsScreen } from '../screens/trends/TrendsScreen';
import type { TabParams } from './routeTypes';
import { TabBar } from './TabBar';
import { TabQueryScope } from './TabQueryScope';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabQueryScope name={route.name}>{children}</TabQueryScope>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Trends" component={TrendsScreen} />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Profile" component={ProfileTabScreen} />
    </Tabs.Navigator>
  );
}
