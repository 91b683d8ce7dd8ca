import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ActionDock, Screen, ScrollContent } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { shiftDate } from '@/domain/dateKey';
import { useDateFormatter, useRefreshToday, useToday } from '@/state/dateContext';
import { useServices } from '@/state/servicesContext';

import { AdSlot } from './AdSlot';
import { CarriedInputNotice } from './CarriedInputNotice';
import { EntryFields } from './EntryFields';
import { HeaderCircle } from './HeaderCircle';
import { SaveButton } from './SaveButton';
import { useEntryDraft } from './useEntryDraft';

function TodayHeader(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useDateFormatter();

  return (
    <View className="px-1 pt-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="eyebrow" color="primary" className="shrink">
          {formatDate(today, 'fullWithoutYear')}
        </AppText>
        <Touchable
          label="Yesterday"
          onPress={() => navigation.navigate('DayEditor', { date: shiftDate(today, -1) })}
          className="min-h-11 flex-row items-center gap-0.5"
        >
          <Icon name="chevron-back" size={14} color="primary" />
          <AppText variant="caption" isStrong color="primary">
            Yesterday
          </AppText>
        </Touchable>
      </View>
      <AppText role="heading" variant="title">
        How was your day?
      </AppText>
    </View>
  );
}

export function TodayScreen(): ReactElement {
  const { adBanner } = useServices();
  const refreshToday = useRefreshToday();
  const today = useToday();
  const { draftStore, hasEntry } = useEntryDraft(today);

  return (
    <Screen>
      <HeaderCircle draftStore={draftStore} />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollContent>
          <TodayHeader />
          <CarriedInputNotice draftStore={draftStore} />
          <EntryFields draftStore={draftStore} />
          {/* Last in the scrolling content, so a late banner does not move or cover a control. */}
          <AdSlot adBanner={adBanner} />
        </ScrollContent>
        <ActionDock>
          <SaveButton
            draftStore={draftStore}
            hasEntry={hasEntry}
            shownDate={today}
            refreshDate={refreshToday}
          />
        </ActionDock>
      </KeyboardAvoidingView>
    </Screen>
  );
}
