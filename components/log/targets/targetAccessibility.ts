import type { AccessibilityProps } from 'react-native';

import type { TargetActions } from '@/lib/hooks/log/useTargetActions';

export const OPEN_MENU_ACTION = { name: 'longpress', label: 'Show options' };

/** The screen reader's equivalents of long-pressing and dragging a listed target. */
export function getTargetAccessibilityProps(
  targetId: string,
  actions: TargetActions,
  onOpenMenu: (targetId: string) => void,
): AccessibilityProps {
  return {
    accessibilityActions: [
      OPEN_MENU_ACTION,
      { name: 'moveUp', label: 'Move up' },
      { name: 'moveDown', label: 'Move down' },
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === OPEN_MENU_ACTION.name) onOpenMenu(targetId);
      if (actionName === 'moveUp') actions.moveTarget(targetId, -1);
      if (actionName === 'moveDown') actions.moveTarget(targetId, 1);
    },
  };
}
