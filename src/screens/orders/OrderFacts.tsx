import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useContactActions } from '../../components/common';
import { Avatar, IconButton, IconTile, ListCard, ListRow } from '../../components/ui';
import { describeTerms, isPrivateClient } from '../../domain/companies/company';
import { formatDateTimePhrase, formatRelativeDate, formatRelativeDateTime } from '../../domain/dates';
import { DOCUMENTS_STATUS_LABELS } from '../../domain/orders/orderLabels';
import { hasDocumentsToReturn } from '../../domain/orders/orderStatus';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import { joinDetails } from '../../domain/text';
import type { Order } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { ReturnDocumentsSheet } from './ReturnDocumentsSheet';

interface OrderFactsProps {
  summary: OrderSummary;
  today: CalendarDate;
  /** Starts with the sheet for returning documents open, if the agent holds them. */
  opensDocuments: boolean;
}

/** When and where, whom to call, and where the documents are. */
export function OrderFacts({
  summary: { order, company },
  today,
  opensDocuments,
}: OrderFactsProps): ReactElement {
  const navigation = useNavigation();
  const { callPhone, textPhone, openDirections } = useContactActions();
  const [isReturningDocuments, setIsReturningDocuments] = useState(
    opensDocuments && order.documentsStatus === 'with_me',
  );
  const isCompleted = order.status === 'completed';
  return (
    <>
      <ListCard>
        <ListRow
          title={describeAppointment(order, today)}
          subtitle={order.address || 'No address yet'}
          leading={<IconTile name="event" tone="info" />}
          action={
            order.address !== '' && (
              <IconButton
                icon="directions"
                label="Directions"
                onPress={() => openDirections(order.address)}
              />
            )
          }
        />
        {order.signerPhone !== '' && (
          <ListRow
            title={order.signerPhone}
            subtitle="Signer’s phone"
            leading={<IconTile name="person" tone="primary" />}
            action={
              <>
                <IconButton
                  icon="chat"
                  label="Text the signer"
                  onPress={() => textPhone(order.signerPhone)}
                />
                <IconButton
                  icon="call"
                  label="Call the signer"
                  onPress={() => callPhone(order.signerPhone)}
                />
              </>
            }
          />
        )}
        {company && !isPrivateClient(company) && (
          <ListRow
            title={company.name}
            subtitle={joinDetails(company.contactName, describeTerms(company.termsDays))}
            leading={<Avatar name={company.name} />}
            action={
              company.phone !== '' && (
                <IconButton icon="call" label="Call the company" onPress={() => callPhone(company.phone)} />
              )
            }
            onPress={() => navigation.navigate('CompanyDetail', { companyId: company.id })}
          />
        )}
        {(isCompleted || hasDocumentsToReturn(order)) && (
          <ListRow
            {...describeDocumentsRow(order, today)}
            leading={
              <IconTile name="local-shipping" tone={hasDocumentsToReturn(order) ? 'warning' : 'neutral'} />
            }
            onPress={isCompleted ? () => setIsReturningDocuments(true) : undefined}
          />
        )}
      </ListCard>
      {isReturningDocuments && (
        <ReturnDocumentsSheet order={order} onClose={() => setIsReturningDocuments(false)} />
      )}
    </>
  );
}

function describeAppointment({ startsAt, appointmentDate }: Order, today: CalendarDate): string {
  return startsAt === null
    ? joinDetails(appointmentDate && formatRelativeDate(appointmentDate, today), 'No time yet')
    : formatRelativeDateTime(startsAt, today);
}

function describeDocumentsRow(order: Order, today: CalendarDate): { title: string; subtitle: string } {
  const statusLabel = DOCUMENTS_STATUS_LABELS[order.documentsStatus];
  if (hasDocumentsToReturn(order)) {
    const deadline = order.dueBackAt && `Due ${formatDateTimePhrase(order.dueBackAt, today)}`;
    return { title: 'Documents due back', subtitle: deadline ?? statusLabel };
  }
  const subtitle =
    order.documentsStatus === 'unsigned'
      ? 'Add how you returned them'
      : joinDetails(statusLabel, order.trackingNumber);
  return { title: 'Signed documents', subtitle };
}
