// Valid rows and form results with defaults, so that a test states only the values it is about.
import { buildCompanyValues } from '../../src/domain/companies/company';
import { createId } from '../../src/domain/ids';
import type { OrderInput } from '../../src/domain/orders/orderForm';
import type { Company, Invoice, InvoiceLine, Payment, Profile } from '../../src/types/api';
import type { Row } from '../../src/types/records';

const CREATED_AT = '2020-01-01T00:00:00.000Z';

export function buildRowMetadata(): Pick<
  Row,
  'id' | 'createdAt' | 'updatedAt' | 'deletedAt' | 'syncVersion'
> {
  return { id: createId(), createdAt: CREATED_AT, updatedAt: CREATED_AT, deletedAt: null, syncVersion: 1 };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildRowMetadata(),
    authSubject: 'dana@example.com',
    displayName: 'Dana Reyes',
    homeState: '',
    homeAddress: '',
    defaultFeeCents: 0,
    theme: 'system',
    timezone: 'UTC',
    onboardedAt: CREATED_AT,
    businessName: '',
    businessPhone: '',
    businessAddress: '',
    paymentInstructions: '',
    minimumInvoiceNumber: 1,
    appointmentRemindersEnabled: true,
    deadlineAlertsEnabled: true,
    checkInPromptsEnabled: true,
    ...overrides,
  };
}

export function buildCompany(name = 'Lone Oak Title'): Company {
  return { ...buildRowMetadata(), ...buildCompanyValues(name) };
}

export function buildInvoiceLine(unitPriceCents: number, overrides: Partial<InvoiceLine> = {}): InvoiceLine {
  return {
    description: 'Signing',
    quantity: 1,
    unitPriceCents,
    orderId: null,
    chargeId: null,
    serviceDate: null,
    signerNames: [],
    fileNumber: '',
    ...overrides,
  };
}

export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    ...buildRowMetadata(),
    companyId: createId(),
    number: 'INV-0001',
    issueDate: '2027-03-01',
    termsDays: 15,
    lines: [buildInvoiceLine(15000)],
    notes: '',
    recipientName: '',
    recipientEmail: '',
    sentAt: CREATED_AT,
    emailedAt: null,
    voidedAt: null,
    writeOffCents: 0,
    writeOffReason: '',
    ...overrides,
  };
}

export function buildPayment(amountCents: number, overrides: Partial<Payment> = {}): Payment {
  return {
    ...buildRowMetadata(),
    invoiceId: createId(),
    depositId: createId(),
    amountCents,
    receivedOn: '2027-03-10',
    method: 'check',
    reference: '',
    ...overrides,
  };
}

/** A $150 refinance at 9 AM on January 20, 2027 in Los Angeles. */
export function buildOrderInput(overrides: Partial<OrderInput> = {}): OrderInput {
  return {
    company: { id: null, name: 'Lone Oak Title' },
    signerNames: ['Ada Okafor'],
    signerPhone: '',
    address: '418 Larkspur Dr, Round Rock, TX 78664',
    startsAt: '2027-01-20T17:00:00.000Z',
    appointmentDate: null,
    durationMinutes: 60,
    feeCents: 15000,
    fileNumber: 'LO-48213',
    docType: 'refinance',
    dueBackAt: null,
    notes: '',
    ...overrides,
  };
}
