import { PersistentMap } from './PersistentMap';

interface Item {
  name: string;
}

const EMPTY_MAP = PersistentMap.createEmpty<Item>();
const [FIRST, SECOND, THIRD] = [{ name: 'first' }, { name: 'second' }, { name: 'third' }];

function updateMap(map: PersistentMap<Item>, items: Record<string, Item | undefined>) {
  return map.replaceEntries(Object.keys(items), key => items[key]);
}

it('keeps the position of a replaced entry', () => {
  const map = updateMap(EMPTY_MAP, { a: FIRST, b: SECOND });

  expect([...updateMap(map, { a: THIRD }).values()]).toEqual([THIRD, SECOND]);
});

it('removes an entry whose value is undefined', () => {
  const map = updateMap(updateMap(EMPTY_MAP, { a: FIRST, b: SECOND }), { a: undefined });

  expect([map.has('a'), map.size, [...map]]).toEqual([false, 1, [['b', SECOND]]]);
});

it('keeps its size when a missing key is removed', () => {
  const map = updateMap(EMPTY_MAP, { a: FIRST });

  expect(updateMap(map, { b: undefined }).size).toBe(1);
});

it('leaves the older version unchanged', () => {
  const map = updateMap(EMPTY_MAP, { a: FIRST, b: SECOND });

  updateMap(map, { a: THIRD, b: undefined, c: THIRD });

  expect([Object.fromEntries(map), map.size, map.has('c')]).toEqual([{ a: FIRST, b: SECOND }, 2, false]);
});

it('keeps two updates of one version independent', () => {
  const map = updateMap(EMPTY_MAP, { a: FIRST });

  const versions = [updateMap(map, { b: SECOND }), updateMap(map, { c: THIRD })];

  expect(versions.map(version => version.listValues())).toEqual([
    [FIRST, SECOND],
    [FIRST, THIRD],
  ]);
});

it('shares no key order between maps that start from one empty map', () => {
  updateMap(EMPTY_MAP, { a: FIRST, b: SECOND });

  expect([...updateMap(EMPTY_MAP, { b: SECOND, a: FIRST }).keys()]).toEqual(['b', 'a']);
});

it('returns itself when no key is updated', () => {
  const map = updateMap(EMPTY_MAP, { a: FIRST });

  expect(updateMap(map, {})).toBe(map);
});

it('lists the keys that changed since an older version', () => {
  const oldMap = updateMap(EMPTY_MAP, { kept: FIRST, replaced: FIRST, removed: FIRST });

  const map = updateMap(oldMap, { replaced: SECOND, removed: undefined, added: THIRD });

  expect(map.listChangedKeys(oldMap)).toEqual(['replaced', 'removed', 'added']);
});

it('lists the keys that differ from an unrelated map', () => {
  const oldMap = updateMap(EMPTY_MAP, { removed: FIRST, replaced: FIRST, kept: FIRST });

  const map = updateMap(EMPTY_MAP, { kept: FIRST, replaced: SECOND, added: FIRST });

  expect(map.listChangedKeys(oldMap)).toEqual(['replaced', 'added', 'removed']);
});
