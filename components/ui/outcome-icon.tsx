import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import type { ReactElement } from 'react';

import { outcomeTokens } from '@/lib/theme/outcomeTokens';
import type { ColorToken } from '@/lib/theme/tokens';
import type { Outcome } from '@/types/outcome';

import { Icon } from './icon';

const OUTCOME_ICONS: Record<Outcome, LucideIcon> = {
  hit: Check,
  bobble: Activity,
  building_fall: ChevronDown,
  major_fall: ChevronsDown,
};

interface OutcomeIconProps {
  outcome: Outcome;
  /** Defaults to the outcome's text colour. */
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

export function OutcomeIcon({ outcome, color, ...props }: OutcomeIconProps): ReactElement {
  return (
    <Icon as={OUTCOME_ICONS[outcome]} color={color ?? outcomeTokens[outcome].text} {...props} />
  );
}
