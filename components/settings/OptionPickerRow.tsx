import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list';

interface OptionPickerRowProps<Value> {
  label: string;
  icon: LucideIcon;
  /** Shown in the sheet, under its title. */
  description: string;
  options: readonly Value[];
  value: Value;
  formatOption: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A row that shows `value` and opens a sheet of `options`. */
export function OptionPickerRow<Value extends number>({
  label,
  icon,
  description,
  options,
  value,
  formatOption,
  onChange,
}: OptionPickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={formatOption(value)}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        open={isOpen}
        title={label}
        description={description}
        onClose={() => setIsOpen(false)}
      >
        <View className="-m-1 flex-row flex-wrap">
          {options.map((option) => (
            <View key={option} className="w-1/2 p-1">
              <Chip
                label={formatOption(option)}
                selected={option === value}
                className="rounded-xl"
                onPress={() => selectOption(option)}
              />
            </View>
          ))}
        </View>
      </ActionSheet>
    </>
  );
}
