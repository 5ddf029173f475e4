import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { HitRate } from '@/components/ui/hit-rate';
import { OutcomeBar } from '@/components/ui/outcome-bar';
import { Text } from '@/components/ui/text';
import { useEndSession } from '@/lib/hooks/log/useEndSession';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { getErrorMessage } from '@/lib/services/errors';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { formatCount, formatElapsedTime } from '@/lib/text/format';
import type { Folder } from '@/types/folder';
import type { MergedSession } from '@/types/session';

import { openRecap } from './openRecap';
import { useLogLayout } from './useLogLayout';

const MIN_FULL_LABEL_TEXT_WIDTH = 350;

function describeSession(
  { counts, startedAt, lastRepAt }: MergedSession,
  { sharing }: Folder,
): string {
  const totals = `${formatCount(countReps(counts), 'rep')} in ${formatElapsedTime(startedAt, lastRepAt)}.`;
  return sharing ? `${totals} It ends for everyone in this folder.` : totals;
}

/** Asks first, because an ended session cannot be reopened, and then opens the recap. */
export function EndSessionControl({ session }: { session: MergedSession }): ReactElement {
  const { textWidth } = useLogLayout();
  const folder = useActiveFolder();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {
    mutate: endSession,
    isPending,
    error,
    reset,
  } = useEndSession(() => {
    setIsDialogOpen(false);
    openRecap(session.id);
  });

  function closeDialog(): void {
    setIsDialogOpen(false);
    reset();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="End session"
        className="h-11 justify-center rounded-xl bg-muted px-3 active:opacity-70"
        onPress={() => setIsDialogOpen(true)}
      >
        <Text variant="label" className="text-[14px]" maxFontSizeMultiplier={1.2}>
          {textWidth >= MIN_FULL_LABEL_TEXT_WIDTH ? 'End session' : 'End'}
        </Text>
      </Pressable>
      {isDialogOpen && (
        <AlertDialog
          open
          title="End this session?"
          description={describeSession(session, folder)}
          confirmLabel="End and see recap"
          cancelLabel="Not yet"
          loading={isPending}
          error={error ? getErrorMessage(error) : undefined}
          onConfirm={endSession}
          onClose={closeDialog}
        >
          <View className="gap-2">
            <View className="flex-row items-baseline gap-2">
              <HitRate value={getHitRate(session.counts)} />
              <Text aria-hidden variant="caption">
                hit rate
              </Text>
            </View>
            <OutcomeBar counts={session.counts} />
          </View>
        </AlertDialog>
      )}
    </>
  );
}
