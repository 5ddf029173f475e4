import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { closeScreen } from '@/components/layout/closeScreen';
import { selectArchivedTargets } from '@/components/log/targets/selectArchivedTargets';
import { useShowError } from '@/components/log/useShowError';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useActiveFolder, useActiveMode } from '@/lib/hooks/useSettings';
import { updateTarget } from '@/lib/services/targets';
import { isTargetNameTaken } from '@/lib/text/inputSchemas';
import { type NamedTarget, TARGET_KIND_BY_MODE } from '@/types/target';

const SECTIONS = [
  { kind: 'group', title: 'Groups' },
  { kind: 'skill', title: 'Skills' },
];

export function ArchivedTargetList({ targets }: { targets: NamedTarget[] }): ReactElement {
  const folderId = useActiveFolder().id;
  const archivedTargets = selectArchivedTargets(targets, TARGET_KIND_BY_MODE[useActiveMode()]);
  const showToast = useToast();
  const showError = useShowError();
  const updateMutation = useServiceMutation(updateTarget);

  function restoreTarget({ id, name }: NamedTarget): void {
    if (isTargetNameTaken(name, targets)) {
      router.navigate(`/target-editor?targetId=${id}`);
      return;
    }
    updateMutation.mutate(
      { folderId, targetId: id, archived: false },
      { onSuccess: () => showToast(`${name} restored`), onError: showError },
    );
  }

  if (archivedTargets.length === 0) {
    return (
      <EmptyState
        icon={Archive}
        title="Nothing archived"
        message="Hold a skill or group on Log to archive it."
        action={{ label: 'Back to Log', onPress: closeScreen }}
      />
    );
  }
  return (
    <>
      {SECTIONS.map(({ kind, title }) => {
        const sectionTargets = archivedTargets.filter((target) => target.kind === kind);
        if (sectionTargets.length === 0) return null;
        return (
          <ListGroup key={kind} title={title}>
            {sectionTargets.map((target) => (
              <ListRow
                key={target.id}
                label={target.name}
                description={target.note || undefined}
                trailing={
                  <Button
                    label="Restore"
                    aria-label={`Restore ${target.name}`}
                    variant="link"
                    size="compact"
                    onPress={() => restoreTarget(target)}
                  />
                }
              />
            ))}
          </ListGroup>
        );
      })}
      <Text variant="caption">Their reps stay in your history and exports.</Text>
    </>
  );
}
