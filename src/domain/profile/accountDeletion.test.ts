import { describeJournalRetention } from './accountDeletion';

it.each([
  ['2030-03-05', 'Keep your journal until March 5, 2030'],
  ['2030-03-06', 'The time to keep your journal ended on March 5, 2030'],
])('words the retention date on %s', (today, title) => {
  expect(describeJournalRetention(Date.parse('2025-03-05T18:00:00Z'), 5, today).title).toBe(title);
});
