import { addDays, nextFriday, startOfDay } from 'date-fns';

import { createRow } from '../../src/domain/changes';
import { buildCompanyValues } from '../../src/domain/companies/company';
import { HOUR_MS, toCalendarDate, toInstant } from '../../src/domain/dates';
import { createId, deriveId } from '../../src/domain/ids';
import { buildChargeLine, buildInvoiceValues } from '../../src/domain/invoices/newInvoice';
import { buildRateChanges, LATEST_IRS_RATE } from '../../src/domain/mileage/rates';
import { summarizeOrder } from '../../src/domain/orders/orderSummary';
import { getPhoneTimezone } from '../../src/store/actions/profile';
import type { Change, Company, Order } from '../../src/types/api';
import type { RowValues } from '../../src/types/records';
import { buildRowMetadata } from '../testing/rowBuilders';
import { COMPANIES, type DemoCompany, HOME_ADDRESS, MONTHLY_EXPENSES } from './demoNames';
import { buildDemoSigning } from './demoSigning';
import { Random } from './random';

const DAYS_PER_MONTH = 365 / 12;
/** Signings completed in this many days before today are not invoiced yet. */
const UNINVOICED_DAY_COUNT = 2;

export interface DemoOptions {
  ownerId: string;
  now: number;
  monthCount: number;
  signingsPerMonth: number;
  seed?: number;
}

type Client = Company & DemoCompany;

/** Returns the changes that make a working agent's account, in groups that can each be one changeset. */
export function buildDemoChanges({
  ownerId,
  now,
  monthCount,
  signingsPerMonth,
  seed = 2027,
}: DemoOptions): Change[][] {
  const random = new Random(seed);
  const companies = COMPANIES.map(buildDemoCompany);
  const clients = companies.map(({ client }) => client);
  const signingCount = monthCount * signingsPerMonth;
  const pastSignings = Array.from({ length: signingCount }, (_, index) => {
    const daysAgo = 1 + Math.ceil(((signingCount - index) / signingsPerMonth) * DAYS_PER_MONTH);
    const client = random.pickItem(clients);
    const startTime = getLocalTime(now, -daysAgo, 9 + ((index * 3) % 10));
    const status = random.nextBoolean(0.96)
      ? 'completed'
      : random.pickItem(['cancelled', 'no_show'] as const);
    const { order, changes } = buildDemoSigning(random, client, startTime, {
      status,
      feeCents: client.feeCents + random.pickItem([0, 0, 2500, -1500]),
    });
    const isInvoiced = status === 'completed' && daysAgo > UNINVOICED_DAY_COUNT;
    return isInvoiced ? [...changes, ...buildBillingChanges(order, client, startTime, now)] : changes;
  });
  return [
    [...buildProfileChanges(ownerId, now), ...companies.map(({ change }) => change)],
    ...pastSignings,
    ...Array.from({ length: monthCount }, (_, monthsAgo) => buildExpenseChanges(random, now, monthsAgo)),
    ...buildCurrentSignings(random, clients, now),
  ];
}

function buildProfileChanges(ownerId: string, now: number): Change[] {
  const values: Partial<RowValues<'profiles'>> = {
    displayName: 'Dana Reyes',
    homeState: 'TX',
    homeAddress: HOME_ADDRESS,
    defaultFeeCents: 12500,
    timezone: getPhoneTimezone(),
    onboardedAt: toInstant(now),
    businessName: 'Reyes Mobile Notary',
    businessPhone: '(512) 555-0142',
    businessAddress: 'PO Box 4410\nAustin, TX 78765',
    paymentInstructions: 'Make checks payable to Reyes Mobile Notary, or pay by Zelle to (512) 555-0142.',
  };
  const rates = [
    { effectiveFrom: '2025-01-01', centsPerMile: 70 },
    { effectiveFrom: '2026-01-01', centsPerMile: 72.5 },
    LATEST_IRS_RATE,
  ];
  return [
    { type: 'profiles', id: ownerId, operation: 'update', values },
    ...rates.flatMap(rate => buildRateChanges(ownerId, rate)),
  ];
}

