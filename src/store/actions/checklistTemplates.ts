import { upsertRow } from '../../domain/changes';
import { deriveId } from '../../domain/ids';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import type { DocumentType } from '../../types/api';
import { selectProfile } from '../selectors/profile';
import type { AppThunk } from '../store';

export function saveChecklistTemplate(docType: DocumentType, labels: string[]): AppThunk {
  return (_dispatch, getState, { replica }) => {
    const id = deriveId(selectProfile(getState()).id, `checklist:${docType}`);
    replica.commit(
      `Edited the ${DOCUMENT_TYPE_LABELS[docType]} checklist`,
      upsertRow('checklistTemplates', id, { docType, labels }),
    );
  };
}
