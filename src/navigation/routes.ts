import type { NavigatorScreenParams } from '@react-navigation/native';

import type { DateKey } from '@/domain/dateKey';
import type { CalendarParams } from '@/features/calendar/CalendarScreen';

export type TabParamList = {
  Today: undefined;
  Calendar: CalendarParams;
  Insights: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DayEditor: { date: DateKey };
  Year: { year: number };
  TagDetail: { tagId: string };
  Settings: undefined;
  ManageTags: undefined;
  SaveCopy: undefined;
  Import: undefined;
};

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
