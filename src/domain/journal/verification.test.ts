import { buildEntryFields } from '../../../dev/testing/journalBuilders';
import { buildRowMetadata } from '../../../dev/testing/rowBuilders';
import type { JournalPayload, JournalVersion } from '../../types/api';
import { createId } from '../ids';
import { findMismatch, listMissingNumbers } from './verification';
import { buildVersionValues, GENESIS_HASH } from './versionChain';

const entryId = createId();

function buildVersion(previous: JournalVersion | null, overrides: Partial<JournalPayload> = {}) {
  const position = { entryId, version: (previous?.version ?? 0) + 1, reason: previous && 'typo' };
  const content = {
    ...buildEntryFields(),
    ...position,
    recordedAt: '2027-01-20T18:00:00.000Z',
    ...overrides,
  };
  return { ...buildRowMetadata(), ...buildVersionValues(content, previous?.hash ?? GENESIS_HASH) };
}

function editPayload(version: JournalVersion) {
  return { ...version, payload: version.payload.replace('Mei', 'May') };
}

const first = buildVersion(null);
const second = buildVersion(first);
const third = buildVersion(second);
const recomputedFirst = buildVersion(null, { signerName: 'Sam Ortiz' });
const withPhoto = buildVersion(null, { photos: [{ attachmentId: createId(), sha256: 'a'.repeat(64) }] });

it.each([
  ['an intact chain', [first, second, third], null],
  ['an edited payload', [editPayload(first), second], 'brokenChain'],
  ['an edited reason', [first, { ...second, reason: 'other' }], 'brokenChain'],
  ['one rehashed version', [recomputedFirst, second], 'brokenChain'],
  ['a removed first version', [second], 'brokenChain'],
  ['a removed middle version', [first, third], 'brokenChain'],
  ['no version', [], 'brokenChain'],
  ['a version moved from another entry', [{ ...first, entryId: createId() }], 'brokenChain'],
  ['a removed photo', [withPhoto], 'alteredPhoto'],
])('judges %s on the phone alone', (_name, chain, expected) => {
  expect(findMismatch(chain, null, new Map())).toBe(expected);
});

it.each([
  ['the same chain in another order', [second, first], null],
  ['a version that the phone has not pulled', [first, second, third], null],
  ['an edited version that the phone has not pulled', [first, second, editPayload(third)], 'serverDiffers'],
  ['an edited payload', [editPayload(first), second], 'serverDiffers'],
  ['a recomputed chain', [recomputedFirst, buildVersion(recomputedFirst)], 'serverDiffers'],
  ['no last version', [first], 'missingVersion'],
])('judges a server that has %s', (_name, serverVersions, expected) => {
  expect(findMismatch([first, second], serverVersions, new Map())).toBe(expected);
});

it('does not expect the server to have a pending version', () => {
  expect(findMismatch([first, { ...second, syncVersion: 0 }], [first], new Map())).toBeNull();
});

it('lists the gaps in the entry numbers', () => {
  expect(listMissingNumbers([10, 2, 3, 11])).toEqual([
    { first: 1, last: 1 },
    { first: 4, last: 9 },
  ]);
});
