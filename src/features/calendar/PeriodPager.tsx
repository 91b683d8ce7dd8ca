import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { announceMessage } from '@/components/ui/announceMessage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';

const SWIPE_DISTANCE = 40;

interface PeriodPagerProps {
  unit: 'month' | 'year';
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

/** A card that steps through months or years by its arrows or a horizontal swipe. */
export function PeriodPager({
  unit,
  title,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: PropsWithChildren<PeriodPagerProps>): ReactElement {
  const [hasStepped, setHasStepped] = useState(false);

  useEffect(() => {
    if (hasStepped) announceMessage(title);
  }, [hasStepped, title]);

  function stepPeriod(step: -1 | 1): void {
    setHasStepped(true);
    playHaptic('selection');
    onStep(step);
  }

  const swipeGesture = Gesture.Pan()
    .withTestId(`${unit}-swipe`)
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted) return;
      if (translationX > SWIPE_DISTANCE && hasPrevious) stepPeriod(-1);
      if (translationX < -SWIPE_DISTANCE && hasNext) stepPeriod(1);
    });

  return (
    <Card className="px-2.5 pb-3 pt-2.5">
      <View className="flex-row items-center px-0.5">
        <IconButton
          variant="plain"
          label={`Previous ${unit}`}
          icon="chevron-back"
          isDisabled={!hasPrevious}
          onPress={() => stepPeriod(-1)}
        />
        <AppText role="heading" variant="heading" className="flex-1 text-center">
          {title}
        </AppText>
        <IconButton
          variant="plain"
          label={`Next ${unit}`}
          icon="chevron-forward"
          isDisabled={!hasNext}
          onPress={() => stepPeriod(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </Card>
  );
}
