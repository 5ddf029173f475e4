import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

interface ExcludedGroupRowProps {
  name: string;
  onInclude: () => void;
}

export function ExcludedGroupRow({ name, onInclude }: ExcludedGroupRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-[14px] border border-dashed border-muted-foreground/40 px-3.5 py-1">
      <View className="flex-1">
        <Text variant="label" className="text-muted-foreground" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Text variant="caption" className="text-xs" maxFontSizeMultiplier={1.3}>
          Left out this session
        </Text>
      </View>
      <Button
        label="Bring back"
        aria-label={`Bring back ${name}`}
        variant="link"
        size="compact"
        onPress={() => onInclude()}
      />
    </View>
  );
}
