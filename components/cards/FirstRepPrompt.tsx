import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardFan } from '@/components/cards/CardFan';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

interface FirstRepPromptProps {
  title: string;
  message: string;
}

export function FirstRepPrompt({ title, message }: FirstRepPromptProps): ReactElement {
  return (
    <Card className="mb-2 grow justify-center gap-4 pt-6">
      <CardFan cardWidth={96} />
      <View className="gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted-foreground">{message}</Text>
      </View>
      <Button label="Log a rep" onPress={() => router.navigate('/')} />
    </Card>
  );
}
