import type { Rep } from '@/types/rep';

/** The reps of one tap. Only the floor view's large button logs more than one. */
interface RepBatch {
  startedAt: string;
  reps: Rep[];
}

function continuesBatch({ reps }: RepBatch, rep: Rep): boolean {
  const previous = reps.at(-1);
  return (
    previous?.outcome === 'hit' &&
    rep.outcome === 'hit' &&
    Date.parse(rep.at) - Date.parse(previous.at) === 1 &&
    reps.every(({ targetId }) => targetId !== rep.targetId)
  );
}

/** Splits `reps`, in time order, into batches: one author's hits for distinct groups, 1 ms apart. */
export function splitIntoBatches(reps: readonly Rep[]): RepBatch[] {
  const batches: RepBatch[] = [];
  const latestBatchByAuthor = new Map<string, RepBatch>();
  for (const rep of reps) {
    const latestBatch = latestBatchByAuthor.get(rep.loggedByName);
    if (latestBatch && continuesBatch(latestBatch, rep)) {
      latestBatch.reps.push(rep);
    } else {
      const batch = { startedAt: rep.at, reps: [rep] };
      batches.push(batch);
      latestBatchByAuthor.set(rep.loggedByName, batch);
    }
  }
  return batches;
}
