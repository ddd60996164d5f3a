import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-raised">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            className="flex-1 p-[3px]"
          >
            <View
              className={mergeClassNames(
                'min-h-[42px] grow justify-center rounded-[11px] p-1',
                isSelected && (option.isDisabled ? 'bg-border' : 'bg-accent'),
              )}
            >
              <AppText
                variant="bodyStrong"
                isCompact
                className={mergeClassNames(
                  'text-center',
                  isSelected ? 'text-onAccent' : 'text-secondary',
                  option.isDisabled && 'text-muted',
                )}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
