import { useStore } from 'zustand';

import { useNow } from '@/lib/hooks/useNow';
import { useActiveMode } from '@/lib/hooks/useSettings';
import { getExcludedGroupIds, selectSessionExclusions } from '@/lib/rounds/exclusions';
import type { LogSnapshot } from '@/lib/services/logSnapshot';
import { isSessionOpen } from '@/lib/sessions/mergeSessions';
import { ACTIVE_ID_FIELD_BY_KIND, type GroupExclusion } from '@/types/logSelection';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';
import { type NamedTarget, TARGET_KIND_BY_MODE, type TargetKind } from '@/types/target';

import { useLogStores } from './useLogStores';

export interface LogState {
  kind: TargetKind;
  /** Every target of the folder, of both kinds, archived ones included. */
  allTargets: NamedTarget[];
  /** The targets of `kind` that are not archived. */
  listedTargets: NamedTarget[];
  /** Null only when `listedTargets` is empty. */
  activeTarget: NamedTarget | null;
  /** The skills that can tag a group's reps. Empty in athlete mode. */
  taggableSkills: NamedTarget[];
  skillTag: NamedTarget | null;
  openSession: MergedSession | null;
  previousSessionEndsAt: string | null;
  reps: Rep[];
  exclusions: GroupExclusion[];
  excludedGroupIds: string[];
}

/** Combines `snapshot` with the mode, the clock and the selection changes held in memory. */
export function useLogState(snapshot: LogSnapshot): LogState {
  const now = useNow();
  const kind = TARGET_KIND_BY_MODE[useActiveMode()];
  const selectionChanges = useStore(useLogStores().selectionStore);
  const selection = { ...snapshot.selection, ...selectionChanges };

  const unarchivedTargets = snapshot.targets.filter((target) => !target.archived);
  const listedTargets = unarchivedTargets.filter((target) => target.kind === kind);
  const taggableSkills =
    kind === 'group' ? unarchivedTargets.filter((target) => target.kind === 'skill') : [];
  const activeTargetId = selection[ACTIVE_ID_FIELD_BY_KIND[kind]];

  // The automatic close writes nothing, so it can happen without a new snapshot.
  let { openSession, previousSessionEndsAt } = snapshot;
  if (openSession && !isSessionOpen(openSession, now)) {
    previousSessionEndsAt = openSession.endsAt;
    openSession = null;
  }
  const exclusions = selectSessionExclusions(
    selection.exclusions,
    openSession?.startedAt ?? now.toISOString(),
    previousSessionEndsAt,
  );

  const reps = openSession ? snapshot.reps : [];
  // A co-logger's untagged misses would inflate the tagged skill's hit rate, so a phone follows the
  // other phones' tag until it has chosen its own.
  const { skillTagId = reps.findLast((rep) => !rep.isOwnRep)?.skillId } = selection;

  return {
    kind,
    allTargets: snapshot.targets,
    listedTargets,
    activeTarget: listedTargets.find(({ id }) => id === activeTargetId) ?? listedTargets[0] ?? null,
    taggableSkills,
    skillTag: taggableSkills.find(({ id }) => id === skillTagId) ?? null,
    openSession,
    previousSessionEndsAt,
    reps,
    exclusions,
    excludedGroupIds: getExcludedGroupIds(exclusions),
  };
}
