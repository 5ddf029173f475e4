import type { Mode, OutcomeLabels } from '@/types/profile';

export interface DataSet {
  mode: Mode;
  folderName: string;
  /** The first name is the profile's display name. */
  loggerNames: [string, ...string[]];
  labels?: OutcomeLabels;
  /** Skills for an athlete, groups for a coach. */
  targetNames: string[];
  firstTargetNote: string;
  skillTagNames: string[];
  repCount: number;
  repsPerSession: number;
  daysBetweenSessions: number;
}

const athlete: DataSet = {
  mode: 'athlete',
  folderName: 'My Practice',
  loggerNames: ['Maya'],
  targetNames: ['Extension', 'Lib', 'Heel stretch', 'Arabesque', 'Scorpion'],
  firstTargetNote: 'Lock out, squeeze, eyes up.',
  skillTagNames: [],
  repCount: 912,
  repsPerSession: 40,
  daysBetweenSessions: 6.5,
};

const coach: DataSet = {
  mode: 'coach',
  folderName: 'Senior Coed 5',
  loggerNames: ['Coach Dana', 'Assistant'],
  targetNames: ['Center', 'Front left', 'Back right', 'Front right', 'Back left'],
  firstTargetNote: 'Maya flies. Jo and Priya base, Tess backspots.',
  skillTagNames: ['Lib', 'Tick-tock', 'Full-up', 'Double down'],
  repCount: 20_000,
  repsPerSession: 142,
  daysBetweenSessions: 1.75,
};

const LONG_GROUP_NAME = 'Wilhelmina, Maximiliana & Alexandrina';

export const DATA_SETS = {
  empty: { ...athlete, targetNames: [], repCount: 0 },
  'empty-coach': { ...coach, targetNames: [], skillTagNames: [], repCount: 0 },
  'one-rep': { ...athlete, targetNames: ['Lib'], repCount: 1 },
  athlete,
  coach,
  'coach-untagged': { ...coach, skillTagNames: [], repCount: 1800 },
  'long-names': {
    ...coach,
    folderName: 'International Open Large Coed Level 7 WW',
    loggerNames: ['Wilhelmina Montgomery-Waterman', 'Maximiliana Featherstonehaugh'],
    labels: {
      hit: 'Stuck it perfect',
      bobble: 'Wobbly but saved',
      building_fall: 'Came down early!',
      major_fall: 'Mat-touchingdown',
    },
    targetNames: Array.from({ length: 12 }, (_, index) => `${index + 10} ${LONG_GROUP_NAME}`),
    firstTargetNote: 'Bases drive through the legs and the backspot calls every count. '.repeat(3),
    skillTagNames: ['Hand-in-hand full-up to immediate needle', 'Rewind to cupie', 'Lib'],
    repCount: 1800,
  },
} satisfies Record<string, DataSet>;

export type SampleDataName = keyof typeof DATA_SETS;
