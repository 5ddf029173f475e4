import { PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

interface PortalScopeValue {
  hostName: string;
  setOverlayCount: Dispatch<SetStateAction<number>>;
}

const PortalScopeContext = createContext<PortalScopeValue | null>(null);

const TOUCH_BLOCK_DURATION_MS = 300;

/**
 * True while an overlay is open and briefly afterwards, so that the second tap of a double tap on a
 * dialog's button does not log a rep on the screen under it.
 */
function useTouchBlock(hasOverlay: boolean): boolean {
  const [isBlocking, setIsBlocking] = useState(false);
  if (hasOverlay && !isBlocking) setIsBlocking(true);

  useEffect(() => {
    if (hasOverlay) return;
    const timer = setTimeout(() => setIsBlocking(false), TOUCH_BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasOverlay]);

  return isBlocking;
}

/**
 * Draws the dialogs and sheets of `children` above them. Each modal route needs its own scope,
 * because the root host is behind a native modal on iOS.
 */
export function PortalScope({ children }: PropsWithChildren): ReactElement {
  const hostName = useId();
  const [overlayCount, setOverlayCount] = useState(0);
  const scope = useMemo(() => ({ hostName, setOverlayCount }), [hostName]);
  const isBlockingTouches = useTouchBlock(overlayCount > 0);
  return (
    <PortalScopeContext value={scope}>
      {/* Android ignores an overlay's `aria-modal`, so the content under it is hidden here. */}
      <View
        className="flex-1"
        collapsable={false}
        importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {/* Gesture Handler on Android passes touches through a view that has no background. */}
      {isBlockingTouches && <View className="absolute inset-0 bg-black/[0.01]" />}
      <PortalHost name={hostName} />
    </PortalScopeContext>
  );
}

/** Registers an overlay with the nearest scope while `isOpen`, and returns that scope's host name. */
export function useOverlayHost(isOpen: boolean): string {
  const scope = useContext(PortalScopeContext);
  if (scope === null) throw new Error('useOverlayHost requires a PortalScope ancestor');
  const { hostName, setOverlayCount } = scope;

  useEffect(() => {
    if (!isOpen) return;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, setOverlayCount]);

  return hostName;
}
