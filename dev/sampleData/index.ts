import type { DeviceServices } from '@/lib/device/deviceServices';
import { createServiceContext } from '@/lib/services/context';
import { getProfileState } from '@/lib/services/profile';

import { DATA_SETS, type SampleDataName } from './dataSets';
import { storeDataSet } from './storeDataSet';

export type { SampleDataName };

function isSampleDataName(name: string): name is SampleDataName {
  return Object.hasOwn(DATA_SETS, name);
}

/** Stores the named data set, unless `device` already has a profile. Call it before the app mounts. */
export async function loadSampleData(
  name: string,
  device: Pick<DeviceServices, 'storage' | 'createUuid'>,
): Promise<void> {
  if (!isSampleDataName(name)) {
    throw new Error(
      `Sample data name "${name}" is not one of ${Object.keys(DATA_SETS).join(', ')}`,
    );
  }
  const services = createServiceContext(device);
  if (await getProfileState(services)) return;
  await storeDataSet(services, DATA_SETS[name], name);
}
