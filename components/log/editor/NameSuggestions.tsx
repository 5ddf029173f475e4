import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';

interface NameSuggestionsProps {
  names: string[];
  selectedName: string;
  onSelect: (name: string) => void;
}

export function NameSuggestions({
  names,
  selectedName,
  onSelect,
}: NameSuggestionsProps): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <View className="gap-2 py-1">
      <Text role="heading" variant="overline">
        Suggestions
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
}
