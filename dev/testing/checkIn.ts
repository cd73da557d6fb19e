// Arranges the records of a check-in test, and answers the form as its screen does.
import { createRow } from '../../src/domain/changes';
import type { CheckInContext } from '../../src/domain/checkIn/checkInContext';
import {
  type CheckInFormValues,
  type CheckInInput,
  createCheckInSchema,
  getInitialCheckInValues,
  getOutcomeValues,
} from '../../src/domain/checkIn/checkInForm';
import type { SavedCheckIn } from '../../src/domain/checkIn/savedCheckIn';
import { buildCompanyValues } from '../../src/domain/companies/company';
import { toInstant } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { buildVersionValues, GENESIS_HASH } from '../../src/domain/journal/versionChain';
import { saveCheckIn } from '../../src/store/actions/checkIn';
import { requireRow } from '../../src/store/actions/requireRow';
import { selectCheckInContext } from '../../src/store/selectors/checkIn';
import type { JournalPayload } from '../../src/types/api';
import type { TestDevice } from './TestDevice';

export function getCheckInContext(device: TestDevice, orderId: string): CheckInContext {
  return requireRow(selectCheckInContext(device.state, orderId, device.services.clock.now()), 'order');
}

export function parseCheckInAnswers(
  device: TestDevice,
  orderId: string,
  answers: Partial<CheckInFormValues> = {},
): CheckInInput {
  const context = getCheckInContext(device, orderId);
  return createCheckInSchema(context).parse({
    ...getInitialCheckInValues(context),
    ...(answers.outcome && getOutcomeValues(answers.outcome)),
    ...answers,
  });
}

export function checkInOrder(
  device: TestDevice,
  orderId: string,
  answers: Partial<CheckInFormValues> = {},
): SavedCheckIn {
  return device.dispatch(
    saveCheckIn(device.getRow('orders', orderId), parseCheckInAnswers(device, orderId, answers)),
  );
}

export function addPortalOrder(device: TestDevice): string {
  const company = { id: createId(), name: 'Brightline Closings' };
  device.account.replica.commit('Added a company', [
    createRow('companies', company.id, { ...buildCompanyValues(company.name), billingMethod: 'portal' }),
  ]);
  return device.addOrder({ company });
}

/** Records one act for Ada Okafor. */
export function addJournalEntry(device: TestDevice, orderId: string): void {
  const entryId = createId();
  const now = toInstant(device.services.clock.now());
  const payload: JournalPayload = {
    entryId,
    version: 1,
    recordedAt: now,
    reason: null,
    performedAt: now,
    actType: 'acknowledgment',
    signerName: 'Ada Okafor',
    signerAddress: '',
    idType: 'passport',
    idLast4: null,
    idIssuedOn: null,
    idExpiresOn: null,
    docTitle: 'Deed of Trust',
    feeCents: 1000,
    address: '',
    notes: '',
    paperReference: '',
    signature: null,
    photos: [],
  };
  device.account.replica.commit('Recorded an entry', [
    createRow('journalEntries', entryId, { orderId }),
    createRow('journalVersions', createId(), buildVersionValues(payload, GENESIS_HASH)),
  ]);
}
