/** A seeded generator, so that one seed always gives the same sequence. */
export class Random {
  constructor(private state: number) {}

  /** Returns a number in [0, 1), by the Lehmer recurrence. */
  nextFraction(): number {
    this.state = ((this.state + 1) * 48271) % 2147483647;
    return this.state / 2147483647;
  }

  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextFraction() * (maximum - minimum + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items is empty');
    }
    return item;
  }
}
