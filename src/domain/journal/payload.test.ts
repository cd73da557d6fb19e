import vectors from '../../../server/api/testdata/journal_hashes.json';
import { parsePayload } from './payload';

const content = JSON.parse(vectors[0]!.payload);

it('reads a valid payload', () => {
  expect(parsePayload(vectors[0]!.payload)).toEqual(content);
});

it.each(['', '{', 'null', '[]', '7', '{"signerName":"Mei Lin"}'])('returns null for the text %p', payload => {
  expect(parsePayload(payload)).toBeNull();
});

it.each(Object.keys(content))('returns null when %s is missing or an object', field => {
  expect(parsePayload(JSON.stringify({ ...content, [field]: undefined }))).toBeNull();
  expect(parsePayload(JSON.stringify({ ...content, [field]: {} }))).toBeNull();
});

it.each([
  { performedAt: 'yesterday' },
  { performedAt: '2027-02-31T10:00:00Z' },
  { performedAt: '0000-01-01T00:00:00Z' },
  { idExpiresOn: '2029-13-01' },
  { actType: 'constructor' },
  { feeCents: '1000' },
  { photos: [null] },
])('returns null for %j', overrides => {
  expect(parsePayload(JSON.stringify({ ...content, ...overrides }))).toBeNull();
});
