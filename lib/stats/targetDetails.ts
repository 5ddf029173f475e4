import sortBy from 'lodash/sortBy';

import { getTargetName } from '@/lib/text/names';
import type { NamedTarget, TargetKind } from '@/types/target';

/** What statistics show of a target. Its reps can sync before it does, and they still count. */
export interface TargetDetails {
  id: string;
  name: string;
  note: string;
  kind: TargetKind | null;
  status: 'active' | 'archived' | 'unsynced';
  order: number;
}

export function getTargetDetails(targets: readonly NamedTarget[], id: string): TargetDetails {
  const name = getTargetName(targets, id);
  const target = targets.find((candidate) => candidate.id === id);
  if (!target) return { id, name, note: '', kind: null, status: 'unsynced', order: targets.length };
  const { note, kind, archived, order } = target;
  return { id, name, note, kind, status: archived ? 'archived' : 'active', order };
}

/** The details of each distinct id, in the order of the target list. */
export function listTargetDetails(
  targets: readonly NamedTarget[],
  ids: Iterable<string>,
): TargetDetails[] {
  const details = [...new Set(ids)].map((id) => getTargetDetails(targets, id));
  return sortBy(details, ({ order }) => order);
}
