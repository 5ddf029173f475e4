import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '../deviceServices';

// By default NetInfo probes a Google URL on iOS. `configure` drops earlier subscriptions.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  // `isConnected` is null while the state is unknown; a request is then worth trying.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
