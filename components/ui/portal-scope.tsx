import { PortalHost } from '@rn-primitives/portal';
import { createContext, useContext, useId, type PropsWithChildren, type ReactElement } from 'react';

const PortalHostNameContext = createContext<string | undefined>(undefined);

/**
 * Draws the dialogs and sheets of `children` above them. Each modal route needs its own scope,
 * because the root host is behind a native modal on iOS.
 */
export function PortalScope({ children }: PropsWithChildren): ReactElement {
  const hostName = useId();
  return (
    <PortalHostNameContext value={hostName}>
      {children}
      <PortalHost name={hostName} />
    </PortalHostNameContext>
  );
}

export function usePortalHostName(): string | undefined {
  return useContext(PortalHostNameContext);
}
