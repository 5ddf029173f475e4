export const POSE_NAMES = [
  'highV',
  'thighStand',
  'shoulderSit',
  'prep',
  'extension',
  'liberty',
  'heelStretch',
  'arabesque',
  'scorpion',
  'bowAndArrow',
  'cupie',
  'toeTouch',
  'layout',
  'pyramid',
  'cradle',
  'wobble',
  'bearHug',
  'matSit',
  'parachute',
] as const;

export type PoseName = (typeof POSE_NAMES)[number];
