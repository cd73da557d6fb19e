import type { RecordSet, RecordType } from './api';

/** The row type of each record type. */
export type Rows = { [Type in RecordType]: RecordSet[Type][number] };

export type Row = Rows[RecordType];

/** A `YYYY-MM-DD` date without a zone. Such strings compare in calendar order. */
export type CalendarDate = string;

/** An RFC 3339 timestamp. Parse it before comparing. */
export type Instant = string;

type AssignedField =
  | 'id'
  | 'createdAt'
  | 'updatedAt'
  | 'deletedAt'
  | 'syncVersion'
  | 'authSubject'
  | 'number'
  | 'emailedAt'
  | 'uploadedAt'
  | 'seq';

/** The fields of a row that the user's actions set. */
export type RowValues<Type extends RecordType> = Omit<Rows[Type], AssignedField>;
