import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { Mode } from '@/types/profile';

const MODE_OPTIONS = [
  { mode: 'athlete', label: 'Athlete', description: 'Track my own skills', icon: User },
  { mode: 'coach', label: 'Coach', description: 'Track stunt groups', icon: Users },
] as const;

interface ModePickerProps {
  value: Mode;
  onChange: (mode: Mode) => void;
}

export function ModePicker({ value, onChange }: ModePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Mode" className="flex-row gap-2">
      {MODE_OPTIONS.map(({ mode, label, description, icon }) => (
        <PressableCard
          key={mode}
          role="radio"
          aria-label={`${label}, ${description}`}
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          className={mergeClasses(
            'flex-1 gap-2',
            mode === value ? 'border-2 border-accent bg-selected p-[13px] pr-[7px]' : 'p-3.5 pr-2',
          )}
        >
          <Icon as={icon} color="accent" size={24} />
          <View>
            <Text variant="heading" maxFontSizeMultiplier={1.6}>
              {label}
            </Text>
            <Text variant="caption" className="text-xs">
              {description}
            </Text>
          </View>
        </PressableCard>
      ))}
    </View>
  );
}
