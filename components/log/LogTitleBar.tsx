import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useNow } from '@/lib/hooks/useNow';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { useCurrentSession } from '@/lib/hooks/useStoredData';
import { isSessionOpen } from '@/lib/sessions/mergeSessions';
import { formatElapsedTime } from '@/lib/text/format';

import { EndSessionControl } from './EndSessionControl';

/** Loads the session itself, so that a session whose reps are unreadable can still be ended. */
export function LogTitleBar({ viewSwitch }: { viewSwitch?: ReactNode }): ReactElement {
  const folder = useActiveFolder();
  const now = useNow();
  const { data: session, isSuccess } = useCurrentSession(folder.id);
  const openSession = session && isSessionOpen(session, now) ? session : null;

  return (
    <View className="min-h-14 flex-row items-center gap-2 border-b border-border px-4 py-1">
      <Pressable
        role="button"
        aria-label={`${folder.name}, switch folder`}
        className="min-h-11 flex-1 justify-center active:opacity-60"
        onPress={() => router.navigate('/folders')}
      >
        <View className="flex-row items-center gap-1">
          <Text variant="heading" className="shrink" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {folder.name}
          </Text>
          <Icon as={ChevronDown} size={18} />
        </View>
        <View className="min-h-[18px] flex-row items-center gap-1">
          {isSuccess && (
            <Text
              variant="caption"
              className="shrink"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {openSession
                ? `Session · ${formatElapsedTime(openSession.startedAt, now)}`
                : 'No session open'}
            </Text>
          )}
        </View>
      </Pressable>
      {viewSwitch}
      <EndSessionControl hasOpenSession={openSession !== null} />
    </View>
  );
}
