import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FigureTile } from '@/components/ui/figure-tile';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import type { BackupSummary } from '@/lib/backup/summarizeBackup';
import { useNow } from '@/lib/hooks/useNow';
import { useHasProfile } from '@/lib/hooks/useSettings';
import { formatCount, formatDay, formatNumber, formatTimeOfDay } from '@/lib/text/format';

const MERGE_NOTE =
  'Restoring merges this with what’s already on your phone. Nothing is doubled, and a rep that was deleted in either one stays deleted.';
const FIRST_LAUNCH_NOTE =
  'Your name, labels and settings come back too. A folder that was shared returns as a private copy that you can share or join again.';

export function BackupContents({ summary }: { summary: BackupSummary }): ReactElement {
  const { createdAt, displayName, repCount, cardCount, folders } = summary;
  const now = useNow();
  const hasProfile = useHasProfile();
  return (
    <>
      <View className="gap-0.5 py-1">
        <Text role="heading" variant="heading">{`${displayName}’s backup`}</Text>
        <Text className="text-muted-foreground">
          {`${formatDay(createdAt, now, { withWeekday: true })} · ${formatTimeOfDay(createdAt)}`}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <FigureTile label={repCount === 1 ? 'Rep' : 'Reps'} value={formatNumber(repCount)} />
        <FigureTile
          label={folders.length === 1 ? 'Folder' : 'Folders'}
          value={formatNumber(folders.length)}
        />
        <FigureTile label={cardCount === 1 ? 'Card' : 'Cards'} value={formatNumber(cardCount)} />
      </View>
      <ListGroup footer={hasProfile ? MERGE_NOTE : FIRST_LAUNCH_NOTE}>
        {folders.map((folder) => (
          <ListRow
            key={folder.id}
            icon={Folder}
            label={folder.name}
            value={formatCount(folder.repCount, 'rep')}
          />
        ))}
      </ListGroup>
    </>
  );
}
