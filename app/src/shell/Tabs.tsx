import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MeButton } from '../features/members';
import type { TabName } from '../navigation/routes';
import { TabAccessoryContext } from '../ui/layout/Header';
import { features } from './features';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const order: TabName[] = ['Discover', 'People', 'Events', 'Feed', 'Chats'];
const tabs = order.flatMap((name) => features.find(({ tab }) => tab?.name === name)?.tab ?? []);
const meButton = <MeButton />;

export function Tabs(): ReactNode {
  return (
    <TabAccessoryContext value={meButton}>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {tabs.map(({ name, Screen }) => (
          <Tab.Screen key={name} name={name} component={Screen} />
        ))}
      </Tab.Navigator>
    </TabAccessoryContext>
  );
}
