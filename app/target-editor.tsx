import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { closeScreen } from '@/components/layout/closeScreen';
import { ModalFrame } from '@/components/layout/ModalFrame';
import { TargetEditor } from '@/components/log/editor/TargetEditor';
import { TargetsLoader } from '@/components/log/editor/TargetsLoader';
import { EmptyState } from '@/components/ui/empty-state';
import { useActiveMode } from '@/lib/hooks/useSettings';
import { type Target, TARGET_KIND_BY_MODE, targetSchema } from '@/types/target';

export default function TargetEditorRoute(): ReactElement {
  const params = useLocalSearchParams<{ targetId?: string; kind?: string }>();
  const defaultKind = TARGET_KIND_BY_MODE[useActiveMode()];
  const kind = targetSchema.shape.kind.catch(defaultKind).parse(params.kind);
  const title = params.targetId ? `Edit ${kind}` : `New ${kind}`;

  function renderEditor(targets: Target[]): ReactElement {
    const target = targets.find(({ id }) => id === params.targetId);
    if (params.targetId && !target) {
      return (
        <ModalFrame title={title}>
          <EmptyState
            icon={SearchX}
            message={`This ${kind} is no longer in this folder.`}
            action={{ label: 'Back to Log', onPress: closeScreen }}
          />
        </ModalFrame>
      );
    }
    return <TargetEditor kind={target?.kind ?? kind} target={target} targets={targets} />;
  }

  return <TargetsLoader title={title}>{renderEditor}</TargetsLoader>;
}
