/**
 * An immutable map that is cheap to update. Copying a Map hashes every key again, so all versions of this map share
 * one append-only index of keys, and an update copies only the array of values.
 * Entries are in the order in which their keys were first added.
 */
export class PersistentMap<Value extends object> implements ReadonlyMap<string, Value> {
  private cachedValues: readonly Value[] | undefined;

  private constructor(
    private readonly indexByKey: Map<string, number>,
    /** Undefined at the index of a key that this version does not have. */
    private readonly slots: readonly (Value | undefined)[],
    readonly size: number,
  ) {}

  static createEmpty<Value extends object>(): PersistentMap<Value> {
    return new PersistentMap<Value>(new Map(), [], 0);
  }

  /** Returns a version with the entries of keys recomputed. An undefined value removes its entry. */
  replaceEntries(
    keys: Iterable<string>,
    computeValue: (key: string) => Value | undefined,
  ): PersistentMap<Value> {
    // An empty map starts a new index, so that two accounts never share one through the initial state.
    const isEmpty = this.slots.length === 0;
    const indexByKey = isEmpty ? new Map<string, number>() : this.indexByKey;
    let slots: (Value | undefined)[] | undefined;
    let { size } = this;
    for (const key of keys) {
      let index = indexByKey.get(key);
      if (index === undefined) {
        index = indexByKey.size;
        indexByKey.set(key, index);
      }
      const value = computeValue(key);
      slots ??= this.slots.slice();
      size += (value ? 1 : 0) - (slots[index] ? 1 : 0);
      slots[index] = value;
    }
    return slots ? new PersistentMap(indexByKey, slots, size) : this;
  }

  /** Returns the keys that were added, replaced or removed since oldMap. */
  listChangedKeys(oldMap: PersistentMap<Value>): string[] {
    if (oldMap.indexByKey !== this.indexByKey) {
      return [...new Set([...this.keys(), ...oldMap.keys()])].filter(
        key => this.get(key) !== oldMap.get(key),
      );
    }
    const changedKeys: string[] = [];
    this.indexByKey.forEach((index, key) => {
      if (this.slots[index] !== oldMap.slots[index]) {
        changedKeys.push(key);
      }
    });
    return changedKeys;
  }

  /** Returns the same array on every call. */
  listValues(): readonly Value[] {
    this.cachedValues ??= this.slots.filter(value => value !== undefined);
    return this.cachedValues;
  }

  get(key: string): Value | undefined {
    const index = this.indexByKey.get(key);
    return index === undefined ? undefined : this.slots[index];
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  forEach(visit: (value: Value, key: string, map: ReadonlyMap<string, Value>) => void): void {
    this.indexByKey.forEach((index, key) => {
      const value = this.slots[index];
      if (value) {
        visit(value, key, this);
      }
    });
  }

  keys(): MapIterator<string> {
    const keys: string[] = [];
    this.forEach((_value, key) => keys.push(key));
    return keys.values();
  }

  values(): MapIterator<Value> {
    return this.listValues().values();
  }

  entries(): MapIterator<[string, Value]> {
    const entries: [string, Value][] = [];
    this.forEach((value, key) => entries.push([key, value]));
    return entries.values();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }
}
