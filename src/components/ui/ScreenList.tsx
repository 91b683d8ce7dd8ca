import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { useContentPadding } from './useContentPadding';

// On by default, where it scrolls a newly inserted first row out of view.
const MAINTAIN_VISIBLE_CONTENT_POSITION = { disabled: true };

/** A virtualized list that fills a screen. In a tab, pressing the tab again scrolls it to the top. */
export function ScreenList<Item>(listProps: FlashListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={MAINTAIN_VISIBLE_CONTENT_POSITION}
      {...listProps}
    />
  );
}
