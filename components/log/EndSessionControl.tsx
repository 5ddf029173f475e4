import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useShowError } from '@/components/layout/useShowError';
import { AlertDialog } from '@/components/ui/alert-dialog';
import { HitRate } from '@/components/ui/hit-rate';
import { OutcomeBar } from '@/components/ui/outcome-bar';
import { Text } from '@/components/ui/text';
import { useEndSession } from '@/lib/hooks/log/useEndSession';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { formatCount, formatElapsedTime } from '@/lib/text/format';

import { useLogLayout } from './useLogLayout';

const MIN_FULL_LABEL_TEXT_WIDTH = 350;

/** The "End session" button, and the dialog that then offers the recap. */
export function EndSessionControl({ hasOpenSession }: { hasOpenSession: boolean }): ReactElement {
  const { textWidth } = useLogLayout();
  const showError = useShowError();
  const { mutate: endSession, data: endedSession, isPending, reset } = useEndSession();

  function openRecap(sessionId: string): void {
    reset();
    router.navigate(`/session/${sessionId}?recap=1`);
  }

  return (
    <>
      {hasOpenSession && (
        <Pressable
          role="button"
          aria-label="End session"
          disabled={isPending}
          className="h-11 justify-center rounded-xl bg-muted px-3 active:opacity-70 disabled:opacity-40"
          onPress={() => endSession(undefined, { onError: showError })}
        >
          <Text variant="label" className="text-[14px]" maxFontSizeMultiplier={1.2}>
            {textWidth >= MIN_FULL_LABEL_TEXT_WIDTH ? 'End session' : 'End'}
          </Text>
        </Pressable>
      )}
      {endedSession && (
        <AlertDialog
          open
          title="Session ended"
          description={`${formatCount(countReps(endedSession.counts), 'rep')} in ${formatElapsedTime(endedSession.startedAt, endedSession.lastRepAt)}.`}
          confirmLabel="See recap"
          cancelLabel="Done"
          onConfirm={() => openRecap(endedSession.id)}
          onClose={reset}
        >
          <View className="gap-2">
            <View className="flex-row items-baseline gap-2">
              <HitRate value={getHitRate(endedSession.counts)} />
              <Text aria-hidden variant="caption">
                hit rate
              </Text>
            </View>
            <OutcomeBar counts={endedSession.counts} />
          </View>
        </AlertDialog>
      )}
    </>
  );
}
