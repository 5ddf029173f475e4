import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SyncBadge } from '@/components/folders/SyncBadge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasSharingEnded } from '@/lib/hooks/folders/useHasSharingEnded';
import { useNow } from '@/lib/hooks/useNow';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { useCurrentSession } from '@/lib/hooks/useStoredData';
import { isSessionOpen } from '@/lib/sessions/mergeSessions';
import { formatElapsedTime } from '@/lib/text/format';

import { EndSessionControl } from './EndSessionControl';

/** The caption continues the text of the sync badge, if there is one. */
function formatSessionCaption(elapsedTime: string | null, hasBadge: boolean): string | null {
  if (hasBadge) return elapsedTime && `· ${elapsedTime}`;
  return elapsedTime ? `Session · ${elapsedTime}` : 'No session open';
}

/** Loads the session itself, so that a session whose reps are unreadable can still be ended. */
export function LogTitleBar({ viewSwitch }: { viewSwitch?: ReactNode }): ReactElement {
  const folder = useActiveFolder();
  const now = useNow();
  const hasBadge = useHasSharingEnded(folder.id) || folder.sharing !== null;
  const { data: session, isSuccess } = useCurrentSession(folder.id);
  const openSession = session && isSessionOpen(session, now) ? session : null;
  const elapsedTime = openSession && formatElapsedTime(openSession.startedAt, now);

  return (
    <View className="min-h-14 flex-row items-center gap-2 border-b border-border px-4 py-1">
      <View className="min-h-11 flex-1 justify-center">
        {/* The sync badge can be a button, so it is drawn over this one and not inside it. */}
        <Pressable
          role="button"
          aria-label={`${folder.name}, switch folder`}
          className="absolute inset-y-0 -left-2 right-0 rounded-xl active:bg-muted"
          onPress={() => router.navigate('/folders')}
        />
        <View aria-hidden className="pointer-events-none flex-row items-center gap-1">
          <Text variant="heading" className="shrink" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {folder.name}
          </Text>
          <Icon as={ChevronDown} size={18} />
        </View>
        <View pointerEvents="box-none" className="min-h-[18px] flex-row items-center gap-1">
          <SyncBadge folder={folder} variant="inline" />
          {isSuccess && (
            <View className="pointer-events-none flex-1">
              <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {formatSessionCaption(elapsedTime, hasBadge)}
              </Text>
            </View>
          )}
        </View>
      </View>
      {viewSwitch}
      {openSession && <EndSessionControl session={openSession} />}
    </View>
  );
}
