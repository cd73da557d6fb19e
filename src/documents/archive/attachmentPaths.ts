import { toCalendarDate } from '../../domain/dates';
import { formatEntryNumber } from '../../domain/journal/entryFields';
import { getSigningName } from '../../domain/orders/signerNames';
import { collapseWhitespace } from '../../domain/text';
import type { Tables } from '../../store/tables';
import type { Attachment, AttachmentParentType } from '../../types/api';

const DIRECTORY_NAMES: Record<AttachmentParentType, string> = {
  order: 'orders',
  journal: 'journal',
  expense: 'receipts',
};

/** At 4 bytes for each code point, a name with its id prefix stays within the 255 bytes that file systems allow. */
const MAX_CODE_POINT_COUNT = 60;
/** The random end of an id, which keeps two files of one name apart. */
const ID_SUFFIX_LENGTH = 8;
/** Control characters, path separators, and what Windows refuses in a name. */
const UNSAFE_CHARACTER_PATTERN = /[^ -\uffff]|["*/:<>?\\|]/g;

/** Returns a path such as `files/orders/2027-01-20 Okafor LO-48213/3f9a1c07 Loan package.pdf`. */
export function getAttachmentPath(attachment: Attachment, tables: Tables): string {
  // The end of a long name is kept, because it holds the extension.
  const fileName = [...attachment.fileName].slice(-MAX_CODE_POINT_COUNT).join('');
  const segments = [
    'files',
    DIRECTORY_NAMES[attachment.parentType],
    [...describeAttachmentParent(attachment, tables)].slice(0, MAX_CODE_POINT_COUNT).join(''),
    `${attachment.id.slice(-ID_SUFFIX_LENGTH)} ${fileName}`,
  ];
  return segments.map(sanitizeSegment).join('/');
}

/** Names the order, expense or journal entry that a file belongs to. */
export function describeAttachmentParent({ parentId }: Attachment, tables: Tables): string {
  const order = tables.orders.byId.get(parentId);
  if (order) {
    const date = order.appointmentDate ?? toCalendarDate(order.startsAt ?? order.createdAt);
    return `${date} ${getSigningName(order.signerNames)} ${order.fileNumber}`;
  }
  const expense = tables.expenses.byId.get(parentId);
  if (expense) {
    return `${expense.date} ${expense.vendor}`;
  }
  return formatEntryNumber(tables.journalEntries.byId.get(parentId)?.seq ?? null);
}

/** Windows also refuses a name that ends in a dot. */
function sanitizeSegment(text: string): string {
  return collapseWhitespace(text.replace(UNSAFE_CHARACTER_PATTERN, ' ')).replace(/[. ]+$/, '');
}
