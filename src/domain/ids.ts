import { v5, v7 } from 'uuid';

/** Returns a new id. Ids made by this function sort by creation time. */
export function createId(): string {
  return v7();
}

/** Returns the same id on every device for one parentId and name, so that two devices create one row. */
export function deriveId(parentId: string, name: string): string {
  return v5(name, parentId);
}
