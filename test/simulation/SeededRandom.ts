import times from 'lodash/times';
import seedrandom from 'seedrandom';

/** The only source of randomness in a simulation, so that a seed reproduces a run. */
export class SeededRandom {
  private readonly drawFraction: () => number;

  constructor(seed: number) {
    this.drawFraction = seedrandom(String(seed));
  }

  /** From `min` to `max`, both included. */
  drawInteger(min: number, max: number) {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability = 0.5) {
    return this.drawFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(0, items.length - 1)]!;
  }

  createUuid() {
    const drawHex = (length: number) =>
      times(length, () => this.drawInteger(0, 15).toString(16)).join('');
    return [8, 4, 4, 4, 12].map(drawHex).join('-');
  }
}
