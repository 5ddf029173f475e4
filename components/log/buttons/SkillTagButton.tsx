import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface SkillTagButtonProps {
  name: string;
  onPress: () => void;
}

export function SkillTagButton({ name, onPress }: SkillTagButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${name}, change skill`}
      className="h-11 max-w-[36%] flex-row items-center gap-1 rounded-full border border-accent bg-selected pl-3.5 pr-2.5 active:opacity-70"
      onPress={onPress}
    >
      <Text
        variant="label"
        className="shrink text-[14px]"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
      <Icon as={ChevronDown} color="accent" size={16} />
    </Pressable>
  );
}
