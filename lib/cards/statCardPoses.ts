import type { PoseName } from '@/lib/cards/poseNames';

/** The first match wins, so body positions come before the levels that they are done at. */
const POSE_PATTERNS: [RegExp, PoseName][] = [
  [/\b(scorp|needle)/i, 'scorpion'],
  [/\b(arabesque|scale)/i, 'arabesque'],
  [/\bbow\b/i, 'bowAndArrow'],
  [/stretch/i, 'heelStretch'],
  [/\b(lib|tick)/i, 'liberty'],
  [/\b(cupie|awesome)/i, 'cupie'],
  [/\bpyramid/i, 'pyramid'],
  [/\b(layout|rewind)/i, 'layout'],
  [/\b(basket|toe.?touch)/i, 'toeTouch'],
  [/\bextension/i, 'extension'],
  [/\b(prep|elevator)/i, 'prep'],
  [/\bshoulder/i, 'shoulderSit'],
  [/\bthigh/i, 'thighStand'],
];

const ROTATED_POSES: PoseName[] = [
  'liberty',
  'heelStretch',
  'toeTouch',
  'scorpion',
  'arabesque',
  'bowAndArrow',
];

/** Gives consecutive values of `index` different poses. */
export function getPoseByIndex(index: number): PoseName {
  return ROTATED_POSES[index % ROTATED_POSES.length] ?? 'liberty';
}

/** Finds the stunt that a skill's name mentions, such as `heelStretch` for "Full-up to stretch". */
export function findPoseByName(name: string): PoseName | undefined {
  return POSE_PATTERNS.find(([pattern]) => pattern.test(name))?.[1];
}
