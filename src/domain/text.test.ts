import { filterByQuery, toSearchText } from './text';

it.each(['obrien', "O'Brien", 'jose', 'lo48213', 'brien JOSÉ'])(
  'finds "José O’Brien LO-48213" by %p',
  query => {
    expect(filterByQuery(['José O’Brien LO-48213', 'Ada Okafor'], query, toSearchText)).toEqual([
      'José O’Brien LO-48213',
    ]);
  },
);
