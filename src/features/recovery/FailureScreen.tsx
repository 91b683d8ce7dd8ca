import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { MessageView } from '@/components/ui/MessageView';
import { ActionDock, Screen, ScrollContent } from '@/components/ui/Screen';

import { IconIllustration } from './IconIllustration';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
  /** Docked at the bottom. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The layout of every screen that is shown in place of the journal, possibly at launch. */
export function FailureScreen({
  icon,
  title,
  message,
  actions,
  children,
}: FailureScreenProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <ScrollContent>
        <MessageView
          illustration={<IconIllustration icon={icon} />}
          title={title}
          message={message}
        />
        {children}
      </ScrollContent>
      {actions !== undefined && <ActionDock>{actions}</ActionDock>}
    </Screen>
  );
}
