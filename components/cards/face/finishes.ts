import type { Rarity } from '@/types/card';

type GradientColors = readonly [string, string, ...string[]];

/** A translucent diagonal gradient that slides across the card as it tilts. */
export interface FoilBand {
  colors: GradientColors;
  /** The stops of `colors`, from 0 to 1. Evenly spaced when omitted. */
  locations?: readonly [number, number, ...number[]];
  /** 1 slides with the tilt and -1 against it. */
  direction: 1 | -1;
}

interface Finish {
  frameColors: GradientColors;
  /** The colour of the figure, the badge and the subtitle. */
  foregroundColor: string;
  /** Stands for the rarity off the card, on both light and dark backgrounds. */
  accentColor: string;
  glowColor: string;
  backgroundColor: string;
  /** Replaces `glowColor` behind the card, where a dimmed gold would look brown. */
  backdropGlowColor?: string;
  foilBands: FoilBand[];
  sparkleCount: number;
  hasCrosshatch?: boolean;
}

/** Cards keep the same colours in light and dark mode. */
export const PLATE_COLOR = '#0b0a10';
export const PLATE_TEXT_COLOR = '#ffffff';
export const PLATE_MUTED_TEXT_COLOR = '#c4c4cc';

export const GLARE_BAND: FoilBand = {
  colors: ['#ffffff00', '#ffffff33', '#ffffff08', '#ffffff21', '#ffffff00'],
  locations: [0.3, 0.385, 0.42, 0.435, 0.46],
  direction: 1,
};

export const FINISHES: Record<Rarity, Finish> = {
  common: {
    frameColors: ['#f4f4f5', '#8b8b96', '#e4e4e7', '#71717a', '#d4d4d8'],
    foregroundColor: '#f4f4f5',
    accentColor: '#8b8b96',
    glowColor: '#767888',
    backgroundColor: '#17171c',
    foilBands: [],
    sparkleCount: 0,
  },
  uncommon: {
    frameColors: ['#a7f3d0', '#10b981', '#6ee7b7', '#047857', '#a7f3d0'],
    foregroundColor: '#bbf7d0',
    accentColor: '#10b981',
    glowColor: '#0b9a6c',
    backgroundColor: '#02261f',
    foilBands: [
      {
        colors: ['#22d3ee00', '#22d3ee4d', '#a3e63552', '#a3e63500'],
        locations: [0.44, 0.52, 0.58, 0.66],
        direction: -1,
      },
    ],
    sparkleCount: 0,
  },
  rare: {
    frameColors: ['#bae6fd', '#3b82f6', '#7dd3fc', '#1d4ed8', '#a5f3fc'],
    foregroundColor: '#cdeeff',
    accentColor: '#3b82f6',
    glowColor: '#0a5cf0',
    backgroundColor: '#071449',
    foilBands: [
      {
        colors: [
          '#22d3ee40',
          '#fde0472b',
          '#f472b640',
          '#7c3aed4d',
          '#22d3ee4d',
          '#4ade8040',
          '#f472b64d',
          '#7c3aed4d',
          '#22d3ee4d',
          '#4ade8040',
          '#fde0472b',
        ],
        direction: -1,
      },
    ],
    sparkleCount: 4,
  },
  epic: {
    frameColors: ['#f5d0fe', '#a855f7', '#e9b8ff', '#6d28d9', '#f9a8d4'],
    foregroundColor: '#f8dcff',
    accentColor: '#a855f7',
    glowColor: '#9333ea',
    backgroundColor: '#210947',
    foilBands: [
      {
        colors: ['#ff2fb300', '#ff2fb359', '#fb923c45', '#fb923c00'],
        locations: [0.28, 0.38, 0.44, 0.5],
        direction: 1,
      },
      {
        colors: ['#22d3ee00', '#22d3ee59', '#3b82f659', '#3b82f600'],
        locations: [0.5, 0.57, 0.63, 0.72],
        direction: -1,
      },
    ],
    sparkleCount: 8,
  },
  legendary: {
    frameColors: ['#fef3c7', '#d97706', '#fde68a', '#b45309', '#fef3c7'],
    foregroundColor: '#fff0b3',
    accentColor: '#d97706',
    glowColor: '#b45f06',
    backgroundColor: '#2a0730',
    backdropGlowColor: '#c0267a',
    foilBands: [
      {
        colors: [
          '#ffd60a59',
          '#00e5a059',
          '#00a3ff59',
          '#8b2fff59',
          '#ff1f8f59',
          '#ff7a0059',
          '#ffd60a4d',
          '#00e5a059',
          '#00a3ff59',
          '#8b2fff59',
          '#ff1f8f59',
          '#ff7a0059',
          '#ffd60a59',
          '#00e5a059',
        ],
        direction: -1,
      },
    ],
    sparkleCount: 16,
  },
  dubious: {
    frameColors: ['#fda4af', '#9f3a3f', '#c9797c', '#7f1d1d', '#a8a29e'],
    foregroundColor: '#fecdd3',
    accentColor: '#c2484f',
    glowColor: '#9b2c2c',
    backgroundColor: '#240d10',
    foilBands: [],
    sparkleCount: 0,
    hasCrosshatch: true,
  },
};
