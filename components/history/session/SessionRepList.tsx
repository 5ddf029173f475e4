import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';

import { Text } from '@/components/ui/text';
import { describeRep } from '@/lib/history/describeRep';
import type { SessionDetails } from '@/lib/hooks/history/useSessionDetails';
import { useActiveFolder, useSettings } from '@/lib/hooks/useSettings';
import { canDeleteRep } from '@/lib/services/deleteReps';
import type { Rep } from '@/types/rep';

import { DeleteRepDialog } from './DeleteRepDialog';
import { RepRow } from './RepRow';

interface SessionRepListProps extends Pick<SessionDetails, 'reps' | 'targets'> {
  header: ReactElement;
}

export function SessionRepList({ reps, targets, header }: SessionRepListProps): ReactElement {
  const folder = useActiveFolder();
  const { labels } = useSettings();
  const [repToDelete, setRepToDelete] = useState<Rep | null>(null);
  const newestFirstReps = useMemo(() => [...reps].reverse(), [reps]);
  return (
    <>
      <FlashList
        data={newestFirstReps}
        keyExtractor={(rep) => rep.id}
        // Anchoring to the first row would scroll the header away as synced reps arrive above it.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={
          reps.every((rep) => canDeleteRep(folder, rep)) ? null : (
            <Text variant="caption" className="px-4 pb-4">
              Only the person who shared this folder can delete the other reps.
            </Text>
          )
        }
        renderItem={({ item: rep, index }) => (
          <RepRow
            outcome={rep.outcome}
            description={describeRep(rep, targets, labels)}
            isFirst={index === 0}
            isLast={index === reps.length - 1}
            onDelete={canDeleteRep(folder, rep) ? () => setRepToDelete(rep) : undefined}
          />
        )}
      />
      {repToDelete && (
        <DeleteRepDialog
          folder={folder}
          rep={repToDelete}
          repTitle={describeRep(repToDelete, targets, labels).title}
          onClose={() => setRepToDelete(null)}
        />
      )}
    </>
  );
}
