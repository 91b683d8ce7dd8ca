import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { layout } from '@/theme/tokens';

/** A text field stores its view here while it has focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({ current: null });

/**
 * Scrolls the focused field into view when the keyboard takes part of the screen, which iOS does not
 * do for a scroll view that shrinks. `contentProps` style the content, not the viewport.
 */
export function FormScrollView({ className = '', ...contentProps }: ViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);

  function revealFocusedField(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (contentRef.current === null) return;

    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + layout.screenPadding - viewportHeight;
      if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      // The first tap on a button acts, and does not only close the keyboard.
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerClassName="grow"
      onLayout={revealFocusedField}
    >
      <FocusedFieldContext value={focusedFieldRef}>
        <View
          ref={contentRef}
          collapsable={false}
          className={`grow ${className}`}
          {...contentProps}
        />
      </FocusedFieldContext>
    </ScrollView>
  );
}
