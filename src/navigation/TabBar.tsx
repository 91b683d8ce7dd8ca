import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useContentPadding } from '@/components/ui/useContentPadding';
import { layout } from '@/theme/tokens';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; idle: IconName }> = {
  Today: { selected: 'sunny', idle: 'sunny-outline' },
  Calendar: { selected: 'calendar', idle: 'calendar-outline' },
  Insights: { selected: 'stats-chart', idle: 'stats-chart-outline' },
};

/** VoiceOver has no tab trait. It speaks the buttons inside a tab bar as tabs. */
const ROLES = Platform.select({
  ios: { bar: 'tabbar', tab: 'button' } as const,
  default: { bar: 'tablist', tab: 'tab' } as const,
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { paddingHorizontal } = useContentPadding();

  return (
    <View
      collapsable={false}
      accessibilityRole={ROLES.bar}
      className="flex-row border-t border-border bg-surface"
      style={{ paddingHorizontal, paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[route.name as keyof TabParamList];
        const color = isSelected ? 'primary' : 'textMuted';

        return (
          <Touchable
            key={route.key}
            role={ROLES.tab}
            label={route.name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
            className="flex-1 items-center justify-center gap-0.5"
            style={{ minHeight: layout.tabBarHeight }}
          >
            <View
              className={`h-[30px] w-[60px] items-center justify-center rounded-full ${isSelected ? 'bg-primarySoft' : 'bg-surface'}`}
            >
              <Icon name={isSelected ? icons.selected : icons.idle} size={21} color={color} />
            </View>
            <AppText variant="dense" isStrong={isSelected} color={color}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
