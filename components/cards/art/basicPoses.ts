import {
  createMirroredPair,
  type Pose,
  PREP_BASES,
  UPRIGHT_FLYER,
} from '@/components/cards/art/figures';

export const BASIC_POSES = {
  highV: {
    flyers: [
      {
        ...UPRIGHT_FLYER,
        limbs: 'M96 41L73 15M104 41L127 15M97 66L86 110M103 66L114 110',
        transform: 'translate(-45 37) scale(1.45)',
      },
    ],
    bases: createMirroredPair({
      head: [42, 122],
      shoulders: [42, 139],
      hips: [42, 159],
      limbs: 'M37 137L24 106M47 138L61 147L49 158M39 162L31 198M45 162L53 198',
    }),
  },
  thighStand: {
    flyers: [
      {
        ...UPRIGHT_FLYER,
        limbs: 'M96 41L73 15M104 41L127 15M97 66L86 106M103 66L114 106',
        transform: 'translate(-15 32) scale(1.15)',
      },
    ],
    bases: createMirroredPair({
      head: [60, 121],
      shoulders: [61, 138],
      hips: [63, 160],
      limbs: 'M65 137L82 132M56 137L42 148L56 157M60 163L36 198M66 163L89 165L89 198',
    }),
  },
  shoulderSit: {
    flyers: [
      {
        head: [100, 68],
        shoulders: [100, 85],
        hips: [100, 103],
        limbs: 'M95 84L79 93L92 101M105 83L123 52M96 110L82 119L85 140M104 110L118 119L115 140',
        transform: 'translate(-20 -40) scale(1.2)',
      },
    ],
    bases: [
      {
        head: [100, 126],
        shoulders: [100, 142],
        hips: [100, 162],
        limbs: 'M95 142L74 150L77 131M105 142L126 150L123 131M97 165L87 198M103 165L113 198',
        transform: 'translate(-20 -40) scale(1.2)',
      },
    ],
  },
  prep: {
    flyers: [
      {
        ...UPRIGHT_FLYER,
        limbs: 'M96 41L73 15M104 41L127 15M97 66L86 110M103 66L114 110',
        transform: 'translate(0 20)',
      },
    ],
    bases: PREP_BASES,
  },
} satisfies Record<string, Pose>;
