import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { BottomBar, TABS_BY_ROUTE_NAME } from '@/components/BottomBar';

export default function TabLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBar {...props} />}>
      {Object.keys(TABS_BY_ROUTE_NAME).map((routeName) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
