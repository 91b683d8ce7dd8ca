import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { playHaptic } from './haptics';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[26px] bg-surfaceMuted p-1"
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            className={`min-h-11 min-w-[26%] grow items-center justify-center rounded-[22px] px-1.5 ${isSelected ? 'bg-primary' : ''}`}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          >
            <AppText
              variant="label"
              isStrong={isSelected}
              color={isSelected ? 'onPrimary' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
