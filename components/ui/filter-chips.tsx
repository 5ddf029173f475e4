import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from './chip';

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice in one scrolling row, which extends over the screen's padding to its edges. */
export function FilterChips<Value extends string | number | null>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
