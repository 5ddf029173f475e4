import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { OutcomeIcon } from '@/components/ui/outcome-icon';
import { useSettings } from '@/lib/hooks/useSettings';
import { formatTapSubject } from '@/lib/rounds/tapSubject';
import type { LatestTap } from '@/stores/tapStore';
import type { NamedTarget } from '@/types/target';

import { StatusEmphasis, StatusRow } from './StatusRow';
import { UndoCountdown } from './UndoCountdown';

interface UndoBarProps {
  latestTap: LatestTap;
  targets: NamedTarget[];
  onUndo: () => void;
}

export function UndoBar({ latestTap, targets, onUndo }: UndoBarProps): ReactElement {
  const { tap, targetIds, status, expiresAtMs } = latestTap;
  const label = useSettings().labels[tap.outcome];
  const subject = formatTapSubject(targets, targetIds);

  if (status === 'undone') {
    return (
      <StatusRow className="bg-selected" icon={<Icon as={Undo2} color="accent" size={18} />}>
        <StatusEmphasis>Removed</StatusEmphasis> {label} · {subject}
      </StatusRow>
    );
  }
  return (
    <View>
      <StatusRow
        className="gap-2 bg-muted pr-0"
        icon={<OutcomeIcon outcome={tap.outcome} size={18} />}
        trailing={
          <Button
            label="Undo"
            icon={Undo2}
            variant="link"
            size="compact"
            className="h-12 px-3.5"
            loading={status === 'undoing'}
            onPress={() => onUndo()}
          />
        }
      >
        <StatusEmphasis>{label}</StatusEmphasis> · {subject}
      </StatusRow>
      {status === 'undoable' && <UndoCountdown expiresAtMs={expiresAtMs} />}
    </View>
  );
}
