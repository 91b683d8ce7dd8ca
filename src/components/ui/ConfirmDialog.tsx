import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ErrorMessage } from './ErrorMessage';
import { FormScrollView } from './FormScrollView';
import { Backdrop, Overlay } from './Overlay';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

interface DialogContentProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Text that the user must type before confirming. */
  requiredText?: string;
  /** Shown below the message. */
  children?: ReactNode;
  /** Resolves with an error message, which keeps the dialog open, or with null. */
  onConfirm: () => Promise<string | null>;
  onClose: () => void;
}

function DialogContent({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  requiredText,
  children,
  onConfirm,
  onClose,
}: DialogContentProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  const { submit, errorMessage } = useSubmission(onConfirm);

  return (
    <FormScrollView
      className="items-center justify-center px-5"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <Backdrop onPress={onClose} />
      <Card className="my-4 w-full max-w-[400px] gap-4 px-5 pb-3 pt-6">
        <View className="gap-2 px-1">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </View>
        {children}
        {requiredText !== undefined && (
          <TextField
            label={`Type ${requiredText} to confirm`}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <ErrorMessage message={errorMessage} />
        <View className="gap-1">
          <Button
            variant="danger"
            label={confirmLabel}
            isDisabled={requiredText !== undefined && typedText.trim() !== requiredText}
            onPress={submit}
          />
          <Button variant="plain" label={cancelLabel} onPress={onClose} />
        </View>
      </Card>
    </FormScrollView>
  );
}

interface ConfirmDialogProps extends Omit<DialogContentProps, 'onConfirm'> {
  isOpen: boolean;
  onConfirm?: DialogContentProps['onConfirm'];
  /** Called once the dialog has left the screen. Navigate here, not in `onConfirm`. */
  onClosed?: (wasConfirmed: boolean) => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isOpen,
  onConfirm,
  onClosed,
  ...contentProps
}: ConfirmDialogProps): ReactElement {
  const wasConfirmedRef = useRef(false);
  const isPendingRef = useRef(false);

  async function confirmAndClose(): Promise<string | null> {
    isPendingRef.current = true;
    const errorMessage = (await onConfirm?.()) ?? null;
    isPendingRef.current = false;
    if (errorMessage === null) {
      wasConfirmedRef.current = true;
      contentProps.onClose();
    }
    return errorMessage;
  }

  /** An action that has started cannot be cancelled, so the dialog stays to show its outcome. */
  function cancelDialog(): void {
    if (!isPendingRef.current) contentProps.onClose();
  }

  function reportOutcome(): void {
    onClosed?.(wasConfirmedRef.current);
    wasConfirmedRef.current = false;
  }

  return (
    <Overlay
      title={contentProps.title}
      isOpen={isOpen}
      onClose={cancelDialog}
      onClosed={reportOutcome}
    >
      <DialogContent {...contentProps} onConfirm={confirmAndClose} onClose={cancelDialog} />
    </Overlay>
  );
}
