import { type ReactElement, useState } from 'react';

import { DateField } from '../../components/form';
import { Box, ChipGroup, Columns, type Option } from '../../components/ui';
import {
  type DateRange,
  describeRange,
  getPeriod,
  getPreviousPeriod,
  isSameRange,
  moveRangeBound,
} from '../../domain/reports/dateRange';
import type { CalendarDate } from '../../types/records';

interface RangePickerProps {
  today: CalendarDate;
  range: DateRange;
  onChange(range: DateRange): void;
}

/** Three preset ranges, and under Custom two date fields with more presets. */
export function RangePicker({ today, range, onChange }: RangePickerProps): ReactElement {
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const lastYear = getPreviousPeriod('year', today);
  const presets: Option<DateRange>[] = [
    { label: 'This month', value: getPeriod('month', today) },
    { label: 'This year', value: getPeriod('year', today) },
    { label: describeRange(lastYear), value: lastYear },
  ];
  const customPresets: Option<DateRange>[] = [
    { label: 'Last month', value: getPreviousPeriod('month', today) },
    { label: 'This quarter', value: getPeriod('quarter', today) },
    { label: 'Last quarter', value: getPreviousPeriod('quarter', today) },
  ];
  const findMatch = (options: Option<DateRange>[]): DateRange | null =>
    options.find(option => isSameRange(option.value, range))?.value ?? null;
  const preset = isCustomChosen ? null : findMatch(presets);

  function choosePreset(value: DateRange | null): void {
    setIsCustomChosen(value === null);
    onChange(value ?? range);
  }

  return (
    <Box gap="s">
      <ChipGroup
        label="Period"
        options={[...presets, { label: 'Custom', value: null }]}
        value={preset}
        onChange={choosePreset}
        isScrollable
      />
      {preset === null && (
        <>
          <Columns>
            <DateField
              label="From"
              value={range.startDate}
              onChange={date => onChange(moveRangeBound(range, 'startDate', date))}
            />
            <DateField
              label="To"
              value={range.endDate}
              onChange={date => onChange(moveRangeBound(range, 'endDate', date))}
            />
          </Columns>
          <ChipGroup
            label="More periods"
            options={customPresets}
            value={findMatch(customPresets)}
            onChange={onChange}
            isScrollable
          />
        </>
      )}
    </Box>
  );
}
