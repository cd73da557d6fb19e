/** A span of one day on the wall clock, in minutes from midnight. endMinute is exclusive. */
export interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

export interface ColumnPosition {
  columnIndex: number;
  columnCount: number;
}

/** Puts overlapping spans side by side, earliest first. Spans that are connected by overlaps share a columnCount. */
export function assignColumns<Span extends MinuteSpan>(spans: readonly Span[]): (Span & ColumnPosition)[] {
  return listOverlapGroups(spans).flatMap(group => {
    const columnEndMinutes: number[] = [];
    const indexedSpans = group.map(span => {
      const freeIndex = columnEndMinutes.findIndex(endMinute => endMinute <= span.startMinute);
      const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
      columnEndMinutes[columnIndex] = span.endMinute;
      return { ...span, columnIndex };
    });
    return indexedSpans.map(span => ({ ...span, columnCount: columnEndMinutes.length }));
  });
}

function listOverlapGroups<Span extends MinuteSpan>(spans: readonly Span[]): Span[][] {
  const groups: Span[][] = [];
  for (const span of [...spans].sort((a, b) => a.startMinute - b.startMinute)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(other => other.endMinute > span.startMinute)) {
      lastGroup.push(span);
    } else {
      groups.push([span]);
    }
  }
  return groups;
}
