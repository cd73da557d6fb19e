import type { DocumentsStatus, DocumentType, OrderFeeKind } from '../../types/api';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  refinance: 'Refinance',
  heloc: 'HELOC',
  purchase: 'Purchase',
  seller: 'Seller',
  reverse_mortgage: 'Reverse mortgage',
  loan_modification: 'Loan modification',
  general: 'General',
};

export const DOCUMENTS_STATUS_LABELS: Record<DocumentsStatus, string> = {
  unsigned: 'Not signed yet',
  with_me: 'Still with me',
  shipped: 'Shipped',
  dropped_off: 'Dropped off',
  scanned: 'Scanned',
  not_required: 'Nothing to return',
};

export const ORDER_FEE_LABELS: Record<OrderFeeKind, string> = { trip: 'Trip fee', print: 'Print fee' };
