import type { ReactElement } from 'react';

import { IconIllustration } from '@/components/ui/IconIllustration';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScrollContent } from '@/components/ui/Screen';

export function NewerVersionScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <MessageView
          illustration={<IconIllustration icon="arrow-up-circle-outline" />}
          title="Update Dayhue to open this journal"
          message="It was saved by a newer version of the app. Your journal is safe, and nothing has been changed."
        />
      </ScrollContent>
    </Screen>
  );
}
