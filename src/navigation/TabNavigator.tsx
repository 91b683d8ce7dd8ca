import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { TodayScreen } from '@/features/checkIn/TodayScreen';
import { InsightsScreen } from '@/features/insights/InsightsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** The tab bar covers the bottom inset, so the screens above it have none. */
function TabScreenLayout({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
    </Tab.Navigator>
  );
}
