import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { type Tab, TabBar } from './TabBar';

export function TabNavigator({ tabs }: { tabs: Tab[] }): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
