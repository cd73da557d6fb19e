// What to know before accepting an order. None of these blocks saving.
import type { ReactElement } from 'react';

import { Banner, Icon, Row, Text } from '../../components/ui';
import { type CompanyChoice, isPrivateClient } from '../../domain/companies/company';
import { formatDate, formatDuration, formatTime } from '../../domain/dates';
import { describeDueDate, sumBalances } from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { type OrderFormValues, toOptionalInstant } from '../../domain/orders/orderForm';
import { getServiceDate } from '../../domain/orders/orderStatus';
import { findOverlappingOrder } from '../../domain/orders/orderWarnings';
import { formatSignerNames, getSigningName } from '../../domain/orders/signerNames';
import { formatCount, joinDetails } from '../../domain/text';
import { useMilesFromHome } from '../../hooks/useMilesFromHome';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectOverdueInvoices } from '../../store/selectors/invoices';
import { selectOpenOrders, selectOrderWithFileNumber } from '../../store/selectors/orders';

export function OverdueCompanyWarning({ company }: { company: CompanyChoice | null }): ReactElement | null {
  const today = useToday();
  const invoices = useAppSelector(state => selectOverdueInvoices(state, today)).filter(
    ({ invoice }) => invoice.companyId === company?.id,
  );
  if (!invoices[0] || isPrivateClient(company)) {
    return null;
  }
  const message = joinDetails(
    formatCount(invoices.length, 'invoice'),
    `up to ${describeDueDate(invoices[0], today)}`,
  );
  return (
    <Banner
      tone="danger"
      icon="error"
      title={`They’re overdue on ${formatMoney(sumBalances(invoices))}`}
      message={message}
    />
  );
}

export function ScheduleNotice({
  values,
  orderId,
}: {
  values: OrderFormValues;
  orderId: string | undefined;
}): ReactElement | null {
  const otherOrders = useAppSelector(selectOpenOrders)
    .map(summary => summary.order)
    .filter(order => order.id !== orderId);
  const startsAt = toOptionalInstant(values.date, values.time);
  if (startsAt === null) {
    return null;
  }
  const overlap = findOverlappingOrder(otherOrders, startsAt, values.durationMinutes);
  if (overlap?.startsAt) {
    const message = `It starts at ${formatTime(overlap.startsAt)} and takes ${formatDuration(overlap.durationMinutes)}.`;
    return (
      <Banner
        tone="warning"
        icon="event-busy"
        title={`Overlaps your ${getSigningName(overlap.signerNames)} signing`}
        message={message}
      />
    );
  }
  return <FreeTimeNotice address={values.address} />;
}

function FreeTimeNotice({ address }: { address: string }): ReactElement {
  const miles = useMilesFromHome(address);
  return (
    <Row gap="s">
      <Icon name="event-available" size={18} color="primary" />
      <Text variant="caption" flex={1}>
        {joinDetails('You’re free then', miles !== null && `about ${Math.ceil(miles)} mi from home`)}
      </Text>
    </Row>
  );
}

export function DuplicateFileWarning({
  fileNumber,
  orderId,
}: {
  fileNumber: string;
  orderId: string | undefined;
}): ReactElement | null {
  const order = useAppSelector(state => selectOrderWithFileNumber(state, fileNumber, orderId));
  if (!order) {
    return null;
  }
  const message = joinDetails(formatSignerNames(order.signerNames), formatDate(getServiceDate(order)));
  return (
    <Banner
      tone="warning"
      icon="content-copy"
      title={`You already have file ${order.fileNumber}`}
      message={message}
    />
  );
}
