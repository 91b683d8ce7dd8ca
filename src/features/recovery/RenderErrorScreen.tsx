import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { FailureScreen } from './FailureScreen';

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <FailureScreen
      icon="leaf-outline"
      title="Something went wrong"
      message="Dayhue couldn’t show this screen. Everything you have saved is safe."
      actions={<Button label="Try again" onPress={onRetry} />}
    />
  );
}
