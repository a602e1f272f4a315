import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { BottomTabBar } from '@/components/navigation/BottomTabBar';
import { colorTokens } from '@/design/tokens';

const SCREEN_OPTIONS = {
  headerShown: false,
  sceneStyle: { backgroundColor: colorTokens.background },
};

export default function TabNavigator(): ReactElement {
  return <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <BottomTabBar {...props} />} />;
}
