import { UserError } from '../../domain/UserError';

/** Returns row, or refuses the action when another device has deleted it. noun is the user's word for it. */
export function requireRow<Row>(row: Row | undefined, noun: string): Row {
  if (row === undefined) {
    throw new UserError(`This ${noun} was deleted.`);
  }
  return row;
}
