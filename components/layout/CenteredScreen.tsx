import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** A full screen that needs no provider, for states outside the router. */
export function CenteredScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="grow justify-center py-16"
      alwaysBounceVertical={false}
    >
      <StatusBar style="auto" />
      {children}
    </ScrollView>
  );
}
