import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';

export function NewerVersionScreen(): ReactElement {
  return (
    <FailureScreen
      icon="arrow-up-circle-outline"
      title="Update Dayhue to open this journal"
      message="It was saved by a newer version of the app. Your journal is safe, and nothing has been changed."
    />
  );
}
