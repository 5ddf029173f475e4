import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { OutcomeIcon } from '@/components/ui/outcome-icon';
import { Text } from '@/components/ui/text';
import type { RepDescription } from '@/lib/history/describeRep';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { outcomeTokens } from '@/lib/theme/outcomeTokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { Outcome } from '@/types/outcome';

interface RepRowProps {
  outcome: Outcome;
  description: RepDescription;
  /** The rows together draw one card, so the first and last have its corners. */
  isFirst: boolean;
  isLast: boolean;
  /** Absent when the user may not delete the rep. */
  onDelete?: () => void;
}

export function RepRow({
  outcome,
  description: { title, caption },
  isFirst,
  isLast,
  onDelete,
}: RepRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className={mergeClasses(
        'mx-4 min-h-14 flex-row items-center gap-3 border-x border-t border-border bg-card pl-3.5 pr-1',
        isFirst && 'rounded-t-2xl',
        isLast && 'mb-4 rounded-b-2xl border-b',
      )}
    >
      <View
        className="h-8 w-8 items-center justify-center rounded-[10px]"
        style={{ backgroundColor: colors[outcomeTokens[outcome].fill] }}
      >
        <OutcomeIcon outcome={outcome} color="outcomeForeground" size={18} strokeWidth={2.5} />
      </View>
      <View accessible className="flex-1 py-2">
        <Text className="font-medium">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
      {onDelete && (
        <IconButton
          icon={Trash2}
          label={`Delete ${title}, ${caption}`}
          color="mutedForeground"
          onPress={onDelete}
        />
      )}
    </View>
  );
}
