import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { durations, layout } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { announceMessage } from './announceMessage';

/** Keeps the toast above the docked Save button. */
const OFFSET_ABOVE_TAB_BAR = 88;
const MINIMUM_DURATION_MS = 1500;
const DURATION_PER_CHARACTER_MS = 60;
const ANIMATION = {
  enter: FadeInDown.duration(durations.medium),
  exit: FadeOut.duration(durations.short),
};

function ToastPill({ message }: { message: string }): ReactElement {
  return (
    <View className="mx-4 flex-row items-center gap-2 self-center rounded-[22px] bg-text px-[18px] py-2.5">
      <Icon name="checkmark-circle" size={18} color="background" />
      <AppText variant="label" isStrong color="background" className="shrink">
        {message}
      </AppText>
    </View>
  );
}

export function showToast(message: string): void {
  announceMessage(message);
  toast.custom(<ToastPill message={message} />, {
    duration: MINIMUM_DURATION_MS + DURATION_PER_CHARACTER_MS * message.length,
  });
}

export function dismissToast(): void {
  toast.dismiss();
}

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      visibleToasts={1}
      // The iOS overlay is modal to VoiceOver, and would hide the app while a toast shows.
      fullWindowOverlay={false}
      animation={ANIMATION}
      offset={bottom + layout.tabBarHeight + OFFSET_ABOVE_TAB_BAR}
    />
  );
}
