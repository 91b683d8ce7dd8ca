import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface MessageViewProps {
  illustration: ReactNode;
  title?: string;
  message: string;
  /** The actions that the message offers. */
  children?: ReactNode;
}

/** An empty, finished or failed state, centered in the space that is left. */
export function MessageView({
  illustration,
  title,
  message,
  children,
}: MessageViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3.5 px-2">
      {illustration}
      <View className="max-w-full gap-1.5">
        {title !== undefined && (
          <AppText role="heading" variant="heading" className="text-center">
            {title}
          </AppText>
        )}
        <AppText color="textMuted" className="max-w-[340px] self-center text-center">
          {message}
        </AppText>
      </View>
      {children !== undefined && <View className="max-w-full gap-1">{children}</View>}
    </View>
  );
}
