import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/api/currentUser';

import { SIGNED_IN_AREAS } from './areas';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement | null {
  const user = useCurrentUser();
  const tabs = SIGNED_IN_AREAS.flatMap((area) => area.tab ?? []).filter(
    (tab) => tab.isVisible?.(user) ?? true,
  );
  if (tabs.length === 0) return null;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {({ route }) => <tab.component route={{ params: route.params }} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
