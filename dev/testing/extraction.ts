import type { ExtractedFields } from '../../src/types/api';

export const BLANK_EXTRACTION: ExtractedFields = {
  companyName: null,
  fileNumber: null,
  signerNames: [],
  signerPhone: null,
  address: null,
  startsAt: null,
  appointmentDate: null,
  feeCents: null,
  docType: null,
  dueBackAt: null,
};
