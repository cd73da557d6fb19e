import { createAppSelector } from './createAppSelector';

/** Every attachment except those of a deleted order or expense, whose rows outlive it so that Undo can restore it. */
export const selectExportedAttachments = createAppSelector(
  [state => state.tables.attachments, state => state.tables.orders, state => state.tables.expenses],
  (attachments, orders, expenses) =>
    [...attachments.byId.values()].filter(
      ({ parentType, parentId }) =>
        parentType === 'journal' || orders.byId.has(parentId) || expenses.byId.has(parentId),
    ),
);
