import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Outcome } from '@/types/outcome';
import type { Rep } from '@/types/rep';

export const UNDO_TIMEOUT_MS = 8000;
const UNDO_CONFIRMATION_TIMEOUT_MS = 2000;

export interface Tap {
  outcome: Outcome;
  /** The targets that the tap is expected to log. */
  targetIds: string[];
  /** Writes the tap's reps with the time of the tap. It is called again after a failure. */
  saveReps(): Promise<Rep[]>;
}

export interface LatestTap {
  tap: Tap;
  /** `tap.targetIds` until the tap is saved, then the targets of its reps. */
  targetIds: string[];
  status: 'undoable' | 'undoing' | 'undone';
  expiresAtMs: number;
}

export interface TapState {
  /** In tap order. A failed tap blocks the later ones, so reps are never stored out of order. */
  unsavedTaps: Tap[];
  hasSaveFailed: boolean;
  latestTap: LatestTap | null;
  /** Queues `tap` and calls `saveTaps`. */
  addTap(tap: Tap): Promise<void>;
  /** Writes the taps that are unsaved at the time of the call. Rejects at the first failure. */
  saveTaps(): Promise<void>;
  /** Takes back the latest tap, whether it is saved, still being written or failed. */
  undoLatestTap(): Promise<void>;
  clearLatestTap(): void;
}

/** Runs one folder's taps and undos one at a time, in the order in which the user made them. */
export function createTapStore(deleteReps: (reps: Rep[]) => Promise<void>): StoreApi<TapState> {
  const mutex = new Mutex();
  const savedRepsByTap = new WeakMap<Tap, Rep[]>();

  return createStore<TapState>((set, get) => {
    function updateLatestTap(tap: Tap, changes: Partial<LatestTap>): void {
      const { latestTap } = get();
      if (latestTap?.tap === tap) set({ latestTap: { ...latestTap, ...changes } });
    }

    function dequeueTap(tap: Tap): void {
      const unsavedTaps = get().unsavedTaps.filter((unsavedTap) => unsavedTap !== tap);
      set({ unsavedTaps, hasSaveFailed: get().hasSaveFailed && unsavedTaps.length > 0 });
    }

    async function saveTap(tap: Tap): Promise<void> {
      if (!get().unsavedTaps.includes(tap)) return;
      try {
        const reps = await tap.saveReps();
        savedRepsByTap.set(tap, reps);
        dequeueTap(tap);
        updateLatestTap(tap, { targetIds: reps.map((rep) => rep.targetId) });
      } catch (error) {
        set({ hasSaveFailed: true });
        throw error;
      }
    }

    async function undoTap(tap: Tap): Promise<void> {
      try {
        const reps = savedRepsByTap.get(tap);
        if (reps) await deleteReps(reps);
        else dequeueTap(tap);
        const expiresAtMs = Date.now() + UNDO_CONFIRMATION_TIMEOUT_MS;
        updateLatestTap(tap, { status: 'undone', expiresAtMs });
      } catch (error) {
        updateLatestTap(tap, { status: 'undoable', expiresAtMs: Date.now() + UNDO_TIMEOUT_MS });
        throw error;
      }
    }

    return {
      unsavedTaps: [],
      hasSaveFailed: false,
      latestTap: null,

      addTap(tap) {
        const expiresAtMs = Date.now() + UNDO_TIMEOUT_MS;
        set({
          unsavedTaps: [...get().unsavedTaps, tap],
          latestTap: { tap, targetIds: tap.targetIds, status: 'undoable', expiresAtMs },
        });
        return get().saveTaps();
      },

      saveTaps() {
        const { unsavedTaps } = get();
        return mutex.runExclusive(async () => {
          for (const tap of unsavedTaps) await saveTap(tap);
        });
      },

      async undoLatestTap() {
        const { latestTap } = get();
        if (latestTap?.status !== 'undoable') return;
        const { tap } = latestTap;
        updateLatestTap(tap, { status: 'undoing', expiresAtMs: Date.now() + UNDO_TIMEOUT_MS });
        await mutex.runExclusive(() => undoTap(tap));
      },

      clearLatestTap() {
        set({ latestTap: null });
      },
    };
  });
}
