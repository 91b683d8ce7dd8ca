import { useRef, useState } from 'react';

import { playHaptic } from './haptics';
import { dismissToast } from './toast';

interface Submission<Arguments extends unknown[]> {
  submit: (...args: Arguments) => void;
  errorMessage: string | null;
}

/**
 * Runs `action` and keeps the error message that it resolves with, or null on success. A call made
 * while the previous one is pending is ignored, so a double tap acts once.
 */
export function useSubmission<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<string | null>,
): Submission<Arguments> {
  const isPendingRef = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(args: Arguments): Promise<void> {
    isPendingRef.current = true;
    setErrorMessage(null);
    const message = await action(...args).finally(() => {
      isPendingRef.current = false;
    });
    if (message !== null) {
      // The toast of an earlier success would cover and contradict the error.
      dismissToast();
      playHaptic('error');
    }
    setErrorMessage(message);
  }

  return {
    errorMessage,
    submit: (...args) => {
      if (!isPendingRef.current) void runAction(args);
    },
  };
}
