import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Text } from './text';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the whole control. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={mergeClasses('flex-row rounded-xl bg-muted', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            // VoiceOver has no trait for a tab, and would read the segment as plain text.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={mergeClasses(
                'min-h-10 grow items-center justify-center rounded-[9px] p-1',
                isSelected ? 'bg-primary' : 'bg-muted',
              )}
            >
              <Text
                maxFontSizeMultiplier={1.4}
                className={mergeClasses(
                  'text-center text-[14px]',
                  isSelected
                    ? 'font-semibold text-primary-foreground'
                    : 'font-medium text-muted-foreground',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
