import {
  createCheckInSchema,
  getInitialCheckInValues,
  getOutcomeValues,
} from '../../src/domain/checkIn/checkInForm';
import { buildCompanyValues } from '../../src/domain/companies/company';
import { toCalendarDate } from '../../src/domain/dates';
import { describeConflict } from '../../src/domain/journal/conflicts';
import type { EntryFields } from '../../src/domain/journal/entryFields';
import { listSettableStatuses } from '../../src/domain/orders/orderChanges';
import { UserError } from '../../src/domain/UserError';
import type { PickedFile } from '../../src/services/files';
import { attachFileToOrder } from '../../src/store/actions/attachments';
import { saveCheckIn, undoCheckIn } from '../../src/store/actions/checkIn';
import { deleteCompany, saveCompany } from '../../src/store/actions/companies';
import { invoiceOrder, markInvoiceSent, voidInvoice } from '../../src/store/actions/invoices';
import { amendEntry, recordEntry, recordSigning } from '../../src/store/actions/journal';
import { keepConflictingText } from '../../src/store/actions/journalConflicts';
import { addOrderFee, changeOrderStatus, createOrder, editOrder } from '../../src/store/actions/orders';
import { recordDeposit, recordPaidNow } from '../../src/store/actions/payments';
import { requireRow } from '../../src/store/actions/requireRow';
import { deleteRows } from '../../src/store/actions/rows';
import { discardRejectedEntry, retryRejectedEntry } from '../../src/store/actions/sync';
import { selectCheckInContext } from '../../src/store/selectors/checkIn';
import { selectJournalItem } from '../../src/store/selectors/journal';
import { selectRejectedEntries } from '../../src/store/selectors/sync';
import type { AppDispatch, RootState } from '../../src/store/store';
import { getChildRows } from '../../src/store/tables';
import type { OutboxEntry } from '../../src/sync/outbox';
import type { RecordType } from '../../src/types/api';
import type { Rows } from '../../src/types/records';
import type { Random } from '../demo/random';
import { toLocalFile } from '../memory/blobFileService';
import { buildEntryFields } from '../testing/journalBuilders';
import { buildOrderInput } from '../testing/rowBuilders';
import type { History } from './History';

/** Devices choose among few names and rows, so that their changes conflict. */
const COMPANY_NAMES = ['Lone Oak Title', 'LONE OAK TITLE', 'Summit Signing', 'Brightline', 'Redbud Escrow'];
const RECENT_ROW_COUNT = 3;

export interface ActionContext {
  deviceName: string;
  state: RootState;
  dispatch: AppDispatch;
  now: number;
  random: Random;
  history: History;
  undoStack: (() => void)[];
}

