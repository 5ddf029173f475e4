import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OutcomeIcon } from '@/components/ui/outcome-icon';
import { useSettings } from '@/lib/hooks/useSettings';
import { getTargetName } from '@/lib/text/names';
import type { Rep } from '@/types/rep';
import type { NamedTarget } from '@/types/target';

import { StatusEmphasis, StatusRow } from './StatusRow';

interface LastRepBarProps {
  rep: Rep;
  sessionId: string;
  targets: NamedTarget[];
}

export function LastRepBar({ rep, sessionId, targets }: LastRepBarProps): ReactElement {
  const label = useSettings().labels[rep.outcome];
  const targetName = getTargetName(targets, rep.targetId);
  return (
    <Pressable
      role="button"
      aria-label={`Last rep: ${label}, ${targetName}`}
      accessibilityHint="Opens this session, where a rep can be deleted"
      className="active:opacity-70"
      onPress={() => router.navigate(`/session/${sessionId}`)}
    >
      <StatusRow
        className="border border-border bg-card"
        icon={<OutcomeIcon outcome={rep.outcome} size={18} />}
        trailing={<Icon as={ChevronRight} color="mutedForeground" size={18} />}
      >
        Last rep: <StatusEmphasis>{label}</StatusEmphasis> · {targetName}
      </StatusRow>
    </Pressable>
  );
}
