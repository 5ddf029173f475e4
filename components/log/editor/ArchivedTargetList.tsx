import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { closeScreen } from '@/components/layout/closeScreen';
import { useShowError } from '@/components/layout/useShowError';
import { selectArchivedTargets } from '@/components/log/targets/selectArchivedTargets';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useSaveTarget } from '@/lib/hooks/log/useSaveTarget';
import { useActiveMode } from '@/lib/hooks/useSettings';
import { isTargetNameTaken } from '@/lib/text/inputSchemas';
import { type NamedTarget, TARGET_KIND_BY_MODE } from '@/types/target';

const SECTIONS = [
  { kind: 'group', title: 'Groups' },
  { kind: 'skill', title: 'Skills' },
];

function RestoreButton({
  target,
  isNameTaken,
}: {
  target: NamedTarget;
  isNameTaken: boolean;
}): ReactElement {
  const { id: targetId, kind, name, note } = target;
  const showToast = useToast();
  const showError = useShowError();
  const { mutateAsync: saveTarget } = useSaveTarget({ kind, targetId }, showError);

  function restoreTarget(): void {
    if (isNameTaken) router.navigate(`/target-editor?targetId=${targetId}`);
    else saveTarget({ name, note }).then(() => showToast(`${name} restored`), showError);
  }

  return (
    <Button
      label="Restore"
      aria-label={`Restore ${name}`}
      variant="link"
      size="compact"
      onPress={restoreTarget}
    />
  );
}

export function ArchivedTargetList({ targets }: { targets: NamedTarget[] }): ReactElement {
  const archivedTargets = selectArchivedTargets(targets, TARGET_KIND_BY_MODE[useActiveMode()]);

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
                  <RestoreButton
                    target={target}
                    isNameTaken={isTargetNameTaken(target.name, targets)}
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
