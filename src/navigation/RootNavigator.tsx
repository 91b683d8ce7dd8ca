import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { TransitionGuard } from '@/components/ui/TransitionGuard';
import { YearScreen } from '@/features/calendar/YearScreen';
import { DayEditorScreen } from '@/features/checkIn/DayEditorScreen';
import { ImportScreen } from '@/features/importExport/ImportScreen';
import { SaveCopyScreen } from '@/features/importExport/SaveCopyScreen';
import { TagDetailScreen } from '@/features/insights/TagDetailScreen';
import { ManageTagsScreen } from '@/features/settings/ManageTagsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { useRefreshToday } from '@/state/dateContext';
import { ColorSchemeContext } from '@/theme/ColorSchemeContext';
import { palettes, type ColorScheme } from '@/theme/tokens';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, danger } = palettes[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

function StackScreenLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <TransitionGuard />}
    </>
  );
}

export function RootNavigator(): ReactElement {
  const refreshToday = useRefreshToday();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[use(ColorSchemeContext)]}
      onStateChange={refreshToday}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="DayEditor"
          component={DayEditorScreen}
          options={{ presentation: 'modal' }}
        />
        {/* A swipe to the right shows the previous year, so only the edge swipe goes back. */}
        <Stack.Screen
          name="Year"
          component={YearScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="TagDetail" component={TagDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ManageTags" component={ManageTagsScreen} />
        <Stack.Screen name="SaveCopy" component={SaveCopyScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