/** Each action dispatches the thunk that its screen does. */
export const USER_ACTIONS: Record<string, (context: ActionContext) => unknown> = {
  'add an order': ({ dispatch, random }) =>
    dispatch(createOrder(buildOrderInput({ company: { id: null, name: random.pickItem(COMPANY_NAMES) } }))),
  'edit an order note': context => {
    const order = pickRow(context, 'orders');
    const { startsAt, appointmentDate } = order;
    const company = requireRow(context.state.tables.companies.byId.get(order.companyId), 'company');
    const notes = context.history.createNote(order.notes);
    context.dispatch(editOrder(order, buildOrderInput({ company, startsAt, appointmentDate, notes })));
  },
  'change an order status': context => {
    const order = pickRow(context, 'orders');
    context.dispatch(changeOrderStatus(order.id, context.random.pickItem(listSettableStatuses(order))));
  },
  'add a trip fee': context => context.dispatch(addOrderFee(pickRow(context, 'orders').id, 'trip', 5000)),
  'attach a file': context =>
    context.dispatch(attachFileToOrder(createFile(), pickRow(context, 'orders').id)),
  'add a company': ({ dispatch, random }) =>
    dispatch(saveCompany({ ...buildCompanyValues(random.pickItem(COMPANY_NAMES)), billingMethod: 'portal' })),
  'edit a company': context => {
    const company = pickRow(context, 'companies');
    const name = context.random.nextBoolean(0.3) ? context.random.pickItem(COMPANY_NAMES) : company.name;
    const notes = context.history.createNote(company.notes);
    context.dispatch(saveCompany({ ...buildCompanyValues(name), billingMethod: 'portal', notes }, company));
  },
  'delete a company': context =>
    context.undoStack.push(context.dispatch(deleteCompany(pickRow(context, 'companies')))),
  'delete a row': context => {
    const type = context.random.pickItem(['orders', 'attachments', 'payments'] as const);
    context.undoStack.push(context.dispatch(deleteRows(type, [pickRow(context, type).id], 'a row')));
  },
  undo: ({ undoStack }) => undoStack.pop()?.(),
  'invoice an order': context => context.dispatch(invoiceOrder(pickRow(context, 'orders').id)),
  'mark an invoice sent': context => context.dispatch(markInvoiceSent(pickRow(context, 'invoices').id)),
  'void an invoice': context => context.dispatch(voidInvoice(pickRow(context, 'invoices').id)),
  'record a payment': context => {
    const details = { receivedOn: toCalendarDate(context.now), method: 'check', reference: '' } as const;
    context.dispatch(recordDeposit([pickRow(context, 'invoices').id], 10000, details));
  },
  'record paid now': context => context.dispatch(recordPaidNow(pickRow(context, 'orders').id, 'cash')),
  'check in': context => {
    const { state, dispatch, random, now } = context;
    const order = pickRow(context, 'orders');
    const checkInContext = requireRow(selectCheckInContext(state, order.id, now), 'order');
    const input = createCheckInSchema(checkInContext).parse({
      ...getInitialCheckInValues(checkInContext),
      ...getOutcomeValues(random.nextBoolean(0.8) ? 'completed' : 'no_show'),
      actCount: random.nextInteger(1, 2),
      arrivalMiles: '24',
      tripFee: '50',
    });
    const checkIn = dispatch(saveCheckIn(order, input));
    context.undoStack.push(() => dispatch(undoCheckIn(checkIn)));
  },
  'record the drafts of a signing': context => {
    const orderId = pickRow(context, 'journalDrafts').orderId ?? '';
    const drafts = getChildRows(context.state.tables.journalDrafts, orderId);
    context.dispatch(
      recordSigning(
        orderId,
        drafts,
        drafts.map(() => buildEntryFields()),
      ),
    );
  },
  'record a journal entry': context =>
    context.dispatch(recordEntry(buildEntryFields(), [createFile()], pickRow(context, 'orders').id)),
  'amend a journal entry': context => {
    const entryId = pickRow(context, 'journalEntries').id;
    const initialFields: EntryFields = requireRow(
      selectJournalItem(context.state, entryId)?.content ?? undefined,
      'entry',
    );
    const fields = { ...initialFields, notes: context.history.createNote(initialFields.notes) };
    return context.dispatch(amendEntry(entryId, { initialFields, fields, reason: 'typo', photoFiles: [] }));
  },
  'handle a rejected change': context => {
    const { state, dispatch, random } = context;
    const entry = selectRejectedEntries(state)[0];
    if (!entry?.rejection) {
      return;
    }
    if (random.nextBoolean(0.5)) {
      discardEntry(context, entry);
    } else if (
      describeConflict(entry.rejection.code, entry.changeset.changes, state.tables.journalVersions.byParentId)
    ) {
      dispatch(keepConflictingText(entry));
    } else {
      dispatch(retryRejectedEntry(entry));
    }
  },
};

export function discardEntry({ deviceName, dispatch, history }: ActionContext, entry: OutboxEntry): void {
  dispatch(discardRejectedEntry(entry));
  history.resolveAction(deviceName, entry);
}

function pickRow<Type extends RecordType>({ state, random }: ActionContext, type: Type): Rows[Type] {
  const rows = [...state.tables[type].byId.values()].sort((a, b) => a.id.localeCompare(b.id));
  if (rows.length === 0) {
    throw new UserError(`There are no ${type} yet.`);
  }
  return random.pickItem(rows.slice(-RECENT_ROW_COUNT));
}

function createFile(): PickedFile {
  return toLocalFile(new Blob(['%PDF-1.7'], { type: 'application/pdf' }), 'Scan.pdf');
}
