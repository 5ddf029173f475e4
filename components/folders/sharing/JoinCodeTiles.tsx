import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function JoinCodeTiles({ code }: { code: string }): ReactElement {
  const characters = Array.from(code);
  return (
    <View
      accessible
      role="img"
      // The spaces make a screen reader spell the code.
      aria-label={`Join code ${characters.join(' ')}`}
      className="flex-row gap-2"
    >
      {characters.map((character, index) => (
        <View
          key={index}
          className="min-h-[60px] flex-1 items-center justify-center rounded-[14px] bg-muted"
        >
          <Text variant="figure" className="text-[34px] leading-[42px]">
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}
