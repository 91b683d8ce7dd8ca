import { use, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { ColorSchemeContext, usePalette } from '@/theme/ColorSchemeContext';
import { textStyles } from '@/theme/tokens';

import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';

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
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className="gap-2">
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
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.primary}
        maxFontSizeMultiplier={textStyles.body.maxScale}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`min-h-[52px] rounded-input border bg-surface px-4 py-2 font-regular text-input text-text outline-none ${errorMessage === null ? validBorderClass : 'border-danger'}`}
        {...inputProps}
      />
      <ErrorMessage message={errorMessage} />
    </View>
  );
}
