import type { ChecklistItem, ChecklistTemplate, DocumentType, Order } from '../../types/api';

const LOAN_OPENING_STEPS = ['Print two copies', 'Check each signer’s ID', 'Sign and notarize'];
const RIGHT_TO_CANCEL_STEP = 'Two copies of the right to cancel each';
const FINAL_STEP = 'Check every page before leaving';

export const DEFAULT_CHECKLISTS: Record<DocumentType, string[]> = {
  refinance: [...LOAN_OPENING_STEPS, RIGHT_TO_CANCEL_STEP, FINAL_STEP],
  purchase: [...LOAN_OPENING_STEPS, 'Collect any funds due at closing', FINAL_STEP],
  seller: [...LOAN_OPENING_STEPS, 'Check the proceeds instructions are filled in', FINAL_STEP],
  heloc: [...LOAN_OPENING_STEPS, RIGHT_TO_CANCEL_STEP, FINAL_STEP],
  reverse_mortgage: [
    ...LOAN_OPENING_STEPS,
    'Collect the counseling certificate',
    RIGHT_TO_CANCEL_STEP,
    FINAL_STEP,
  ],
  loan_modification: [...LOAN_OPENING_STEPS, FINAL_STEP],
  general: [
    'Check each signer’s ID',
    'Check the document has no blanks',
    'Sign and notarize',
    'Collect your fee',
  ],
};

/** Returns the user's template for docType, or the built-in checklist when there is none. */
export function getChecklistLabels(templates: Iterable<ChecklistTemplate>, docType: DocumentType): string[] {
  return [...templates].find(template => template.docType === docType)?.labels ?? DEFAULT_CHECKLISTS[docType];
}

/** An order follows its template until an item is ticked, and keeps its own copy while any is. */
export function getOrderChecklist(order: Order, templates: Iterable<ChecklistTemplate>): ChecklistItem[] {
  return order.checklist.some(item => item.done)
    ? order.checklist
    : getChecklistLabels(templates, order.docType).map(label => ({ label, done: false }));
}
