import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ErrorMessage } from './ErrorMessage';

/** An error above a docked button. It scrolls, so a long message cannot push the button off screen. */
export function DockedError({ message }: { message: string | null }): ReactElement | null {
  if (message === null) return null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      tabIndex={0}
      className="max-h-36 grow-0 rounded-input bg-dangerSoft"
      contentContainerClassName="px-2.5 py-3"
    >
      <ErrorMessage message={message} />
    </ScrollView>
  );
}
