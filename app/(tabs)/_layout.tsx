import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { CrashedScreen } from '../../components/shell/CrashedScreen';
import { TabBar } from '../../components/shell/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} />}
      unstable_screenErrorBoundary={CrashedScreen}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
