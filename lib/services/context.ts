import type { DeviceServices } from '@/lib/device/deviceServices';
import { Database } from '@/lib/storage/Database';

/** The dependencies that every use case takes as its first parameter. */
export interface ServiceContext {
  database: Database;
  createUuid(): string;
  getNow(): Date;
}

export function createServiceContext(
  device: Pick<DeviceServices, 'storage' | 'createUuid'>,
): ServiceContext {
  return {
    database: new Database(device.storage),
    createUuid: () => device.createUuid(),
    getNow: () => new Date(),
  };
}
