import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

import type { Unsubscribe } from '../deviceServices';

export function keepScreenAwake(): Unsubscribe {
  const tag = uniqueId('backspot-');
  // Android rejects both calls when the activity is destroyed, which leaves no screen to keep on.
  activateKeepAwakeAsync(tag).catch(noop);
  return () => void deactivateKeepAwake(tag).catch(noop);
}
