export type Point = [x: number, y: number];

/** One athlete, in the coordinates of a 200 × 200 view box whose floor is at y = 200. */
export interface Figure {
  head: Point;
  shoulders: Point;
  hips: Point;
  /** SVG path data for the centre lines of the arms and legs. */
  limbs: string;
  /** The point that the skirt flares toward. Defaults to straight down the torso. */
  skirtHem?: Point;
  transform?: string;
}

export interface Pose {
  /** Drawn solid, with a bow and a skirt. */
  flyers: Figure[];
  /** Drawn translucent, behind the flyers. */
  bases: Figure[];
  /** SVG path data for thin strokes: motion lines and props. */
  lines?: string;
}

export function createMirroredPair(figure: Figure): Figure[] {
  const transform = `translate(200 0) scale(-1 1) ${figure.transform ?? ''}`.trim();
  return [figure, { ...figure, transform }];
}

export const UPRIGHT_FLYER: Omit<Figure, 'limbs'> = {
  head: [100, 26],
  shoulders: [100, 43],
  hips: [100, 63],
};

export const EXTENDED_BASES = createMirroredPair({
  head: [72, 135],
  shoulders: [78, 151],
  hips: [77, 170],
  limbs: 'M81 148L90 134L96 117M75 173L66 198M80 173L86 198',
});

export const PREP_BASES = createMirroredPair({
  head: [63, 126],
  shoulders: [65, 143],
  hips: [64, 163],
  limbs: 'M67 143L79 153L85 137M62 166L54 198M67 166L74 198',
});

export const TOSSING_BASES = createMirroredPair({
  head: [66, 137],
  shoulders: [72, 153],
  hips: [72, 171],
  limbs: 'M75 150L84 136L88 120M70 174L61 198M75 174L81 198',
});

export const CATCHING_BASES = createMirroredPair({
  head: [52, 122],
  shoulders: [54, 139],
  hips: [52, 162],
  limbs: 'M57 139L72 150L90 146M50 165L41 198M55 165L66 178L62 198',
});
