import vectors from '../../../server/api/testdata/journal_hashes.json';
import { buildVersionValues, GENESIS_HASH } from './versionChain';

it.each(vectors)('serializes and hashes $name as the server expects', ({ prevHash, payload, hash }) => {
  const content = JSON.parse(payload);
  const reorderedContent = { version: content.version, notes: content.notes, ...content };

  expect(buildVersionValues(reorderedContent, prevHash)).toMatchObject({ payload, hash });
});

it('removes characters that the server cannot store before it hashes', () => {
  const content = JSON.parse(vectors[0]!.payload);

  const values = buildVersionValues({ ...content, reason: 'ty\0po \ud83d👍' }, GENESIS_HASH);

  expect(values).toEqual(buildVersionValues({ ...content, reason: 'typo 👍' }, GENESIS_HASH));
});
