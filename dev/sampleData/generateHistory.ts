import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import seedrandom from 'seedrandom';

import type { HistoryRecords } from '@/lib/storage/historyWriter';
import type { Outcome } from '@/types/outcome';
import type { Rep } from '@/types/rep';

interface HistoryOptions {
  seed: string;
  now: Date;
  /** Logged in turn, strongest first. */
  targetIds: string[];
  /** Skill tags. Each session works through three of them. */
  skillIds: string[];
  /** The first name is the phone's own user. */
  loggerNames: string[];
  repCount: number;
  repsPerSession: number;
  daysBetweenSessions: number;
  createUuid(): string;
}

const OPEN_SESSION_MINUTES = 48;
const SKILLS_PER_SESSION = 3;

function pickOutcome(hitProbability: number, random: () => number): Outcome {
  if (random() < hitProbability) return 'hit';
  const severity = random();
  if (severity < 0.55) return 'bobble';
  return severity < 0.88 ? 'building_fall' : 'major_fall';
}

/** Rep counts that add up to `repCount`, oldest session first. The newest holds whole rounds. */
function splitIntoSessions(options: HistoryOptions, random: () => number): number[] {
  const { repCount, repsPerSession, targetIds } = options;
  const sizes: number[] = [];
  for (let remaining = repCount; remaining > 0;) {
    const scale = sizes.length === 0 ? 0.63 : 0.75 + random() * 0.5;
    const roundCount = Math.ceil((repsPerSession * scale) / targetIds.length);
    const size = Math.min(remaining, roundCount * targetIds.length);
    sizes.unshift(size);
    remaining -= size;
  }
  return sizes;
}

/** Yields one session at a time, oldest first. Hit rates improve, and the last session is open. */
export function* generateHistory(options: HistoryOptions): Generator<HistoryRecords> {
  const { now, targetIds, skillIds, loggerNames, createUuid } = options;
  const random = seedrandom(options.seed);
  const sizes = splitIntoSessions(options, random);

  for (const [sessionIndex, size] of sizes.entries()) {
    const ageDays = Math.ceil((sizes.length - 1 - sessionIndex) * options.daysBetweenSessions);
    const isOpen = ageDays === 0;
    const durationMinutes = isOpen ? OPEN_SESSION_MINUTES : 80 + Math.floor(random() * 40);
    const start = isOpen
      ? addMinutes(now, -durationMinutes)
      : set(subDays(now, ageDays), { hours: 18, minutes: Math.floor(random() * 6) });
    const sessionId = createUuid();
    const baseProbability = 0.58 + (0.34 * (sessionIndex + 1)) / sizes.length + random() * 0.06;

    const reps = Array.from({ length: size }, (_, repIndex): Rep => {
      const targetIndex = repIndex % targetIds.length;
      const skillOffset = Math.floor(((repIndex - targetIndex) / size) * SKILLS_PER_SESSION);
      const skillIndex = (sessionIndex + skillOffset) % Math.max(1, skillIds.length);
      const loggerIndex = random() < 0.8 ? 0 : loggerNames.length - 1;
      const difficulty = (0.35 * targetIndex) / targetIds.length + 0.04 * skillIndex;
      return {
        id: createUuid(),
        sessionId,
        targetId: targetIds[targetIndex]!,
        skillId: skillIds[skillIndex] ?? null,
        outcome: pickOutcome(baseProbability - difficulty, random),
        at: addMinutes(start, (durationMinutes * repIndex) / size).toISOString(),
        loggedBy: null,
        loggedByName: loggerNames[loggerIndex]!,
        isOwnRep: loggerIndex === 0,
        deleted: false,
      };
    });
    const endedAt = isOpen ? null : addMinutes(start, durationMinutes).toISOString();
    yield { sessions: [{ id: sessionId, startedAt: start.toISOString(), endedAt }], reps };
  }
}
