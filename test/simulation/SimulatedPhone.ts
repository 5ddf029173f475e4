import type { KeyValueStorage } from '@/lib/device/deviceServices';
import { createServiceContext } from '@/lib/services/context';
import { getPollRetryDelayMs } from '@/lib/sync/backoff';
import { createSyncContext, type SyncContext } from '@/lib/sync/context';
import { pollChanges } from '@/lib/sync/download';
import { listMemberships } from '@/lib/sync/membership';
import { startUploads } from '@/lib/sync/uploadScheduler';
import { MemoryStorage } from '@/test/support/MemoryStorage';

import type { SeededRandom } from './SeededRandom';
import { type SimulatedNetwork, waitMs } from './SimulatedNetwork';

const MAX_CLOCK_OFFSET_MS = 5 * 60_000;
const MEMBERSHIP_CHECK_INTERVAL_MS = 5_000;

/** One run of the app. After its last allowed write it has crashed: its I/O calls never return. */
class AppProcess {
  remainingWriteCount = Infinity;

  get isRunning() {
    return this.remainingWriteCount >= 0;
  }

  runCall<Result>(call: () => Promise<Result>) {
    return this.isRunning ? call() : new Promise<Result>(() => {});
  }

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    const runWrite = (write: () => Promise<void>) => {
      this.remainingWriteCount -= 1;
      return this.runCall(write);
    };
    return {
      getMany: (keys) => this.runCall(() => storage.getMany(keys)),
      getAllKeys: () => this.runCall(() => storage.getAllKeys()),
      setMany: (entries) => runWrite(() => storage.setMany(entries)),
      removeMany: (keys) => runWrite(() => storage.removeMany(keys)),
    };
  }
}

/** Stands in for `useChangesPolling`, which needs React. */
async function pollWhileRunning(context: SyncContext, appProcess: AppProcess) {
  let attempts = 0;
  while (appProcess.isRunning) {
    const [membership] = await listMemberships(context);
    const canPoll = membership?.isRegistered && context.runtimeStore.getState().isOnline;
    try {
      await (canPoll ? pollChanges(context, membership) : waitMs(MEMBERSHIP_CHECK_INTERVAL_MS));
      attempts = 0;
    } catch (error) {
      attempts += 1;
      await waitMs(getPollRetryDelayMs(attempts, error));
    }
  }
}

/** The app's services, upload scheduler and download code, with a clock up to 5 minutes off. */
export class SimulatedPhone {
  readonly storage = new MemoryStorage();
  context!: SyncContext;

  private readonly clockOffsetMs: number;
  private appProcess!: AppProcess;
  private stopUploads!: () => void;

  constructor(
    readonly displayName: string,
    private readonly network: SimulatedNetwork,
    private readonly random: SeededRandom,
  ) {
    this.clockOffsetMs = random.drawInteger(-MAX_CLOCK_OFFSET_MS, MAX_CLOCK_OFFSET_MS);
    this.launchApp();
  }

  /** The app crashes in the storage write that follows `writeCount` more. */
  scheduleCrash(writeCount: number) {
    this.appProcess.remainingWriteCount = writeCount;
  }

  restartApp() {
    this.appProcess.remainingWriteCount = -1;
    this.stopUploads();
    this.launchApp();
  }

  private launchApp() {
    const appProcess = new AppProcess();
    const services = createServiceContext({
      storage: appProcess.wrapStorage(this.storage),
      createUuid: () => this.random.createUuid(),
    });
    this.appProcess = appProcess;
    this.context = createSyncContext(
      { ...services, getNow: () => new Date(Date.now() + this.clockOffsetMs) },
      {
        baseUrl: this.network.api.baseUrl,
        adapter: (config) => appProcess.runCall(() => this.network.adapter(config)),
      },
    );
    this.stopUploads = startUploads(this.context);
    void pollWhileRunning(this.context, appProcess);
  }
}
