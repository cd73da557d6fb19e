import { formatPlainMoney } from '../../domain/money';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import { selectExportedAttachments } from '../../store/selectors/exportAll';
import type { RootState } from '../../store/store';
import { getAttachmentPath } from './attachmentPaths';
import { formatTimeCell, type TableDefinitions } from './tableDefinition';

export function defineAccountTables(
  state: RootState,
): TableDefinitions<'attachments' | 'profiles' | 'checklistTemplates' | 'assistantMessages'> {
  const { tables } = state;
  return {
    attachments: {
      fileName: 'files',
      listRows: () => selectExportedAttachments(state),
      columns: {
        Name: row => row.fileName,
        Path: row => getAttachmentPath(row, tables),
        Added: row => formatTimeCell(row.createdAt),
        Bytes: row => row.byteCount,
        'SHA-256': row => row.sha256,
        'Attached to': row => row.parentType,
        'Attached to ID': row => row.parentId,
      },
    },
    profiles: {
      fileName: 'profile',
      listRows: () => [...tables.profiles.byId.values()],
      columns: {
        Name: row => row.displayName,
        Email: row => row.authSubject,
        'Home state': row => row.homeState,
        'Home base address': row => row.homeAddress,
        'Default fee': row => formatPlainMoney(row.defaultFeeCents),
        'Business name': row => row.businessName,
        'Business phone': row => row.businessPhone,
        'Mailing address': row => row.businessAddress,
        'How to pay': row => row.paymentInstructions,
      },
    },
    checklistTemplates: {
      fileName: 'checklists',
      listRows: () => [...tables.checklistTemplates.byId.values()],
      columns: { Type: row => DOCUMENT_TYPE_LABELS[row.docType], Steps: row => row.labels.join('\n') },
    },
    assistantMessages: {
      fileName: 'assistant-messages',
      // A question and its answer can share createdAt, while their ids sort by creation.
      listRows: () => [...tables.assistantMessages.byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1)),
      columns: {
        Time: row => formatTimeCell(row.createdAt),
        From: row => (row.role === 'user' ? 'You' : 'Assistant'),
        Text: row => row.text,
      },
    },
  };
}