function buildDemoCompany(demoCompany: DemoCompany, index: number): { client: Client; change: Change } {
  const { name, contactName, billingMethod, termsDays } = demoCompany;
  const billingEmail = `billing@${name.toLowerCase().replaceAll(' ', '')}.example`;
  const values = {
    ...buildCompanyValues(name),
    contactName,
    billingMethod,
    termsDays,
    billingEmail,
    phone: `(512) 555-010${index}`,
  };
  const client = { ...buildRowMetadata(), ...values, ...demoCompany };
  return { client, change: createRow('companies', client.id, values) };
}

/** Each company pays on Fridays, with one check for the invoices that are about client.daysToPay days old. */
function buildBillingChanges(order: Order, client: Client, startTime: number, now: number): Change[] {
  const invoiceId = createId();
  const lines = summarizeOrder(order, client, [], []).charges.map(buildChargeLine);
  const invoiceChange = createRow('invoices', invoiceId, {
    ...buildInvoiceValues(client, lines, startTime),
    sentAt: toInstant(startTime + 2 * HOUR_MS),
  });
  const paymentDate = nextFriday(addDays(startTime, client.daysToPay - 4));
  if (paymentDate.getTime() > now) {
    return [invoiceChange];
  }
  const receivedOn = toCalendarDate(paymentDate);
  const reference = receivedOn.slice(3).replaceAll('-', '');
  const depositId = deriveId(client.id, receivedOn);
  return [
    invoiceChange,
    createRow('payments', createId(), {
      invoiceId,
      depositId,
      amountCents: order.feeCents,
      receivedOn,
      method: 'check',
      reference,
    }),
  ];
}

function buildExpenseChanges(random: Random, now: number, monthsAgo: number): Change[] {
  return MONTHLY_EXPENSES.map(({ category, vendor, typicalCents }) => {
    const date = toCalendarDate(
      addDays(now, -Math.floor(monthsAgo * DAYS_PER_MONTH) - random.nextInteger(1, 28)),
    );
    return createRow('expenses', createId(), {
      orderId: null,
      date,
      category,
      vendor,
      notes: '',
      amountCents: typicalCents + random.nextInteger(-1500, 1500),
    });
  });
}

/** Documents to return from yesterday, a check-in that is due, and the signings ahead. */
function buildCurrentSignings(random: Random, clients: Client[], now: number): Change[][] {
  const thisHour = Math.floor(now / HOUR_MS) * HOUR_MS;
  const signings: [number, Partial<RowValues<'orders'>>][] = [
    [
      thisHour + 2 * HOUR_MS,
      {
        signerNames: ['Ada Okafor', 'Emeka Okafor'],
        docType: 'refinance',
        notes: 'Gate code 4410. Blue ink only.',
      },
    ],
    [thisHour - 3 * HOUR_MS, { signerNames: ['Grace Whitfield'], docType: 'seller' }],
    [now, { signerNames: ['Priya Raman'], docType: 'heloc', status: 'accepted', startsAt: null }],
    [
      getLocalTime(now, -1, 16),
      {
        signerNames: ['Luis Delgado'],
        docType: 'purchase',
        status: 'completed',
        documentsStatus: 'with_me',
        dueBackAt: toInstant(thisHour + 5 * HOUR_MS),
      },
    ],
    [thisHour + 6 * HOUR_MS, {}],
    [getLocalTime(now, 1, 11), {}],
    [getLocalTime(now, 3, 13), { durationMinutes: 90 }],
  ];
  return signings.map(([startTime, overrides], index) => {
    const client = clients[index] ?? random.pickItem(clients);
    return buildDemoSigning(random, client, startTime, { feeCents: client.feeCents, ...overrides }).changes;
  });
}

function getLocalTime(now: number, dayOffset: number, hour: number): number {
  return addDays(startOfDay(now), dayOffset).setHours(hour);
}
