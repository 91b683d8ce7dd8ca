import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, layout } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { FormScrollView } from './FormScrollView';
import { Backdrop, Overlay, type OverlayProps } from './Overlay';

const SLIDE_DISTANCE = 64;
const CLOSE_DRAG_DISTANCE = 72;
// `className` has no effect on `Animated.View`.
const PANEL_LAYOUT = { width: '100%', maxWidth: layout.contentMaxWidth, flexShrink: 1 } as const;

type BottomSheetProps = PropsWithChildren<OverlayProps>;

function SheetPanel({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.medium }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
      else offset.set(withTiming(0, { duration: durations.short }));
    });

  return (
    <View className="flex-1 items-center justify-end" style={{ paddingTop: top }}>
      <Backdrop onPress={onClose} />
      <Animated.View style={[PANEL_LAYOUT, panelStyle]}>
        <View className="shrink rounded-t-[28px] bg-background">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="gap-2 px-4 py-2">
              <View className="h-[5px] w-9 self-center rounded-full bg-border" />
              <View className="flex-row items-center gap-3 pl-1">
                <AppText role="heading" variant="subtitle" className="flex-1">
                  {title}
                </AppText>
                <IconButton label="Close" icon="close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <FormScrollView
            className="gap-4 px-4"
            style={{ paddingBottom: Math.max(bottom, layout.screenPadding) }}
          >
            {children}
          </FormScrollView>
        </View>
      </Animated.View>
    </View>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <Overlay {...props}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
