import { parse, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import {
  formatDate,
  formatRelativeDate,
  formatTime,
  type TimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import type { CalendarDate } from '../../types/records';
import { Box, Sheet } from '../ui';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TimeSheet } from './TimeSheet';

registerTranslation('en', en);

/** Fits a month that spans six weeks. */
const CALENDAR_HEIGHT = 440;
const DEFAULT_TIME: TimeOfDay = '10:00';
/** A day without a daylight-saving change, on which every time of day exists. */
const REFERENCE_DAY = new Date(2000, 0, 1);

interface ValueProps<Value> extends PickerFieldProps {
  value: Value | null;
  onChange(value: Value): void;
}

/** Tapping a day picks it and closes the calendar. */
export function DateField({ value, onChange, ...field }: ValueProps<CalendarDate>): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function pickDate({ date }: { date: Date | undefined }): void {
    setIsOpen(false);
    if (date) {
      onChange(toCalendarDate(date));
    }
  }

  const isThisYear = value?.slice(0, 4) === today.slice(0, 4);
  const text = value && (isThisYear ? formatRelativeDate(value, today) : formatDate(value));
  return (
    <>
      <PickerField
        text={text}
        placeholder="Pick a date"
        icon="event"
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <Sheet title={field.label} background="surface" onClose={() => setIsOpen(false)}>
          <Box height={CALENDAR_HEIGHT} mx="bleed">
            <Calendar
              locale="en"
              mode="single"
              date={parseISO(value ?? today)}
              startYear={2000}
              endYear={2100}
              onChange={pickDate}
            />
          </Box>
        </Sheet>
      )}
    </>
  );
}

export function TimeField({ value, onChange, ...field }: ValueProps<TimeOfDay>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const time = parse(value ?? DEFAULT_TIME, 'HH:mm', REFERENCE_DAY);
  return (
    <>
      <PickerField
        text={value && formatTime(time.getTime())}
        placeholder="Pick a time"
        icon="schedule"
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <TimeSheet
          title={field.label}
          initialTime={time}
          onClose={() => setIsOpen(false)}
          onPick={pickedTime => {
            setIsOpen(false);
            onChange(toTimeOfDay(pickedTime));
          }}
        />
      )}
    </>
  );
}
