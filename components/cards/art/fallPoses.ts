import {
  CATCHING_BASES,
  createMirroredPair,
  EXTENDED_BASES,
  type Pose,
  UPRIGHT_FLYER,
} from '@/components/cards/art/figures';

export const FALL_POSES = {
  cradle: {
    flyers: [
      {
        head: [72, 68],
        shoulders: [83, 81],
        hips: [98, 96],
        skirtHem: [112, 84],
        limbs: 'M80 82L60 96M86 77L96 54M101 99L122 78L142 84M100 96L124 58',
      },
    ],
    bases: CATCHING_BASES,
    lines: 'M84 22v18M100 14v24M116 22v14',
  },
  wobble: {
    flyers: [
      {
        ...UPRIGHT_FLYER,
        limbs: 'M96 41L80 33L78 15M104 42L121 46L134 33M101 66L100 110M97 66L78 82L60 80',
        transform: 'rotate(24 100 110)',
      },
    ],
    bases: EXTENDED_BASES,
    lines: 'M98 22Q92 30 94 40M89 19Q80 31 84 44M163 70Q161 82 151 89M172 74Q169 89 157 97',
  },
  bearHug: {
    flyers: [
      {
        ...UPRIGHT_FLYER,
        limbs: 'M104 42L122 36L128 18M104 45L134 52M99 66V110M103 66L132 98',
        transform: 'translate(16 55) scale(1.3) rotate(-42 100 110)',
      },
    ],
    bases: [
      {
        head: [46, 121],
        shoulders: [49, 138],
        hips: [43, 160],
        limbs: 'M52 139L70 157L94 155M40 163L23 198M46 163L61 176L58 198',
        transform: 'translate(-14 -50) scale(1.25)',
      },
    ],
    lines: 'M140 48Q112 46 92 62M134 36Q104 34 80 54',
  },
  matSit: {
    flyers: [
      {
        head: [100, 148],
        shoulders: [100, 165],
        hips: [100, 185],
        limbs: 'M95 163L77 138M105 163L123 138M97 192L66 196L62 190M103 192L134 196L138 190',
        transform: 'translate(-25 -50) scale(1.25)',
      },
    ],
    bases: createMirroredPair({
      head: [38, 121],
      shoulders: [36, 138],
      hips: [36, 160],
      limbs: 'M31 138L20 147L11 135M41 138L52 147L61 135M33 163L28 198M39 163L42 198',
      transform: 'translate(-6 0)',
    }),
    lines: 'M100 72v20M82 78l6 16M118 78l-6 16',
  },
  parachute: {
    flyers: [
      {
        head: [100, 70],
        shoulders: [100, 86],
        hips: [100, 103],
        limbs:
          'M96 85L83 79L80 65M104 85L117 79L120 65M97 106L91 120L94 133M103 106L112 117L108 131',
      },
    ],
    bases: CATCHING_BASES,
    lines:
      'M54 38C58 -2 142 -2 146 38Q131 29 116 36Q100 28 84 36Q69 29 54 38L79 62L84 36Q87 16 100 8Q113 16 116 36L121 62L146 38',
  },
} satisfies Record<string, Pose>;
