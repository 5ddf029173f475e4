import {
  createMirroredPair,
  EXTENDED_BASES,
  type Pose,
  TOSSING_BASES,
  UPRIGHT_FLYER,
} from '@/components/cards/art/figures';

export const ELITE_POSES = {
  extension: {
    flyers: [{ ...UPRIGHT_FLYER, limbs: 'M96 42H66M104 42H134M97 66L93 110M103 66L107 110' }],
    bases: EXTENDED_BASES,
  },
  liberty: {
    flyers: [
      { ...UPRIGHT_FLYER, limbs: 'M96 41L73 15M104 41L127 15M99 66V110M103 67L124 77L106 92' },
    ],
    bases: EXTENDED_BASES,
  },
  heelStretch: {
    flyers: [
      {
        head: [93, 27],
        shoulders: [96, 44],
        hips: [100, 63],
        limbs: 'M92 42L66 19M100 41L128 25M100 66V110M104 68L133 25',
      },
    ],
    bases: EXTENDED_BASES,
  },
  arabesque: {
    flyers: [
      {
        head: [78, 33],
        shoulders: [84, 49],
        hips: [99, 63],
        limbs: 'M81 49L51 45M88 46L115 33M100 66V110M103 65L149 55',
      },
    ],
    bases: EXTENDED_BASES,
  },
  scorpion: {
    flyers: [
      {
        head: [76, 34],
        shoulders: [86, 48],
        hips: [98, 65],
        limbs: 'M88 45L93 26L108 14M100 67V110M102 66Q124 56 123 39Q121 25 110 12',
      },
    ],
    bases: EXTENDED_BASES,
  },
  bowAndArrow: {
    flyers: [
      {
        head: [93, 35],
        shoulders: [94, 51],
        hips: [99, 68],
        limbs: 'M89 50Q68 40 72 22Q80 4 119 14M98 51L142 48M100 70V110M106 71L123 12',
      },
    ],
    bases: EXTENDED_BASES,
  },
  cupie: {
    flyers: [
      {
        ...UPRIGHT_FLYER,
        limbs: 'M96 41L73 15M104 41L127 15M96 66L98 105M104 66L102 105',
        transform: 'translate(0 -5)',
      },
    ],
    bases: [
      {
        head: [86, 127],
        shoulders: [91, 144],
        hips: [93, 165],
        limbs: 'M96 141L100 108M86 144L70 154L86 163M90 168L80 198M96 168L107 198',
      },
    ],
  },
  toeTouch: {
    flyers: [
      {
        head: [100, 30],
        shoulders: [100, 47],
        hips: [100, 65],
        limbs: 'M96 46L66 40M104 46L134 40M97 71L54 58M103 71L146 58',
      },
    ],
    bases: TOSSING_BASES,
    lines: 'M92 92v12M100 88v22M108 92v12',
  },
  layout: {
    flyers: [
      {
        head: [69, 76],
        shoulders: [80, 63],
        hips: [96, 49],
        limbs: 'M77 60L58 36M83 67L99 93M97 45Q116 30 136 24M100 49Q118 35 137 27',
      },
    ],
    bases: TOSSING_BASES,
    lines: 'M146 42Q148 72 122 90M136 48Q135 66 120 78M68 22Q88 7 114 13',
  },
  pyramid: {
    flyers: [
      {
        ...UPRIGHT_FLYER,
        limbs: 'M96 42L63 52M104 42L137 52M97 66L93 110M103 66L107 110',
        transform: 'translate(18 36) scale(0.82)',
      },
      ...createMirroredPair({
        ...UPRIGHT_FLYER,
        limbs: 'M96 41L75 14M104 41L131 23M99 66V108M103 67L122 77L106 91',
        transform: 'translate(-39 61) scale(0.82)',
      }),
    ],
    bases: [
      ...createMirroredPair({
        head: [76, 135],
        shoulders: [81, 151],
        hips: [80, 170],
        limbs: 'M84 148L91 134L93 117M78 173L71 198M83 173L89 198',
        transform: 'translate(18 36) scale(0.82)',
      }),
      ...createMirroredPair({
        head: [10, 137],
        shoulders: [12, 153],
        hips: [12, 171],
        limbs: 'M15 153L26 161L30 146M10 174L3 198M15 174L22 198',
        transform: 'translate(18 36) scale(0.82)',
      }),
    ],
  },
} satisfies Record<string, Pose>;
