import { buildWeek } from '../../domain/calendar/week';
import type { CalendarDate } from '../../types/records';
import { createAppSelector } from './createAppSelector';
import { selectOrderSummaries } from './orders';

export const selectWeek = createAppSelector(
  [selectOrderSummaries, (_state, weekStart: CalendarDate) => weekStart],
  buildWeek,
);
