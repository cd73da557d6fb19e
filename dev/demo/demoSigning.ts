import { createRow } from '../../src/domain/changes';
import { DAY_MS, HOUR_MS, toCalendarDate, toInstant } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { buildVersionValues, GENESIS_HASH } from '../../src/domain/journal/versionChain';
import { createOrderEvent } from '../../src/domain/orders/orderChanges';
import { getSigningName } from '../../src/domain/orders/signerNames';
import { getInitials } from '../../src/domain/text';
import type { Change, Company, Order } from '../../src/types/api';
import type { RowValues } from '../../src/types/records';
import { buildRowMetadata } from '../testing/rowBuilders';
import {
  CITIES,
  DOCUMENT_TYPES,
  GIVEN_NAMES,
  HOME_ADDRESS,
  NOTARIZED_DOCUMENTS,
  STREETS,
  SURNAMES,
} from './demoNames';
import type { Random } from './random';

/** Returns an order with its history and, when it is completed, its trip and journal entries. */
export function buildDemoSigning(
  random: Random,
  company: Company,
  startTime: number,
  overrides: Partial<RowValues<'orders'>>,
): { order: Order; changes: Change[] } {
  const { name: cityName, miles, ...area } = random.pickItem(CITIES);
  const surname = random.pickItem(SURNAMES);
  const givenNames = new Set(
    Array.from({ length: random.nextInteger(1, 2) }, () => random.pickItem(GIVEN_NAMES)),
  );
  const values: RowValues<'orders'> = {
    ...area,
    companyId: company.id,
    fileNumber: `${getInitials(company.name)}-${random.nextInteger(10000, 99999)}`,
    signerNames: [...givenNames].map(givenName => `${givenName} ${surname}`),
    signerPhone: `(512) 555-01${random.nextInteger(10, 99)}`,
    address: `${random.nextInteger(100, 4999)} ${random.pickItem(STREETS)}, ${cityName}`,
    estimatedMiles: miles,
    status: 'scheduled',
    startsAt: toInstant(startTime),
    appointmentDate: null,
    appointmentNumber: 1,
    durationMinutes: 60,
    feeCents: 15000,
    docType: random.pickItem(DOCUMENT_TYPES),
    dueBackAt: null,
    documentsStatus: overrides.status === 'completed' ? 'dropped_off' : 'unsigned',
    trackingNumber: '',
    checklist: [],
    source: random.pickItem(['manual', 'pdf', 'text'] as const),
    notes: '',
    ...overrides,
  };
  const order = { ...buildRowMetadata(), ...values };
  const changes = [
    createRow('orders', order.id, values),
    createOrderEvent(order, { kind: 'created' }, startTime - 6 * DAY_MS),
  ];
  if (order.status === 'completed') {
    changes.push(...buildCompletionChanges(random, order, startTime, miles));
  }
  return { order, changes };
}

function buildCompletionChanges(
  random: Random,
  order: Order,
  startTime: number,
  oneWayMiles: number,
): Change[] {
  const { id: orderId, signerNames, address } = order;
  const documents = NOTARIZED_DOCUMENTS.slice(0, random.nextInteger(4, 5));
  const journalChanges = signerNames.flatMap(signerName =>
    documents.flatMap(document => {
      const entryId = createId();
      const values = buildVersionValues(
        {
          ...document,
          entryId,
          version: 1,
          recordedAt: toInstant(startTime + HOUR_MS),
          reason: null,
          performedAt: toInstant(startTime),
          signerName,
          signerAddress: '',
          idType: 'drivers_license',
          idLast4: null,
          idIssuedOn: null,
          idExpiresOn: toCalendarDate(startTime + 900 * DAY_MS),
          feeCents: 1000,
          address,
          notes: '',
          paperReference: '',
          signature: null,
          photos: [],
        },
        GENESIS_HASH,
      );
      return [
        createRow('journalEntries', entryId, { orderId }),
        createRow('journalVersions', createId(), values),
      ];
    }),
  );
  return [
    createOrderEvent(
      order,
      { kind: 'checked_in', actCount: signerNames.length * documents.length },
      startTime + 1.5 * HOUR_MS,
    ),
    createRow('trips', createId(), {
      orderId,
      date: toCalendarDate(startTime),
      origin: HOME_ADDRESS,
      destination: address,
      miles: oneWayMiles * 2,
      roundTrip: true,
      purpose: `Signing for ${getSigningName(signerNames)}`,
    }),
    ...journalChanges,
  ];
}
