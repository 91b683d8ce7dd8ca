import { use, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { ColorSchemeContext, usePalette } from '@/theme/ColorSchemeContext';
import { textStyles } from '@/theme/tokens';

import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';
import { FocusedFieldContext } from './FormScrollView';

interface TextFieldProps extends TextInputProps {
  label: string;
  counter?: { length: number; maxLength: number };
  errorMessage?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  counter,
  errorMessage = null,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const fieldRef = useRef<View>(null);
  const focusedFieldRef = use(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  function changeFocus(hasFocus: boolean): void {
    focusedFieldRef.current = hasFocus ? fieldRef.current : null;
    setIsFocused(hasFocus);
  }

  return (
    <View ref={fieldRef} collapsable={false} className="gap-2">
      <View className="flex-row items-baseline justify-between gap-3 px-1">
        <AppText aria-hidden variant="label" isStrong className="shrink">
          {label}
        </AppText>
        {counter && (
          <AppText
            variant="caption"
            color="textMuted"
            accessibilityLabel={`${counter.length} of ${counter.maxLength} characters`}
          >
            {`${counter.length}/${counter.maxLength}`}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        autoComplete="off"
        returnKeyType="done"
        keyboardAppearance={use(ColorSchemeContext)}

        // Android paints the highlight in exactly this color. iOS also uses it for the caret.
        selectionColor={Platform.OS === 'android' ? palette.selection : palette.primary}
        cursorColor={palette.primary}
        selectionHandleColor={palette.primary}
        maxFontSizeMultiplier={textStyles.body.maxScale}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        className={`min-h-[52px] rounded-input border bg-surface px-4 py-2 font-regular text-input text-text outline-none placeholder:text-textMuted ${errorMessage === null ? validBorderClass : 'border-danger'}`}
        {...inputProps}
      />
      <ErrorMessage message={errorMessage} />
    </View>
  );
}
