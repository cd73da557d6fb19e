import { assignColumns } from './columnLayout';

/** Returns "index/count" for each pair of start and end hours. */
function describeColumns(...hourSpans: [number, number][]) {
  const spans = hourSpans.map(([start, end]) => ({ startMinute: start * 60, endMinute: end * 60 }));
  return assignColumns(spans).map(span => `${span.columnIndex}/${span.columnCount}`);
}

it('gives back-to-back spans the full width', () => {
  expect(describeColumns([9, 10], [10, 11])).toEqual(['0/1', '0/1']);
});

it('puts overlapping spans side by side', () => {
  expect(describeColumns([9, 11], [10, 12], [10, 11])).toEqual(['0/3', '1/3', '2/3']);
});

it('reuses a column that has become free', () => {
  expect(describeColumns([9, 13], [9.5, 10], [11, 12])).toEqual(['0/2', '1/2', '1/2']);
});

it('does not narrow a span because of an overlap elsewhere in the day', () => {
  expect(describeColumns([15, 16], [9, 10], [9, 10])).toEqual(['0/2', '1/2', '0/1']);
});
