import { router } from 'expo-router';
import compact from 'lodash/compact';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';

import { useShowError } from '@/components/layout/useShowError';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { useToast } from '@/components/ui/toast';
import { useDeletionCheck } from '@/lib/hooks/log/useDeletionCheck';
import type { LogState } from '@/lib/hooks/log/useLogState';
import type { TargetActions } from '@/lib/hooks/log/useTargetActions';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { updateTarget } from '@/lib/services/targets';
import type { NamedTarget } from '@/types/target';

import { DeleteTargetDialog } from './DeleteTargetDialog';

interface TargetMenuProps {
  state: LogState;
  /** Undefined while the menu is closed. */
  target?: NamedTarget;
  actions: TargetActions;
  isFloorView: boolean;
  onChangeSkillTag: () => void;
  onClose: () => void;
}

export function TargetMenu({
  state,
  target,
  actions,
  isFloorView,
  onChangeSkillTag,
  onClose,
}: TargetMenuProps): ReactElement {
  const folderId = useActiveFolder().id;
  const showToast = useToast();
  const showError = useShowError();
  const updateMutation = useServiceMutation(updateTarget);
  const deletionCheck = useDeletionCheck();

  function archiveTarget({ id, displayName }: NamedTarget): void {
    updateMutation.mutate(
      { folderId, targetId: id, archived: true },
      { onSuccess: () => showToast(`${displayName} archived`), onError: showError },
    );
  }

  function listSheetActions(menuTarget: NamedTarget): SheetAction[] {
    const { id, kind } = menuTarget;
    const index = state.listedTargets.indexOf(menuTarget);
    const isGroup = kind === 'group';
    const canMoveDown = index >= 0 && index < state.listedTargets.length - 1;
    return compact([
      isGroup &&
        isFloorView && {
          label: 'Leave out this session',
          description: 'Rounds on this phone skip this group.',
          icon: UserMinus,
          onPress: () => actions.toggleGroupExclusion(id),
        },
      isGroup && !isFloorView && { label: 'Tag a skill', icon: Tag, onPress: onChangeSkillTag },
      {
        label: 'Edit',
        icon: Pencil,
        onPress: () => router.navigate(`/target-editor?targetId=${id}`),
      },
      index > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => actions.moveTarget(id, -1) },
      canMoveDown && {
        label: 'Move down',
        icon: ArrowDown,
        onPress: () => actions.moveTarget(id, 1),
      },
      { label: 'Archive', icon: Archive, onPress: () => archiveTarget(menuTarget) },
      {
        label: 'Delete',
        icon: Trash,
        destructive: true,
        onPress: () => deletionCheck.mutate(menuTarget, { onError: showError }),
      },
    ]);
  }

  return (
    <>
      {target && (
        <ActionSheet
          open
          title={target.displayName}
          description={target.note || undefined}
          actions={listSheetActions(target)}
          onClose={onClose}
        />
      )}
      {deletionCheck.data && (
        <DeleteTargetDialog
          {...deletionCheck.data}
          onArchive={archiveTarget}
          onClose={deletionCheck.reset}
        />
      )}
    </>
  );
}
