import range from 'lodash/range';

import { colorsByScheme } from '@/lib/theme/tokens';

const { accent, bobbleFill, primary, selected } = colorsByScheme.dark;

const RAY_COUNT = 14;

/** A liberty on two bases in a 200 × 200 box, scaled by `scale` about its centre. */
export function drawStunt(scale: number, color: string, bowColor = bobbleFill): string {
  const base = `
    <circle cx="72" cy="135" r="8.5" stroke="none" />
    <path d="M78 152L77 170" stroke-width="14" />
    <path d="M81 148L90 134L96 120M75 173L66 195M80 173L86 195" stroke-width="8" fill="none" />`;
  return `
    <g transform="translate(100 100) scale(${scale}) translate(-100 -102)" fill="${color}"
       stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <g opacity="0.55">${base}<g transform="translate(200 0) scale(-1 1)">${base}</g></g>
      <circle cx="100" cy="25" r="8.5" stroke="none" />
      <path d="M100 14l-10 -8v11zM100 14l10 -8v11z" fill="${bowColor}" stroke="${bowColor}"
            stroke-width="2" />
      <path d="M100 43V63" stroke-width="14" />
      <path d="M96 42L71 16M104 42L129 16M99 66V110M103 67L123 76L107 90" stroke-width="8"
            fill="none" />
    </g>`;
}

export function drawBackdrop(): string {
  const rays = range(RAY_COUNT).map(
    (index) =>
      `<path d="M100 70l-20 -180h40z" transform="rotate(${(index * 360) / RAY_COUNT} 100 70)" />`,
  );
  return `
    <radialGradient id="glow" cx="0.5" cy="0.35" r="1">
      <stop stop-color="color-mix(in srgb, ${accent} 40%, ${primary})" />
      <stop offset="0.35" stop-color="${primary}" />
      <stop offset="1" stop-color="${selected}" />
    </radialGradient>
    <rect width="200" height="200" fill="url(#glow)" />
    <g fill="white" opacity="0.07">${rays.join('')}</g>`;
}
